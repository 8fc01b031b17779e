import { expect, test } from 'vitest';
import {
  createMovingLeg,
  createSilentLeg,
  getCoordinates,
  repeatLegs,
  simulateFixes,
} from '../../test/voyages';
import { getDestination, getDistanceM } from '../geo/coordinates';
import { getTrackSegments } from './segments';
import { countCoordinates } from './simplify';

test('no points give no segments', () => {
  expect(getTrackSegments([], 100)).toEqual([]);
});

test('one point gives one solid segment', () => {
  const [point] = simulateFixes([createMovingLeg(1, 6)]);
  expect(getTrackSegments([point], 100)).toEqual([
    { isGap: false, coordinates: [getCoordinates(point)] },
  ]);
});

test('a gap is a straight segment between the lines on either side', () => {
  const points = simulateFixes([
    createMovingLeg(5, 6),
    createSilentLeg(20, 6),
    createMovingLeg(5, 6),
  ]);
  const [before, gap, after] = getTrackSegments(points, 20);
  expect([before.isGap, after.isGap]).toEqual([false, false]);
  expect(gap).toEqual({
    isGap: true,
    coordinates: [before.coordinates.at(-1), after.coordinates[0]],
  });
});

test.each([
  [120_000, false],
  [120_001, true],
])('points %i ms apart form one segment with isGap %s', (intervalMs, isGap) => {
  const points = simulateFixes([createMovingLeg(10, 6)], { intervalMs });
  expect(getTrackSegments(points, 100)).toEqual([
    { isGap, coordinates: points.map(getCoordinates) },
  ]);
});

test('simplification keeps the corner of a track', () => {
  const points = simulateFixes([createMovingLeg(2, 20, 0), createMovingLeg(2, 20, 90)]);
  const [{ coordinates }] = getTrackSegments(points, 8);
  expect(coordinates).toContainEqual(getCoordinates(points[24]));
});

test('the antimeridian is not mistaken for a corner', () => {
  const legs = [createMovingLeg(3, 20, 90), createMovingLeg(0.5, 20, 0)];
  const points = simulateFixes(legs, { origin: { lat: -16.8, lon: 179.995 }, intervalMs: 10_000 });
  const [{ coordinates }] = getTrackSegments(points, 3);
  expect(coordinates[1]).toEqual(getCoordinates(points[18]));
});

test.each([2, 7, 8, 100, 2000])(
  'a track with 1,000 gaps is reduced to %i coordinates',
  (maxPointCount) => {
    const points = simulateFixes(
      repeatLegs([createMovingLeg(1, 6, 0), createSilentLeg(3, 6)], 1000),
    );
    const segments = getTrackSegments(points, maxPointCount);
    expect(countCoordinates(segments)).toBeLessThanOrEqual(maxPointCount);
    expect(segments[0].coordinates[0]).toEqual(getCoordinates(points[0]));
    expect(segments.at(-1).coordinates.at(-1)).toEqual(getCoordinates(points.at(-1)));
  },
);

test('the longest gap stays dashed when there are too many to draw', () => {
  const shortGaps = repeatLegs([createMovingLeg(1, 6), createSilentLeg(3, 6)], 20);
  const points = simulateFixes([...shortGaps, createSilentLeg(60, 6), ...shortGaps]);
  const gaps = getTrackSegments(points, 8).filter((segment) => segment.isGap);
  expect(gaps).toHaveLength(1);
  expect(getDistanceM(...gaps[0].coordinates)).toBeGreaterThan(11_000);
});

test.each([
  [4, 2],
  [6, 3],
])('with minToleranceM 5, a bend of %i m leaves %i coordinates', (offsetM, expectedCount) => {
  const points = simulateFixes([createMovingLeg(2, 6)]).map((point, index) => ({
    ...point,
    ...getDestination({ lat: index / 5000, lon: 0 }, 90, offsetM * (1 - Math.abs(index - 12) / 12)),
  }));
  expect(countCoordinates(getTrackSegments(points, 10, { minToleranceM: 5 }))).toBe(expectedCount);
});
