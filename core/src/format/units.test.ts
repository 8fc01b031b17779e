import { expect, test } from 'vitest';
import { formatDistance, formatSpeed, joinMeasurement } from './units';

test.each([
  [0, 'nautical', '0.00 nm'],
  [0.854, 'nautical', '0.85 nm'],
  [0.998, 'nautical', '1.0 nm'],
  [2, 'nautical', '2.0 nm'],
  [2712.34, 'nautical', '2712.3 nm'],
  [0.5, 'metric', '0.93 km'],
  [0.6, 'metric', '1.1 km'],
  [2, 'metric', '3.7 km'],
])('%d nm in %s units reads "%s"', (distanceNm, units, expected) => {
  expect(joinMeasurement(formatDistance(distanceNm, units))).toBe(expected);
});

test.each([
  [6, 'nautical', { value: '6.0', unit: 'kn' }],
  [6, 'metric', { value: '11.1', unit: 'km/h' }],
])('%d kn in %s units is %o', (speedKn, units, expected) => {
  expect(formatSpeed(speedKn, units)).toEqual(expected);
});
