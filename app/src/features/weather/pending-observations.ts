import type { WeatherObservation } from '@boat-logging/core/log-entries/log-entry';
import {
  getDueObservations,
  getFinalObservations,
  WEATHER_INTERVAL_MS,
  type DueObservation,
} from '@boat-logging/core/log-entries/weather-schedule';
import type { AccountContext } from '../../runtime/account-context';
import { defineLocalValue } from '../../store/local-value';
import type { Transaction } from '../../store/transaction';
import { saveLogEntries } from '../log-entries/drafts';
import type { Recording } from '../track/active-recording';

export interface PendingObservation extends DueObservation {
  id: string;
  tripId: string;
}

/** Observations that have fallen due and are not yet log entries. */
export const pendingObservations = defineLocalValue<PendingObservation[]>(
  'pendingObservations',
  [],
);

/**
 * Notes the observations that `recording` has made due, in the transaction that saves it, so a
 * killed app neither skips nor repeats one. Returns the recording to save.
 */
export async function scheduleObservations(
  { services }: AccountContext,
  transaction: Transaction,
  recording: Recording,
): Promise<Recording> {
  if (recording.isUnansweredLeg) return recording;
  const { tripId, state, finish, weatherDueAt } = recording;
  const now = services.clock.now();
  // Until the filter has confirmed the first fix, there is no position to take a reading for.
  const lastFix = state.figures && state.filter.tail?.last;
  const observations = finish
    ? getFinalObservations(weatherDueAt, finish.endedAt, now)
    : getDueObservations(weatherDueAt, lastFix?.t ?? -Infinity, now);
  if (observations.length === 0) return recording;

  pendingObservations.setValue(transaction, [
    ...(await pendingObservations.getValue(transaction)),
    ...observations.map((observation) => ({ ...observation, id: services.generateUuid(), tripId })),
  ]);
  return { ...recording, weatherDueAt: weatherDueAt + observations.length * WEATHER_INTERVAL_MS };
}

export async function moveObservations(
  transaction: Transaction,
  fromTripId: string,
  toTripId: string,
) {
  const observations = await pendingObservations.getValue(transaction);
  pendingObservations.setValue(
    transaction,
    observations.map((observation) =>
      observation.tripId === fromTripId ? { ...observation, tripId: toTripId } : observation,
    ),
  );
}

/** Turns a pending observation into a log entry. Does nothing if that has been done. */
export function completeObservation(
  { userId, services, store }: AccountContext,
  { id, tripId, t }: PendingObservation,
  content: WeatherObservation,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const observations = await pendingObservations.getValue(transaction);
    const remaining = observations.filter((observation) => observation.id !== id);
    if (remaining.length === observations.length) return;
    pendingObservations.setValue(transaction, remaining);
    await saveLogEntries(transaction, services, tripId, [{ id, userId, t, content }]);
  });
}
