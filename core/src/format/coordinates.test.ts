import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBearing, formatCoordinates, formatLatitude, formatLongitude } from './coordinates';

test.each([
  [47.644082, -3.446133, "47°38.645'N 003°26.768'W"],
  [-8.916317, -140.100467, "08°54.979'S 140°06.028'W"],
  [-16.8, 179.99, "16°48.000'S 179°59.400'E"],
])('%d, %d reads %s', (lat, lon, expected) => {
  expect(formatCoordinates({ lat, lon })).toBe(expected);
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatCoordinates({ lat: 49.9999999, lon: -1.9999999 })).toBe("50°00.000'N 002°00.000'W");
});

test('a negative angle that rounds to zero takes the positive hemisphere', () => {
  expect(formatCoordinates({ lat: -1e-9, lon: -1e-9 })).toBe("00°00.000'N 000°00.000'E");
});

test('every position has fixed-width fields and fewer than 60 minutes', () => {
  const position = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const pattern = /^\d\d°[0-5]\d\.\d{3}'[NS] \d{3}°[0-5]\d\.\d{3}'[EW]$/;
  fc.assert(
    fc.property(position, (coordinates) => pattern.test(formatCoordinates(coordinates))),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ['degrees', '50°N'],
  [0, "50°07'N"],
  [1, "50°07.4'N"],
])('a latitude at precision %s reads %s', (precision, expected) => {
  expect(formatLatitude(50.123, precision)).toBe(expected);
});

test('a longitude beyond 180° wraps to the western hemisphere', () => {
  expect(formatLongitude(190, 'degrees')).toBe('170°W');
});

test.each([
  [8, '008°'],
  [251.4, '251°'],
  [359.6, '000°'],
  [-10, '350°'],
])('a bearing of %d reads %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});
