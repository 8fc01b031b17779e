import { PHOTO_SIZES, type PhotoSize } from '@boat-logging/core/photos/photo';
import type { photoRoutes } from '@boat-logging/core/photos/routes';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { canViewPhoto } from '../../access/photo-access';
import type { RouteRequest } from '../../http/register-route';
import { createNotFoundError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { encodePhoto } from './encode-photo';
import { claimPhoto, findPhoto, lockPhoto, setPhotoStatus } from './photo-rows';

/** As long as a session: the record that refers to an upload can follow after a winter offline. */
const UNREFERENCED_LIFETIME_MS = 400 * DAY_MS;
const PURGE_BATCH_SIZE = 500;

/** The two-character prefix keeps directories small. */
export function getFileKey(photoId: string, size: PhotoSize): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}-${size}.jpg`;
}

export async function storePhoto(
  { database, fileStorage, realClock }: ServerServices,
  { userId, params: { id }, body }: RouteRequest<typeof photoRoutes.uploadPhoto>,
): Promise<void> {
  // The row commits before any file is written, so a crash leaves no file that is never purged.
  const expiresAt = realClock.now() + UNREFERENCED_LIFETIME_MS;
  await claimPhoto(database, { id, userId, expiresAt });
  const jpegs = await encodePhoto(body);

  await database.transaction().execute(async (transaction) => {
    // A re-sent upload: the photo is stored, or has been deleted.
    if ((await lockPhoto(transaction, id)).status !== 'pending') return;
    for (const size of PHOTO_SIZES) await fileStorage.writeFile(getFileKey(id, size), jpegs[size]);
    await setPhotoStatus(transaction, id, 'stored');
  });
}

export async function readPhoto(
  services: ServerServices,
  { userId, params, query }: RouteRequest<typeof photoRoutes.getPhoto>,
): Promise<Buffer<ArrayBuffer>> {
  const { database, fileStorage } = services;
  const photo = await findPhoto(database, params.id);
  if (photo?.status !== 'stored' || !(await canViewPhoto(services, userId, photo))) {
    throw createNotFoundError('Photo not found');
  }
  return fileStorage.readFile(getFileKey(photo.id, query.size ?? 'full'));
}

/** Deletes the files of unreferenced photos. The status changes last, so a failure is retried. */
export async function purgePhotos({
  database,
  fileStorage,
  realClock,
}: ServerServices): Promise<void> {
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where('referenceCount', '=', 0)
    .where('status', '!=', 'deleted')
    .where('expiresAt', '<=', realClock.now())
    .limit(PURGE_BATCH_SIZE)
    .execute();
  for (const { id } of photos) {
    await database.transaction().execute(async (transaction) => {
      if ((await lockPhoto(transaction, id)).referenceCount > 0) return;
      for (const size of PHOTO_SIZES) await fileStorage.deleteFile(getFileKey(id, size));
      await setPhotoStatus(transaction, id, 'deleted');
    });
  }
}
