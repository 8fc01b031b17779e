import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDestination, getDistanceM, METRES_PER_NM } from '../geo/coordinates';
import { buildTrip } from '../trips/build-trip';
import { buildSharedTrip } from './shared-trip';

const BERTH = { lat: 50.7628, lon: -1.2977 };
const STEP_M = 15;
const STEP_MS = 5000;
/** A circle of 440 m, centred on each end. */
const CENTRED_SECRET = { radius: 0.4, offset: 0, bearing: 0 };

/** Each leg is `[bearingDeg, distanceM]`. */
function createPoints(legs, origin = BERTH) {
  const positions = [origin];
  for (const [bearingDeg, distanceM] of legs) {
    for (let index = 0; index < distanceM / STEP_M; index++) {
      positions.push(getDestination(positions.at(-1), bearingDeg, STEP_M));
    }
  }
  return positions.map((position, index) => ({
    ...position,
    t: index * STEP_MS,
    sogKn: null,
    cogDeg: null,
    accuracyM: 5,
  }));
}

function shareTrip(points, { isWholeTrack = false, secret = CENTRED_SECRET } = {}) {
  const getPlaceName = (position) => (getDistanceM(position, BERTH) < 100 ? 'Home Creek' : 'Cowes');
  const finish = { startedAt: 0, endedAt: points.at(-1).t };
  const trip = buildTrip({ points, finish, getPlaceName });
  return buildSharedTrip({ trip, points, isWholeTrack, secret, getPlaceName });
}

const getCoordinates = ({ segments }) => segments.flatMap(({ coordinates }) => coordinates);
const getClosestDistanceM = (sharedTrip, end) =>
  Math.min(...getCoordinates(sharedTrip).map((position) => getDistanceM(position, end)));

test.each([BERTH, { lat: -16.8, lon: 179.999 }])(
  'the track from $lon° is cut 300 to 600 m from each end, whatever the secret',
  (origin) => {
    const points = createPoints([[90, 3000]], origin);
    const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
    const secrets = fc.record({ radius: fraction, offset: fraction, bearing: fraction });
    fc.assert(
      fc.property(secrets, (secret) => {
        const sharedTrip = shareTrip(points, { secret });
        for (const end of [points[0], points.at(-1)]) {
          expect(getClosestDistanceM(sharedTrip, end)).toBeGreaterThan(300);
          expect(getClosestDistanceM(sharedTrip, end)).toBeLessThanOrEqual(600 + STEP_M);
        }
      }),
    );
  },
);

test('the cuts are at different distances from the berth, so they do not locate it', () => {
  const points = createPoints([
    [90, 1500],
    [0, 1500],
    [270, 3000],
    [180, 1500],
    [90, 1500],
  ]);
  const shown = getCoordinates(
    shareTrip(points, { secret: { radius: 0, offset: 1, bearing: 0.25 } }),
  );
  expect(getDistanceM(shown[0], BERTH) - getDistanceM(shown.at(-1), BERTH)).toBeGreaterThan(150);
});

test('a pass by the berth in mid-trip is omitted, and no line bridges it', () => {
  const sharedTrip = shareTrip(
    createPoints([
      [90, 1500],
      [270, 4500],
    ]),
  );
  expect(getClosestDistanceM(sharedTrip, BERTH)).toBeGreaterThan(440);
  expect(sharedTrip.segments.map(({ isGap }) => isGap)).toEqual([false, false]);
});

test('the figures cover only what is shown', () => {
  const sharedTrip = shareTrip(
    createPoints([
      [90, 1500],
      [270, 4500],
    ]),
  );
  const expectedM = 6000 - 4 * 450;
  expect(sharedTrip.distanceNm).toBeCloseTo(expectedM / METRES_PER_NM, 1);
  expect(sharedTrip.durationMs).toBe((expectedM / STEP_M) * STEP_MS);
  expect(sharedTrip.avgSogKn).toBeCloseTo(5.8, 1);
});

test('the title names no place that only a hidden end is near', () => {
  expect(shareTrip(createPoints([[90, 3000]])).title).toBe('Trip from Cowes');
});

test('a trip that stays near its ends has nothing to show', () => {
  expect(shareTrip(createPoints([[90, 600]]))).toBeNull();
});

test('the whole track starts at the berth', () => {
  const sharedTrip = shareTrip(createPoints([[90, 600]]), { isWholeTrack: true });
  expect(getCoordinates(sharedTrip)[0]).toEqual(BERTH);
});
