import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { getEngineTime } from './engine-time';

test.each([
  ['kayak', 120, 0],
  ['sail', 120, 30],
  ['sail', 20, 20],
  ['sail', 10, 10],
  ['power', 120, 120],
  ['speedboat', 120, 120],
  ['jetski', 120, 120],
  ['other', 120, 120],
])(
  'boat type %s moving for %d min has an estimate of %d min',
  (boatType, movingMinutes, expectedMinutes) => {
    const trip = { engineMs: null, movingMs: movingMinutes * MINUTE_MS };
    expect(getEngineTime(trip, boatType)).toEqual({
      engineMs: expectedMinutes * MINUTE_MS,
      isEstimate: true,
    });
  },
);

test.each([0, 90 * MINUTE_MS])('a typed time of %d ms replaces the estimate', (engineMs) => {
  const trip = { engineMs, movingMs: 120 * MINUTE_MS };
  expect(getEngineTime(trip, 'sail')).toEqual({ engineMs, isEstimate: false });
});
