import { expect, test } from 'vitest';
import { getPositionAt } from './interpolation';

const points = [
  { t: 1000, lat: -16.8, lon: 179.99 },
  { t: 5000, lat: -16.8, lon: -179.99 },
];

test('a time between two points lies on the short line between them', () => {
  expect(getPositionAt(points, 4000).lon).toBeCloseTo(-179.995, 5);
});

test('a time outside the track is at its nearest end', () => {
  expect([getPositionAt(points, 0), getPositionAt(points, 9000)]).toEqual(points);
});

test('a track without points has no position', () => {
  expect(getPositionAt([], 0)).toBeNull();
});
