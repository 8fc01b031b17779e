import { getDistanceM, getDistanceNm } from '@boat-logging/core/geo/coordinates';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { isGapBetween } from '@boat-logging/core/track/gaps';
import { beforeEach, expect, test } from 'vitest';
import { stubLocalStorage } from '../../test/stub-local-storage';
import { createDistanceLeg } from '../../simulation/fix-generator';
import { createLegPlayback, createLogPlayback } from './playback';
import { DEFAULT_POSITION } from './sample-voyages';
import { createSimulatedBoat } from './simulated-boat';

const START_TIME = Date.UTC(2026, 5, 1);
const TWO_MILES_IN_20_MIN = createLegPlayback('leg', DEFAULT_POSITION, [
  createDistanceLeg(2, 6, 245),
]);

beforeEach(stubLocalStorage);

function createBoat() {
  let now = START_TIME;
  const boat = createSimulatedBoat('boat', () => now);
  return {
    boat,
    getDistanceRunNm: () => getDistanceNm(DEFAULT_POSITION, boat.store.getState().position),
    takeFixesAfter(durationMs) {
      now += durationMs;
      return boat.takeDueFixes();
    },
  };
}

test('an idle boat reports its berth once a second', () => {
  const fixes = createBoat().takeFixesAfter(MINUTE_MS);

  expect(fixes).toHaveLength(60);
  expect(Math.max(...fixes.map((fix) => getDistanceM(DEFAULT_POSITION, fix)))).toBeLessThan(15);
});

test('skipping a day gives a bounded batch without gaps', () => {
  const fixes = createBoat().takeFixesAfter(DAY_MS);

  expect(fixes.length).toBeLessThanOrEqual(2500);
  expect(isGapBetween(fixes[0], fixes[1])).toBe(false);
});

test('skipping past the end of a playback gives its fixes, then idle ones', () => {
  const { boat, takeFixesAfter, getDistanceRunNm } = createBoat();
  boat.startPlayback(TWO_MILES_IN_20_MIN);

  const fixes = takeFixesAfter(21 * MINUTE_MS);

  expect(fixes.findLast(({ sogKn }) => sogKn > 0).t).toBe(START_TIME + 20 * MINUTE_MS);
  expect(fixes.at(-1)).toMatchObject({ t: START_TIME + 21 * MINUTE_MS, sogKn: 0 });
  expect(getDistanceRunNm()).toBeCloseTo(2, 3);
});

test('a cancelled playback leaves the boat where it was', () => {
  const { boat, takeFixesAfter, getDistanceRunNm } = createBoat();
  boat.startPlayback(TWO_MILES_IN_20_MIN);
  takeFixesAfter(10 * MINUTE_MS);

  boat.cancelPlayback();
  takeFixesAfter(10 * MINUTE_MS);

  expect(getDistanceRunNm()).toBeCloseTo(1, 1);
});

test('a log is shifted to the clock, with its repeated and backward times', () => {
  const { boat, takeFixesAfter } = createBoat();
  const offsetsMs = [0, 2000, 2000, 1000, 3000];
  const logFixes = offsetsMs.map((offsetMs) => ({ t: 1e12 + offsetMs, lat: 47, lon: -3 }));
  boat.startPlayback(createLogPlayback('log', logFixes));

  const fixes = takeFixesAfter(3 * SECOND_MS);

  expect(fixes.map(({ t }) => t - START_TIME)).toEqual(offsetsMs);
});

test('the position survives a reload', () => {
  createBoat().boat.setPosition({ lat: 47, lon: -3 });

  expect(createBoat().boat.store.getState().position).toEqual({ lat: 47, lon: -3 });
});
