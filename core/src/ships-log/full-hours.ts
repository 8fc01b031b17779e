import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { getZonedDateTime } from '../time/time-zone';

/** The times with `from < t < to` at which clocks in `timeZone` show a full hour. */
export function getFullHours(from: number, to: number, timeZone: string): number[] {
  const times: number[] = [];
  let t = from;
  // Each step reads the local time again, because a clock change can be half an hour.
  while (t < to) {
    const { minute, second, millisecond } = getZonedDateTime(t, timeZone);
    const pastHourMs = minute * MINUTE_MS + second * SECOND_MS + millisecond;
    if (pastHourMs === 0 && t > from) times.push(t);
    t += HOUR_MS - pastHourMs;
  }
  return times;
}
