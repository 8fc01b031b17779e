import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { expect, test } from 'vitest';
import { createStraightLeg, generateFixes } from './fix-generator';

const VOYAGE = {
  seed: 1,
  origin: { lat: 50.77, lon: -1.3 },
  startedAt: 0,
  legs: [createStraightLeg(DAY_MS, 0, 0)],
};

/** The deviation on each axis that a set of planar distances implies. */
function getAxisDeviationM(distancesM) {
  const sumOfSquares = distancesM.reduce((sum, distanceM) => sum + distanceM ** 2, 0);
  return Math.sqrt(sumOfSquares / distancesM.length / 2);
}

test('the seed determines the fixes', () => {
  expect(generateFixes(VOYAGE)[100]).toEqual(generateFixes(VOYAGE)[100]);
  expect(generateFixes(VOYAGE)[100]).not.toEqual(generateFixes({ ...VOYAGE, seed: 2 })[100]);
});

test('the position error is about 3 m on each axis', () => {
  const errorsM = generateFixes(VOYAGE).map((fix) => getDistanceM(VOYAGE.origin, fix));
  expect(getAxisDeviationM(errorsM)).closeTo(3, 0.2);
});

test('the position error changes slowly', () => {
  const fixes = generateFixes(VOYAGE);
  const changesM = fixes.slice(1).map((fix, index) => getDistanceM(fixes[index], fix));
  expect(getAxisDeviationM(changesM)).toBeLessThan(1.5);
});

test('a silent leg moves the boat and has no fixes', () => {
  const leg = createStraightLeg(10 * MINUTE_MS, 6, 90);
  const fixes = generateFixes({ ...VOYAGE, legs: [{ ...leg, isSilent: true }, leg] });
  expect(fixes).toHaveLength(120);
  expect(getDistanceM(VOYAGE.origin, fixes.at(-1))).closeTo(2 * 1852, 15);
});
