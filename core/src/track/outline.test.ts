import { expect, test } from 'vitest';
import { createMovingLeg, createSilentLeg, simulateFixes } from '../../test/voyages';
import { getDistanceM } from '../geo/coordinates';
import { TRIP_OUTLINE_MAX_LENGTH } from '../trips/trip';
import { decodeOutline, encodeOutline } from './outline';

const POINTS = simulateFixes([
  createMovingLeg(60, 6),
  createSilentLeg(20, 6),
  createMovingLeg(60, 6, 0),
]);

test('an outline starts and ends within 1 m of its track', () => {
  const coordinates = decodeOutline(encodeOutline(POINTS)).flatMap(
    (segment) => segment.coordinates,
  );
  expect(getDistanceM(coordinates[0], POINTS[0])).toBeLessThan(1);
  expect(getDistanceM(coordinates.at(-1), POINTS.at(-1))).toBeLessThan(1);
});

test('an outline keeps gaps', () => {
  expect(decodeOutline(encodeOutline(POINTS)).map((segment) => segment.isGap)).toEqual([
    false,
    true,
    false,
  ]);
});

test('the outline of one point is that point', () => {
  const outline = encodeOutline([{ ...POINTS[0], lat: -16.8, lon: 179.99 }]);
  expect(decodeOutline(outline)).toEqual([
    { isGap: false, coordinates: [{ lat: -16.8, lon: 179.99 }] },
  ]);
});

test('the least compressible outline fits a trip', () => {
  const points = POINTS.slice(0, 200).map((point, index) =>
    index % 2 === 0 ? { ...point, lat: 89, lon: 179 } : { ...point, lat: -89, lon: -179 },
  );
  expect(encodeOutline(points).length).toBeLessThanOrEqual(TRIP_OUTLINE_MAX_LENGTH);
});

test.each(['', 'not an outline', encodeOutline(POINTS).slice(0, 40)])(
  'the malformed outline "%s" has no segments',
  (outline) => {
    expect(decodeOutline(outline)).toEqual([]);
  },
);
