import { DateTime } from 'luxon';
import { resolveZone } from './time-zone';

/** The time at which clocks in `timeZone` show `date` ("2026-10-25") and `time` ("14:05"). */
export function parseLocalTime(date: string, time: string, timeZone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: resolveZone(timeZone) }).toMillis();
}
