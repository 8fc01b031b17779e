import { expect, test } from 'vitest';
import { getZonedDateTime } from '../time/time-zone';
import { getFullHours } from './full-hours';

function listHours(from, to, timeZone) {
  return getFullHours(Date.parse(from), Date.parse(to), timeZone).map((t) =>
    getZonedDateTime(t, timeZone).toFormat('HH:mm Z'),
  );
}

test('a departure or an arrival on the hour is excluded', () => {
  expect(listHours('2026-06-01T09:00Z', '2026-06-01T11:00Z', 'UTC')).toEqual(['10:00 +0']);
});

test('hours in Kathmandu follow its 45-minute offset', () => {
  expect(listHours('2026-06-01T04:00:07.5Z', '2026-06-01T06:00Z', 'Asia/Kathmandu')).toEqual([
    '10:00 +5:45',
    '11:00 +5:45',
  ]);
});

test('an hour occurs twice when clocks go back', () => {
  expect(listHours('2026-10-24T23:30Z', '2026-10-25T02:30Z', 'Europe/London')).toEqual([
    '01:00 +1',
    '01:00 +0',
    '02:00 +0',
  ]);
});

test('an hour is skipped when clocks go forward', () => {
  expect(listHours('2026-03-28T23:30Z', '2026-03-29T01:30Z', 'Europe/London')).toEqual([
    '00:00 +0',
    '02:00 +1',
  ]);
});

test('hours stay full after a clock change of half an hour', () => {
  expect(listHours('2026-10-03T14:00Z', '2026-10-03T16:30Z', 'Australia/Lord_Howe')).toEqual([
    '01:00 +10:30',
    '03:00 +11',
  ]);
});
