import { photoRoutes } from '@boat-logging/core/photos/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Q } from '@nozbe/watermelondb';
import { sample } from 'es-toolkit/array';
import { concatMap, filter, repeat, retry, take, type Subscription } from 'rxjs';
import { hasStatusCode } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import type { PhotoUploadRow } from '../../store/schema';
import { observeRetryTime } from '../../sync/backoff';
import { getPhotoPath } from './photo-files';

const BASE_TIMEOUT_MS = 30 * SECOND_MS;
/** 32 kbit/s. */
const MIN_BYTES_PER_MS = 4;
/** Responses that sending the same bytes again cannot change. */
const REFUSAL_STATUS_CODES = [400, 403, 409, 410, 413, 415, 422];

/** Uploads the queued photos one at a time, apart from the outbox, until unsubscribed. */
export function startPhotoUploads(context: AccountContext): Subscription {
  const { store, services } = context;
  // A random choice keeps a photo that always fails from holding up the others.
  const getNextUpload = async (): Promise<PhotoUploadRow | undefined> =>
    sample(await store.getRows('photo_upload', Q.where('status', Q.notEq('refused'))));

  return store
    .observeTables(['photo_upload'], getNextUpload)
    .pipe(
      filter((upload) => upload !== undefined),
      take(1),
      concatMap((upload) => processUpload(context, upload)),
      retry({ delay: (_error, failureCount) => observeRetryTime(services, failureCount) }),
      repeat(),
    )
    .subscribe();
}

async function processUpload(context: AccountContext, upload: PhotoUploadRow) {
  let refusal: string | null = null;
  try {
    await uploadPhoto(context, upload);
  } catch (error) {
    if (!hasStatusCode(error, ...REFUSAL_STATUS_CODES)) throw error;
    refusal = error.message;
  }
  await context.store.runTransaction(async (transaction) => {
    const [row] = await transaction.getRowsBy('photo_upload', 'id', [upload.id]);
    if (!row) return;
    if (refusal === null) transaction.deleteRows('photo_upload', [row]);
    else transaction.putRows('photo_upload', [{ id: row.id, status: 'refused', error: refusal }]);
  });
}

/** An `unverified` photo is sent only if the server does not have it. */
export async function uploadPhoto(
  context: AccountContext,
  { id, status }: Pick<PhotoUploadRow, 'id' | 'status'>,
) {
  const { userId, services, api } = context;
  const body = await services.files.readFile(getPhotoPath(userId, { photoId: id, size: 'full' }));
  // After a restore, the file may be on another of the user's phones.
  if (!body) return;
  if (status === 'unverified' && (await isPhotoOnServer(context, id))) return;
  const timeoutMs = BASE_TIMEOUT_MS + body.length / MIN_BYTES_PER_MS;
  await api.sendRequest(photoRoutes.uploadPhoto, { params: { id }, body }, { timeoutMs });
}

async function isPhotoOnServer({ api }: AccountContext, id: string): Promise<boolean> {
  try {
    await api.sendRequest(photoRoutes.getPhoto, { params: { id }, query: { size: 'thumbnail' } });
    return true;
  } catch (error) {
    if (hasStatusCode(error, 403, 404)) return false;
    throw error;
  }
}
