import { PHOTO_SIZES, type PhotoSize } from '@boat-logging/core/photos/photo';
import type { AccountContext } from '../../runtime/account-context';

export interface PhotoKey {
  photoId: string;
  size: PhotoSize;
}

export function getPhotoPath(userId: string, { photoId, size }: PhotoKey): string {
  return `${userId}/photos/${photoId}-${size}.jpg`;
}

export async function deletePhotoFiles({ userId, services }: AccountContext, photoId: string) {
  for (const size of PHOTO_SIZES) {
    await services.files.deleteFile(getPhotoPath(userId, { photoId, size }));
  }
}
