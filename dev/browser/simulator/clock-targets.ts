import { DateTime } from 'luxon';

/** The nightly email is due at this local time, and on the 1st the monthly one is due before it. */
const EVENING = { hour: 21 };

export function getNextEvening(now: number, timeZone: string): number {
  const evening = DateTime.fromMillis(now, { zone: timeZone }).startOf('day').set(EVENING);
  return evening.plus({ days: evening.toMillis() > now ? 0 : 1 }).toMillis();
}

/** The evening of the next month's first day. */
export function getNextMonthStart(now: number, timeZone: string): number {
  const monthStart = DateTime.fromMillis(now, { zone: timeZone }).startOf('month');
  return monthStart.plus({ months: 1 }).set(EVENING).toMillis();
}
