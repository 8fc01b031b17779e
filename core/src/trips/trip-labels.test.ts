import { expect, test } from 'vitest';
import { encodeOutline } from '../track/outline';
import {
  formatTripDates,
  formatTripTime,
  getForeignZoneLabel,
  getTripEndpoints,
  getTripTitle,
} from './trip-labels';

const outline = encodeOutline([
  { t: 0, lat: 50.5, lon: -1.25, sogKn: 6, cogDeg: null, accuracyM: 5 },
  { t: 3_600_000, lat: 50.4, lon: -1.25, sogKn: 6, cogDeg: null, accuracyM: 5 },
]);

test('named ends are shown by name', () => {
  expect(getTripEndpoints({ startPlace: 'Cowes', endPlace: 'Yarmouth', outline })).toEqual({
    start: 'Cowes',
    end: 'Yarmouth',
  });
});

test('ends with no place in range are shown as coordinates', () => {
  expect(getTripEndpoints({ startPlace: null, endPlace: null, outline })).toEqual({
    start: "50°30.000'N 001°15.000'W",
    end: "50°24.000'N 001°15.000'W",
  });
});

test.each([
  ['Regatta', 'Cowes', 'Yarmouth', 'Regatta'],
  ['', 'Cowes', 'Yarmouth', 'Cowes to Yarmouth'],
  ['  ', 'Cowes', 'Cowes', 'Trip from Cowes'],
  ['', 'Cowes', null, 'Trip from Cowes'],
  ['', null, 'Cowes', 'Trip to Cowes'],
  ['', null, null, 'Trip on open water'],
])('a trip titled "%s" from %s to %s is shown as "%s"', (title, startPlace, endPlace, expected) => {
  expect(getTripTitle({ title, startPlace, endPlace })).toBe(expected);
});

const passage = {
  startedAt: Date.parse('2027-01-08T18:10Z'),
  endedAt: Date.parse('2027-01-11T09:00Z'),
  timezone: 'Europe/London',
};
const daySail = { ...passage, endedAt: Date.parse('2027-01-08T20:00Z') };

test('a passage is dated from its first day to its last', () => {
  expect([daySail, passage].map(formatTripDates)).toEqual([
    'Fri 8 Jan 2027',
    'Fri 8 Jan to Mon 11 Jan 2027',
  ]);
});

test('a time names its day only on a passage', () => {
  expect([daySail, passage].map((trip) => formatTripTime(trip.startedAt, trip))).toEqual([
    '18:10',
    'Fri 8 Jan, 18:10',
  ]);
});

test.each([
  ['Europe/Madrid', 'GMT'],
  ['Europe/Lisbon', null],
])("a reader in %s sees a British trip's zone as %s", (readerTimeZone, expected) => {
  expect(getForeignZoneLabel(passage, readerTimeZone)).toBe(expected);
});
