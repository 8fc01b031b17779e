import { expect, test } from 'vitest';
import { createGpx, createSegment, importText } from '../../test/gpx-files';
import { createMovingLeg, displaceFix, simulateFixes } from '../../test/voyages';
import { DAY_MS } from '../time/durations';
import { selectNewTrips } from './duplicates';

async function importFixes(trackFixes) {
  const { trips } = await importText(createGpx(createSegment(trackFixes)));
  return trips[0];
}

const fixes = simulateFixes([createMovingLeg(60, 6)]);
const whole = await importFixes(fixes);
const part = await importFixes(fixes.slice(300, 400));
const nextDay = await importFixes(fixes.map((fix) => ({ ...fix, t: fix.t + DAY_MS })));
const nearby = await importFixes(fixes.map((fix) => displaceFix(fix, 1000)));
const distant = await importFixes(fixes.map((fix) => displaceFix(fix, 100_000)));

test.each([
  ['the same trip', whole.trip],
  ['the same trip, trimmed', part.trip],
  ["a co-owner's copy of it", { ...whole.trip, userId: 'other' }],
])('an import is omitted if the logbook has %s', (_name, knownTrip) => {
  expect(selectNewTrips([whole], [knownTrip])).toEqual([]);
});

test.each([
  ['the same route on another day', nextDay.trip],
  ['a simultaneous trip far away', distant.trip],
  ["a co-owner's simultaneous trip nearby", { ...nearby.trip, userId: 'other' }],
  ['a recording of a small part of it', { ...part.trip, origin: undefined }],
])('an import is kept if the logbook has %s', (_name, knownTrip) => {
  expect(selectNewTrips([whole], [knownTrip])).toEqual([whole]);
});

test('of two imports of one outing, the longer is kept', () => {
  expect(selectNewTrips([part, whole], [])).toEqual([whole]);
});
