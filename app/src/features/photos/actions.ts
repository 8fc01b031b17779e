import { getCaptureTime } from '@boat-logging/core/log-entries/entry-times';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import { IncompletePickError } from '../../services/incomplete-pick-error';
import type { PhotoSource, PickedPhoto } from '../../services/photo-picker';
import { defineLocalValue } from '../../store/local-value';
import { getRecord } from '../../store/records';
import type { RowReader } from '../../store/transaction';
import { saveLogEntries } from '../log-entries/drafts';
import { activeRecording } from '../track/active-recording';
import { savePhoto } from './save-photo';

const MAX_PHOTOS_PER_PICK = 10;

interface PhotoPick {
  tripId: string;
  source: PhotoSource;
  pickedAt: number;
}

/** Saved before the picker opens, because Android can destroy the app behind it. */
const lastPick = defineLocalValue<PhotoPick | null>('lastPhotoPick', null);

/** Opens the camera or the library, and adds the result to a running or a finished trip. */
export async function addPhotos(
  context: AccountContext,
  { tripId, source }: Pick<PhotoPick, 'tripId' | 'source'>,
): Promise<'added' | 'cancelled' | 'denied'> {
  const { clock, photoPicker } = context.services;
  await context.store.runTransaction((transaction) =>
    lastPick.setValue(transaction, { tripId, source, pickedAt: clock.now() }),
  );
  const photos = await photoPicker
    .pickPhotos(source, MAX_PHOTOS_PER_PICK)
    .catch((error: unknown) =>
      handlePickError(context, { tripId, source, pickedAt: clock.now() }, error),
    );
  if (photos === 'denied') return 'denied';
  await saveTripPhotos(context, { tripId, source, pickedAt: clock.now() }, photos);
  return photos.length > 0 ? 'added' : 'cancelled';
}

/** Call before a pick that is not for a trip, so that its photos are never recovered into one. */
export function clearTripPick({ store }: AccountContext): Promise<void> {
  return store.runTransaction((transaction) => lastPick.setValue(transaction, null));
}

export async function recoverInterruptedPick(context: AccountContext): Promise<void> {
  const pick = await lastPick.getValue(context.store);
  if (!pick) return;
  const photos = await context.services.photoPicker
    .getInterruptedPick()
    .catch((error: unknown) => handlePickError(context, pick, error));
  await saveTripPhotos(context, pick, photos);
}

/** Saves the readable photos of a failed pick, then rethrows `error`. */
async function handlePickError(
  context: AccountContext,
  pick: PhotoPick,
  error: unknown,
): Promise<never> {
  if (error instanceof IncompletePickError) await saveTripPhotos(context, pick, error.photos);
  throw error;
}

/** A photo that cannot be saved rejects the result, and the others are still saved. */
async function saveTripPhotos(context: AccountContext, pick: PhotoPick, photos: PickedPhoto[]) {
  const saves = photos.map((photo) => saveTripPhoto(context, pick, photo));
  const failure = (await Promise.allSettled(saves)).find((save) => save.status === 'rejected');
  if (failure) throw failure.reason;
}

function saveTripPhoto(context: AccountContext, pick: PhotoPick, picked: PickedPhoto) {
  const { userId, services } = context;
  return savePhoto(context, picked, async (transaction, photo) => {
    const span = await getTripSpan(transaction, pick);
    if (!span) throw new UserFacingError('There is no trip to add this photo to');
    const captureTime = pick.source === 'library' ? getCaptureTime(picked.takenAt, span) : null;
    const t = captureTime ?? span.endedAt;
    await saveLogEntries(transaction, services, pick.tripId, [
      { id: services.generateUuid(), userId, t, content: { kind: 'photo', photo } },
    ]);
  });
}

/** The span of a running trip ends at the time of the pick. */
async function getTripSpan(reader: RowReader, { tripId, pickedAt }: PhotoPick) {
  const recording = await activeRecording.getValue(reader);
  if (recording?.tripId !== tripId) return getRecord(reader, 'trip', tripId);
  return { startedAt: recording.state.startedAt, endedAt: pickedAt, timezone: recording.timezone };
}
