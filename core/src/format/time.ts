import { DateTime, Duration } from 'luxon';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { getTimeZoneLabel, getZonedDateTime } from '../time/time-zone';
import type { Measurement } from './units';

const TIME_FORMAT = 'HH:mm';

/** A negative duration, caused by a clock adjustment, is formatted as zero. */
function formatMilliseconds(durationMs: number, format: string): string {
  return Duration.fromMillis(Math.max(0, durationMs), { locale: 'en-US' }).toFormat(format);
}

/** "45 s", "20 min", "2 h" or "2 h 05 min". Hours are never carried into days. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= SECOND_MS && durationMs < MINUTE_MS) {
    return formatMilliseconds(durationMs, "s 's'");
  }
  const roundedMs = Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
  if (roundedMs < HOUR_MS) return formatMilliseconds(roundedMs, "m 'min'");
  return formatMilliseconds(roundedMs, roundedMs % HOUR_MS === 0 ? "h 'h'" : "h 'h' mm 'min'");
}

/** Hours to one decimal, as on an engine's hour meter. */
export function formatHours(durationMs: number): Measurement {
  return { value: (durationMs / HOUR_MS).toFixed(1), unit: 'h' };
}

/** A stopwatch reading: "1:02:03". */
export function formatElapsed(durationMs: number): string {
  return formatMilliseconds(durationMs, 'h:mm:ss');
}

/** The 24-hour time at `t` in `timeZone`: "14:05". */
export function formatTime(t: number, timeZone: string): string {
  return getZonedDateTime(t, timeZone).toFormat(TIME_FORMAT);
}

/** "Sun 25 Oct, 14:05". */
export function formatDayAndTime(t: number, timeZone: string): string {
  return getZonedDateTime(t, timeZone).toFormat(`ccc d LLL, ${TIME_FORMAT}`);
}

/** "14:05 BST". */
export function formatZonedTime(t: number, timeZone: string): string {
  return `${formatTime(t, timeZone)} ${getTimeZoneLabel(getZonedDateTime(t, timeZone))}`;
}

/** Both times carry their zone label when the UTC offset changes between `from` and `to`. */
export function formatTimeRange(
  from: number,
  to: number,
  timeZone: string,
): { from: string; to: string } {
  const start = getZonedDateTime(from, timeZone);
  const end = getZonedDateTime(to, timeZone);
  const formatBound = (dateTime: DateTime) => {
    const time = dateTime.toFormat(TIME_FORMAT);
    return start.offset === end.offset ? time : `${time} ${getTimeZoneLabel(dateTime)}`;
  };
  return { from: formatBound(start), to: formatBound(end) };
}

/** Formats the result of `getLocalDate` as "Sun 25 Oct 2026". */
export function formatDate(localDate: string): string {
  return DateTime.fromISO(localDate, { zone: 'utc', locale: 'en-US' }).toFormat('ccc d LLL yyyy');
}

/** Formats "2026-10" as "October 2026". */
export function formatMonth(month: string): string {
  return DateTime.fromISO(month, { zone: 'utc', locale: 'en-US' }).toFormat('LLLL yyyy');
}
