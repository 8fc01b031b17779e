import { describe, expect, test } from 'vitest';
import { createGpx, createSegment, findTrips } from '../../test/gpx-files';
import {
  createMovingLeg,
  createStillLeg,
  createSwingingLeg,
  displaceFix,
  simulateFixes,
} from '../../test/voyages';
import { MINUTE_MS } from '../time/durations';

const fixes = simulateFixes([createMovingLeg(20, 6)]);
const importFixes = (trackFixes, formatTime?) =>
  findTrips(createGpx(createSegment(trackFixes, formatTime)));

test.each([
  ['a first point 40 nm away', fixes.with(0, displaceFix(fixes[0], 74_000))],
  ['a point at 0°, 0°', fixes.with(100, { ...fixes[100], lat: 0, lon: 0 })],
  ['a point 150 m abeam', fixes.with(100, displaceFix(fixes[100], 150))],
  ['two hours at anchor', simulateFixes([createMovingLeg(20, 6), createSwingingLeg(120)])],
])('%s adds no distance', async (_name, trackFixes) => {
  expect(await importFixes(trackFixes)).toMatchObject([{ distanceNm: expect.closeTo(2, 1) }]);
});

describe.each([5, 30])('with a point every %i min', (minutes) => {
  const simulateSparseFixes = (legs) => simulateFixes(legs, { intervalMs: minutes * MINUTE_MS });

  test.each([
    ['a passage under sail', [createMovingLeg(360, 6)], 36],
    ['a fast run out and back', [createMovingLeg(30, 24), createMovingLeg(30, 24, 270)], 24],
    [
      'two fast runs around a lunch',
      [createMovingLeg(30, 24), createStillLeg(90), createMovingLeg(30, 24)],
      24,
    ],
  ])('%s is imported whole', async (_name, legs, expectedNm) => {
    const sparseFixes = simulateSparseFixes(legs);
    const [trip] = await importFixes(sparseFixes);
    expect(trip.points).toHaveLength(sparseFixes.length);
    expect(trip.distanceNm).toBeCloseTo(expectedNm, 1);
  });

  test('a point 40 nm off the track is dropped', async () => {
    const sparseFixes = simulateSparseFixes([createMovingLeg(360, 6)]);
    const [trip] = await importFixes(sparseFixes.with(5, displaceFix(sparseFixes[5], 74_000)));
    expect(trip.distanceNm).toBeCloseTo(36, 1);
  });
});

test.each([
  ['no times', null],
  ['one time on every point', () => '2026-06-01T09:00:00Z'],
  ['the year 1 on every point', () => '0001-01-01T00:00:00Z'],
])('a track with %s keeps its shape and distance, and has no speeds', async (_name, formatTime) => {
  const [trip] = await importFixes(fixes, formatTime);
  expect(trip.points).toHaveLength(fixes.length);
  expect(trip).toMatchObject({
    hasTimes: false,
    distanceNm: expect.closeTo(2, 1),
    movingMs: 0,
    maxSogKn: 0,
    avgSogKn: 0,
  });
});
