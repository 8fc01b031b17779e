import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import {
  formatDate,
  formatDuration,
  formatElapsed,
  formatHours,
  formatMonth,
  formatTime,
  formatTimeRange,
} from './time';

test.each([
  [0, '0 min'],
  [-5 * MINUTE_MS, '0 min'],
  [45 * SECOND_MS, '45 s'],
  [MINUTE_MS - 1, '59 s'],
  [20 * MINUTE_MS, '20 min'],
  [HOUR_MS - SECOND_MS, '1 h'],
  [125 * MINUTE_MS, '2 h 05 min'],
  [72.5 * HOUR_MS, '72 h 30 min'],
])('a duration of %d ms reads "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-SECOND_MS, '0:00:00'],
  [MINUTE_MS - 1, '0:00:59'],
  [3723 * SECOND_MS, '1:02:03'],
  [72 * HOUR_MS, '72:00:00'],
])('an elapsed time of %d ms reads "%s"', (durationMs, expected) => {
  expect(formatElapsed(durationMs)).toBe(expected);
});

test('a time is shown in the zone where the trip was made', () => {
  expect(formatTime(Date.parse('2010-11-03T19:04:00Z'), 'Pacific/Marquesas')).toBe('09:34');
});

test('the first hour of the day is 00, not 24', () => {
  expect(formatTime(Date.parse('2026-07-01T23:05:00Z'), 'Europe/London')).toBe('00:05');
});

test('a trip over the London clock change runs from 01:30 BST to 02:30 GMT and lasts 2 h', () => {
  const startedAt = Date.parse('2026-10-25T00:30:00Z');
  const endedAt = Date.parse('2026-10-25T02:30:00Z');
  expect({
    ...formatTimeRange(startedAt, endedAt, 'Europe/London'),
    duration: formatDuration(endedAt - startedAt),
  }).toEqual({ from: '01:30 BST', to: '02:30 GMT', duration: '2 h' });
});

test('a range with one UTC offset has no zone labels', () => {
  const startedAt = Date.parse('2026-07-01T09:00:00Z');
  expect(formatTimeRange(startedAt, startedAt + 5 * HOUR_MS, 'Europe/London')).toEqual({
    from: '10:00',
    to: '15:00',
  });
});

test.each([
  ['2026-10-25', 'Sun 25 Oct 2026'],
  ['2024-09-03', 'Tue 3 Sep 2024'],
])('the date %s reads "%s"', (localDate, expected) => {
  expect(formatDate(localDate)).toBe(expected);
});

test('a month is formatted with its name and year', () => {
  expect(formatMonth('2026-10')).toBe('October 2026');
});

test('hours are formatted to one decimal', () => {
  expect(formatHours(5_400_000)).toEqual({ value: '1.5', unit: 'h' });
});
