import { expect, test } from 'vitest';
import { createStraightLeg, generateFixes } from '../../../dev/simulation/fix-generator';
import { MINUTE_MS } from '../time/durations';
import { findImplausibleTail } from './implausible-tail';

/** Each leg is `[minutes, speedKn]`. */
function findTrimMinute(boatType, ...speeds) {
  const legs = speeds.map(([minutes, speedKn]) =>
    createStraightLeg(minutes * MINUTE_MS, speedKn, 90),
  );
  const points = generateFixes({ seed: 1, origin: { lat: 50, lon: -1 }, startedAt: 0, legs });
  const t = findImplausibleTail(points, boatType);
  return t === null ? null : t / MINUTE_MS;
}

test("a kayak's drive home is found across slow traffic", () => {
  expect(findTrimMinute('kayak', [40, 3], [5, 35], [4, 8], [5, 35], [20, 0])).toBe(40);
});

test('a drive that starts slowly is cut at the stop before it', () => {
  expect(findTrimMinute('kayak', [40, 3], [10, 0], [3, 10], [10, 35])).toBe(49);
});

test('a drive home is found behind hours in the garage', () => {
  expect(findTrimMinute('kayak', [120, 3], [10, 35], [180, 0])).toBe(120);
});

test('35 kn is plausible for a speedboat', () => {
  expect(findTrimMinute('speedboat', [40, 3], [10, 35])).toBeNull();
});

test('a drive to the launch is no tail', () => {
  expect(findTrimMinute('kayak', [5, 3], [10, 35], [40, 3])).toBeNull();
});

test('a track that is too fast throughout has no tail', () => {
  expect(findTrimMinute('kayak', [30, 35])).toBeNull();
});
