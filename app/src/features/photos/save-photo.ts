import { PHOTO_MAX_BYTES, type PhotoReference } from '@boat-logging/core/photos/photo';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import type { PickedPhoto } from '../../services/photo-picker';
import { queuePhotoUpload } from '../../store/photo-queues';
import type { Transaction } from '../../store/transaction';
import { deletePhotoFiles, getPhotoPath } from './photo-files';

const BYTES_PER_MB = 1024 * 1024;

/** Stores the photo on the phone under a new id. */
export async function writePhotoFile(
  { userId, services }: AccountContext,
  { bytes, width, height }: PickedPhoto,
): Promise<PhotoReference> {
  if (bytes.length > PHOTO_MAX_BYTES) {
    throw new UserFacingError(`A photo can be up to ${PHOTO_MAX_BYTES / BYTES_PER_MB} MB`);
  }
  const id = services.generateUuid();
  await services.files.writeFile(getPhotoPath(userId, { photoId: id, size: 'full' }), bytes);
  return { id, width, height };
}

/** Writes the file, and then queues its upload in one transaction with `saveRecord`. */
export async function savePhoto(
  context: AccountContext,
  picked: PickedPhoto,
  saveRecord: (transaction: Transaction, photo: PhotoReference) => Promise<void>,
): Promise<void> {
  const photo = await writePhotoFile(context, picked);
  try {
    await context.store.runTransaction((transaction) => {
      queuePhotoUpload(transaction, photo.id);
      return saveRecord(transaction, photo);
    });
  } catch (error) {
    await deletePhotoFiles(context, photo.id);
    throw error;
  }
}
