import { DateTime } from 'luxon';
import { getZonedDateTime, resolveZone } from './time-zone';

const MONTH_FORMAT = 'yyyy-MM';

/** The times `from <= t < to`. */
export interface TimeRange {
  from: number;
  to: number;
}

export interface LocalDay extends TimeRange {
  /** "2026-10-25". */
  date: string;
}

/** The calendar month at `t` in `timeZone`, as "2026-10". */
export function getLocalMonth(t: number, timeZone: string): string {
  return getZonedDateTime(t, timeZone).toFormat(MONTH_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return parseMonth(month).plus({ months: monthCount }).toFormat(MONTH_FORMAT);
}

export function getMonthStart(month: string, timeZone: string): number {
  return getDayStart(parseMonth(month), timeZone);
}

export function getMonthDays(month: string, timeZone: string): LocalDay[] {
  const firstDate = parseMonth(month);
  const days: LocalDay[] = [];
  for (let date = firstDate; date.month === firstDate.month; date = date.plus({ days: 1 })) {
    days.push({
      date: date.toFormat('yyyy-MM-dd'),
      from: days.at(-1)?.to ?? getDayStart(date, timeZone),
      to: getDayStart(date.plus({ days: 1 }), timeZone),
    });
  }
  return days;
}

function parseMonth(month: string): DateTime {
  return DateTime.fromISO(month, { zone: 'utc', locale: 'en-US' });
}

/** Advancing from the previous day selects the first midnight where a clock change repeats it. */
function getDayStart(date: DateTime, timeZone: string): number {
  const previousDay = date
    .minus({ days: 1 })
    .setZone(resolveZone(timeZone), { keepLocalTime: true });
  return previousDay.plus({ days: 1 }).startOf('day').toMillis();
}
