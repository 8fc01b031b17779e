import { expect, test } from 'vitest';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  simulateFixes,
} from '../../test/voyages';
import { HOUR_MS } from '../time/durations';
import { splitIntoTrips } from './split-trips';

const SAILING = createMovingLeg(20, 6);

test.each([
  ['a lunch of 2 h 55 min without points', 1, [createSilentLeg(175, 0)]],
  ['3 h at the berth without points', 2, [createSilentLeg(180, 0)]],
  ['5 h of sailing without points', 1, [createSilentLeg(300, 5)]],
  ['a night in which the boat is moved 25 nm', 2, [createSilentLeg(1000, 1.5)]],
  ['4 h on a trailer', 2, [createSilentLeg(240, 40)]],
  [
    'a move between two berths',
    2,
    [createStillLeg(20), createSilentLeg(240, 5), createStillLeg(20)],
  ],
])('%s leaves a trip count of %i', (_name, expectedCount, legs) => {
  expect(splitIntoTrips(simulateFixes([SAILING, ...legs, SAILING]))).toHaveLength(expectedCount);
});

test('a passage reported every 4 h is one trip', () => {
  const fixes = simulateFixes([createMovingLeg(48 * 60, 5)], { intervalMs: 4 * HOUR_MS });
  expect(splitIntoTrips(fixes)).toEqual([fixes]);
});
