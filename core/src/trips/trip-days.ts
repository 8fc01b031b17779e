import type { LocalDay } from '../time/calendar';
import { getLocalDate, getZonedDateTime } from '../time/time-zone';
import type { TripTimes } from './trip-labels';

/** Each local day that the trip touches. The first starts at the departure. */
export function getTripDays({ startedAt, endedAt, timezone }: TripTimes): LocalDay[] {
  const days: LocalDay[] = [];
  let from = startedAt;
  while (from <= endedAt) {
    const to = getZonedDateTime(from, timezone).plus({ days: 1 }).startOf('day').toMillis();
    days.push({ date: getLocalDate(from, timezone), from, to });
    from = to;
  }
  return days;
}
