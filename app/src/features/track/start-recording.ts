import { createRecorderState } from '@boat-logging/core/track/recorder';
import { UserFacingError } from '../../api/errors';
import type { AccountContext } from '../../runtime/account-context';
import { getRecord } from '../../store/records';
import type { Transaction } from '../../store/transaction';
import { selectedBoatId } from '../boats/selected-boat';
import { moveDrafts } from '../log-entries/drafts';
import { activeStandby } from '../standby/active-standby';
import {
  createRecording,
  lastStartedTripId,
  saveRecording,
  type Recording,
} from './active-recording';
import { autoStopNotice } from './auto-stop-notice';

export async function startRecording(context: AccountContext, boatId: string): Promise<Recording> {
  const { services, store } = context;
  const recording = createRecording(services, boatId, createRecorderState(services.clock.now()));

  return store.runTransaction(async (transaction) => {
    if (!(await getRecord(transaction, 'boat', boatId))) {
      throw new UserFacingError('This boat has been deleted');
    }
    selectedBoatId.setValue(transaction, boatId);
    autoStopNotice.setValue(transaction, null);
    activeStandby.setValue(transaction, null);
    await setLastStartedTrip(transaction, recording.tripId);
    return saveRecording(context, transaction, recording);
  });
}

/** The trip takes over the drafts of a previous one that recorded no point. */
export async function setLastStartedTrip(transaction: Transaction, tripId: string) {
  const previousTripId = await lastStartedTripId.getValue(transaction);
  if (previousTripId) await moveDrafts(transaction, previousTripId, tripId);
  lastStartedTripId.setValue(transaction, tripId);
}
