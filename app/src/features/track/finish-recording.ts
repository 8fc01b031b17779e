import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { FinishEffect } from '@boat-logging/core/track/recorder';
import { buildTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { deleteRecordings } from '../../store/chunks';
import { queueMutations } from '../../store/outbox';
import { queueDrafts } from '../log-entries/drafts';
import { endLinksOfTrip } from '../sharing/local-links';
import { scheduleObservations } from '../weather/pending-observations';
import { getChunkPoints, saveRecording, type Recording } from './active-recording';
import { autoStoppedTripId } from './auto-stop-notice';

/** Writes the last chunk, the trip and its log entries atomically. Null if it has no point. */
export async function finishRecording(
  context: AccountContext,
  recording: Recording,
  finish: FinishEffect,
): Promise<Trip | null> {
  const trip = await buildRecordedTrip(context, recording, finish);
  await context.store.runTransaction(async (transaction) => {
    await saveRecording(context, transaction, recording);
    await endLinksOfTrip(transaction, context.services, recording.tripId);
    if (!trip) {
      // The drafts remain, and `startRecording` moves them to the next trip.
      await deleteRecordings(transaction, [recording.recordingId]);
      return;
    }
    const { id, ...fields } = trip;
    await queueMutations(transaction, context.services, [
      { name: 'trip.create', scopeId: trip.boatId, entityId: id, fields },
    ]);
    await queueDrafts(transaction, context.services, trip);
    await scheduleObservations(context, transaction, recording);
    if (trip.endReason === 'autostop') autoStoppedTripId.setValue(transaction, id);
  });
  return trip;
}

async function buildRecordedTrip(
  { store, userId }: AccountContext,
  { tripId, boatId, timezone, recordingId, sealedChunkCount, unsealedPoints }: Recording,
  finish: FinishEffect,
): Promise<Trip | null> {
  const sealedPoints = await getChunkPoints(store, recordingId, 0, sealedChunkCount);
  // Without the gazetteer the trip shows coordinates, which is no reason to leave it unfinished.
  const gazetteer = await loadGazetteer().catch(logFailure('loadGazetteer'));
  return buildTrip({
    id: tripId,
    boatId,
    userId,
    timezone,
    recordingId,
    finish,
    points: sealedPoints.concat(unsealedPoints),
    getPlaceName: (coordinates) => gazetteer?.findNearestPlace(coordinates)?.name ?? null,
  });
}
