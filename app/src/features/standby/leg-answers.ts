import type { Trip } from '@boat-logging/core/trips/trip';
import { without } from 'es-toolkit/array';
import { firstValueFrom } from 'rxjs';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import { deleteRecordings, getChunks, getRecordingIds } from '../../store/chunks';
import { getRecord } from '../../store/records';
import {
  lastStartedTripId,
  queueChunks,
  saveRecording,
  type Recording,
} from '../track/active-recording';
import { autoStopNotice } from '../track/auto-stop-notice';
import { queueTrip } from '../track/finish-recording';
import { setLastStartedTrip } from '../track/start-recording';
import { moveObservations } from '../weather/pending-observations';
import { finishedLegs, observePreviousTrip, toLeg, type Leg } from './unanswered-legs';

export type LegAnswer = 'add' | 'keep' | 'discard';

export interface RecorderContext extends AccountContext {
  /** Resolves to the id of the merged trip. */
  mergeTrips: (firstId: string, secondId: string) => Promise<string>;
}

/** Turns a running leg into an ordinary recording. An added leg is merged when it finishes. */
export async function acceptRunningLeg(
  context: AccountContext,
  recording: Recording,
  answer: Exclude<LegAnswer, 'discard'>,
): Promise<Recording> {
  const mergeTargetId = answer === 'add' ? await getMergeTargetId(context, toLeg(recording)) : null;
  return context.store.runTransaction(async (transaction) => {
    await queueChunks(context, transaction, await getChunks(transaction, [recording.recordingId]));
    await setLastStartedTrip(transaction, recording.tripId);
    const accepted = { ...recording, isUnansweredLeg: false, mergeTargetId };
    return saveRecording(context, transaction, accepted);
  });
}

/** Returns the trip that now holds the leg. Null if it is discarded or was answered before. */
export async function answerFinishedLeg(
  context: RecorderContext,
  tripId: string,
  answer: LegAnswer,
): Promise<Trip | null> {
  const legs = await finishedLegs.getValue(context.store);
  const leg = legs.find((candidate) => candidate.tripId === tripId);
  if (!leg) return null;

  const mergeTargetId = answer === 'add' ? await getMergeTargetId(context, leg) : null;
  const recordingIds = getRecordingIds(leg.trip);
  await context.store.runTransaction(async (transaction) => {
    finishedLegs.setValue(transaction, without(legs, leg));
    if (answer === 'discard') return deleteRecordings(transaction, recordingIds);
    await queueChunks(context, transaction, await getChunks(transaction, recordingIds));
    await queueTrip(context, transaction, leg.trip);
  });
  if (answer === 'discard') return null;
  return mergeTargetId ? mergeLeg(context, mergeTargetId, tripId) : leg.trip;
}

/** The leg is saved as a trip first, so a failure here leaves two trips and loses nothing. */
export async function mergeLeg(
  context: RecorderContext,
  targetId: string,
  legTripId: string,
): Promise<Trip | null> {
  const mergedId = await context.mergeTrips(targetId, legTripId);
  return context.store.runTransaction(async (transaction) => {
    await moveObservations(transaction, legTripId, mergedId);
    if ((await lastStartedTripId.getValue(transaction)) === legTripId) {
      lastStartedTripId.setValue(transaction, mergedId);
    }
    const notice = await autoStopNotice.getValue(transaction);
    if (notice?.tripId === legTripId) {
      autoStopNotice.setValue(transaction, { ...notice, tripId: mergedId });
    }
    return getRecord(transaction, 'trip', mergedId);
  });
}

async function getMergeTargetId(context: AccountContext, leg: Leg): Promise<string> {
  const trip = await firstValueFrom(observePreviousTrip(context, leg));
  if (!trip) throw new UserFacingError('The earlier trip has been deleted or moved');
  return trip.id;
}
