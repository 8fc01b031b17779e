import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import { extendOuting } from '@boat-logging/core/track/outing';
import type { FinishEffect } from '@boat-logging/core/track/recorder';
import { createStandbyState } from '@boat-logging/core/track/standby';
import type { TrackPoint } from '@boat-logging/core/track/types';
import { buildTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { deleteRecordings } from '../../store/chunks';
import { queueMutations } from '../../store/outbox';
import type { Transaction } from '../../store/transaction';
import { queueDrafts } from '../log-entries/drafts';
import { endLinksOfTrip } from '../sharing/local-links';
import { activeStandby } from '../standby/active-standby';
import { finishedLegs, toLeg } from '../standby/unanswered-legs';
import { scheduleObservations } from '../weather/pending-observations';
import { getChunkPoints, saveRecording, type Recording } from './active-recording';
import { autoStopNotice } from './auto-stop-notice';

export interface FinishedRecording extends Recording {
  finish: FinishEffect;
  /** The trip in the logbook. Null if the recording has no point, or is an unanswered leg. */
  trip: Trip | null;
}

/** Writes the last chunk, the trip, its log entries and the standby that follows atomically. */
export async function finishRecording(
  context: AccountContext,
  recording: Recording,
  finish: FinishEffect,
): Promise<FinishedRecording> {
  const { store, services } = context;
  const { recordingId, tripId, boatId, isUnansweredLeg } = recording;
  const sealedPoints = await getChunkPoints(store, recordingId, 0, recording.sealedChunkCount);
  const points = sealedPoints.concat(recording.unsealedPoints);
  const trip = await buildRecordedTrip(context, recording, finish, points);
  const outing = extendOuting(recording.outing, points);
  const standbyState = createStandbyState({ ...recording, outing }, finish, services.clock.now());

  await store.runTransaction(async (transaction) => {
    await saveRecording(context, transaction, recording);
    await endLinksOfTrip(transaction, services, tripId);
    activeStandby.setValue(transaction, standbyState && { boatId, outing, state: standbyState });
    if (!trip) {
      // The drafts remain, and `setLastStartedTrip` moves them to the next trip.
      await deleteRecordings(transaction, [recordingId]);
    } else if (isUnansweredLeg) {
      const earlierLegs = await finishedLegs.getValue(transaction);
      finishedLegs.setValue(transaction, [...earlierLegs, { ...toLeg(recording), trip }]);
    } else {
      await queueTrip(context, transaction, trip);
      await scheduleObservations(context, transaction, recording);
      if (finish.cause !== 'stop') {
        autoStopNotice.setValue(transaction, { tripId, cause: finish.cause });
      }
    }
  });
  return { ...recording, finish, trip: isUnansweredLeg ? null : trip };
}

/** Queues `trip` with its log entries. Call after queueing its chunks. */
export async function queueTrip(
  { services }: AccountContext,
  transaction: Transaction,
  trip: Trip,
) {
  const { id, ...fields } = trip;
  await queueMutations(transaction, services, [
    { name: 'trip.create', scopeId: trip.boatId, entityId: id, fields },
  ]);
  await queueDrafts(transaction, services, trip);
}

async function buildRecordedTrip(
  { userId }: AccountContext,
  { tripId, boatId, timezone, recordingId }: Recording,
  finish: FinishEffect,
  points: TrackPoint[],
): Promise<Trip | null> {
  // Without the gazetteer the trip shows coordinates, which is no reason to leave it unfinished.
  const gazetteer = await loadGazetteer().catch(logFailure('loadGazetteer'));
  return buildTrip({
    id: tripId,
    boatId,
    userId,
    timezone,
    recordingId,
    finish,
    points,
    getPlaceName: (coordinates) => gazetteer?.getPlaceName(coordinates) ?? null,
  });
}
