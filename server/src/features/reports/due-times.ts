import { DateTime } from 'luxon';
import { MINUTE_MS } from '@boat-logging/core/time/durations';

/** Lets the rest of a sync arrive, so that a day's late trips and their entries make one mail. */
export const SYNC_DELAY_MS = 5 * MINUTE_MS;

const NIGHTLY_HOUR = 21;
/** Late enough to include a trip of the month's last day that syncs the next morning. */
const MONTHLY_HOUR = 12;

export function getNightlyDueAt(date: string, timeZone: string): number {
  return DateTime.fromISO(date, { zone: timeZone }).set({ hour: NIGHTLY_HOUR }).toMillis();
}

/** On the 1st of the month after `month`. */
export function getMonthlyDueAt(month: string, timeZone: string): number {
  return DateTime.fromISO(month, { zone: timeZone })
    .plus({ months: 1 })
    .set({ hour: MONTHLY_HOUR })
    .toMillis();
}

export function getLocalDayStart(t: number, timeZone: string): number {
  return DateTime.fromMillis(t, { zone: timeZone }).startOf('day').toMillis();
}
