import type { FixDelivery } from '@boat-logging/core/track/backlog';
import type { Outing } from '@boat-logging/core/track/outing';
import { stepStandby, type StandbyState } from '@boat-logging/core/track/standby';
import { isEqual } from 'es-toolkit/predicate';
import type { AccountContext } from '../../runtime/account-context';
import { defineLocalValue } from '../../store/local-value';
import { getRecord } from '../../store/records';
import {
  activeRecording,
  createRecording,
  saveRecording,
  type Recording,
} from '../track/active-recording';
import { autoStopNotice } from '../track/auto-stop-notice';

interface Standby {
  boatId: string;
  outing: Outing;
  state: StandbyState;
}

/** Null whenever a recording is running. */
export const activeStandby = defineLocalValue<Standby | null>('activeStandby', null);

/** Passes `delivery` to the standby, if any. Returns the leg that replaces it on a departure. */
export async function advanceStandby(
  context: AccountContext,
  delivery: FixDelivery,
): Promise<Recording | null> {
  const { store, services, userId } = context;
  const standby = await activeStandby.getValue(store);
  if (!standby) return null;

  const user = await getRecord(store, 'user', userId);
  const result = user?.standby ? stepStandby(standby.state, delivery) : null;
  const nextStandby = result?.type === 'waiting' ? { ...standby, state: result.state } : null;
  if (isEqual(nextStandby, standby)) return null;

  return store.runTransaction((transaction) => {
    activeStandby.setValue(transaction, nextStandby);
    if (result?.type !== 'departure') return null;
    autoStopNotice.setValue(transaction, null);
    return saveRecording(context, transaction, {
      ...createRecording(services, standby.boatId, result.state),
      outing: standby.outing,
      backlog: result.backlog,
      isUnansweredLeg: true,
    });
  });
}

/** Reads in a transaction, because a handover between the two reads would hide both. */
export function isRecordingOrOnStandby({ store }: AccountContext): Promise<boolean> {
  return store.runTransaction(
    async (transaction) =>
      (await activeRecording.getValue(transaction)) !== null ||
      (await activeStandby.getValue(transaction)) !== null,
  );
}

export async function deleteStandby({ store }: AccountContext): Promise<void> {
  if (!(await activeStandby.getValue(store))) return;
  await store.runTransaction((transaction) => activeStandby.setValue(transaction, null));
}
