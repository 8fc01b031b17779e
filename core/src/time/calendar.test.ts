import { expect, test } from 'vitest';
import { addMonths, getLocalMonth, getMonthDays } from './calendar';
import { HOUR_MS } from './durations';
import { getLocalDate } from './time-zone';

test.each([
  ['Europe/London', '2026-10'],
  ['Asia/Kathmandu', '2026-10'],
  ['Australia/Lord_Howe', '2026-10'],
  ['America/Santiago', '2026-09'],
  ['America/Santiago', '2026-04'],
  ['America/Havana', '2026-11'],
  ['Atlantic/Azores', '2026-10'],
  ['Unknown/Zone', '2026-10'],
])('each day in %s in %s starts at the first instant of its date', (timeZone, month) => {
  for (const { date, from } of getMonthDays(month, timeZone)) {
    expect(getLocalDate(from, timeZone)).toBe(date);
    expect(getLocalDate(from - 1, timeZone)).not.toBe(date);
  }
});

test('the day on which British Summer Time ends has 25 hours', () => {
  const { from, to } = getMonthDays('2026-10', 'Europe/London')[24];
  expect(to - from).toBe(25 * HOUR_MS);
});

test('February of a leap year has 29 days', () => {
  expect(getMonthDays('2028-02', 'UTC')).toHaveLength(29);
});

test('the month before January is December of the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('the local month depends on the time zone', () => {
  const t = Date.parse('2026-10-31T18:15Z');
  expect(getLocalMonth(t, 'Europe/London')).toBe('2026-10');
  expect(getLocalMonth(t, 'Asia/Kathmandu')).toBe('2026-11');
});
