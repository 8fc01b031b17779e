import { createRecorderState } from '@boat-logging/core/track/recorder';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import { getRecord } from '../../store/records';
import { selectedBoatId } from '../boats/selected-boat';
import { moveDrafts } from '../log-entries/drafts';
import { lastStartedTripId, saveRecording, type Recording } from './active-recording';
import { autoStoppedTripId } from './auto-stop-notice';

export async function startRecording(context: AccountContext, boatId: string): Promise<Recording> {
  const { clock, generateUuid } = context.services;
  const state = createRecorderState(clock.now());
  const recording: Recording = {
    recordingId: generateUuid(),
    tripId: generateUuid(),
    boatId,
    timezone: clock.getTimeZone(),
    state,
    sealedChunkCount: 0,
    unsealedPoints: [],
    weatherDueAt: state.startedAt,
    finish: null,
  };

  return context.store.runTransaction(async (transaction) => {
    if (!(await getRecord(transaction, 'boat', boatId))) {
      throw new UserFacingError('This boat has been deleted');
    }
    selectedBoatId.setValue(transaction, boatId);
    autoStoppedTripId.setValue(transaction, null);
    const previousTripId = await lastStartedTripId.getValue(transaction);
    if (previousTripId) await moveDrafts(transaction, previousTripId, recording.tripId);
    lastStartedTripId.setValue(transaction, recording.tripId);
    return saveRecording(context, transaction, recording);
  });
}
