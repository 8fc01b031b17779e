import { sumBy, windowed } from 'es-toolkit';
import { expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  getTimeAt,
  ORIGIN,
  recordTrip,
  simulateFixes,
  STARTED_AT,
} from '../../test/voyages';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { Trip } from '../trips/trip';
import { accumulatePoints, decodeActivity, getProgressAt, measureTrip } from './activity';

const MIXED_LEGS = [
  createMovingLeg(20, 6),
  createSwingingLeg(31),
  createMovingLeg(25, 1),
  createSilentLeg(20, 6),
  createMovingLeg(9, 6),
];

function getIntervals(trip) {
  return windowed(decodeActivity(trip), 2).map(([start, end]) => ({
    durationMs: end.t - start.t,
    distanceNm: end.distanceNm - start.distanceNm,
    movingMs: end.movingMs - start.movingMs,
  }));
}

test("the intervals sum exactly to the trip's figures", () => {
  forEachSeed((seed) => {
    const { trip } = recordTrip(simulateFixes(MIXED_LEGS, { seed, startedAt: getTimeAt(8) }));
    const intervals = getIntervals(trip);
    expect(intervals).toHaveLength(8);
    expect(sumBy(intervals, (interval) => interval.distanceNm)).toBe(trip.distanceNm);
    expect(sumBy(intervals, (interval) => interval.movingMs)).toBe(trip.movingMs);
  });
});

test('no interval moves for longer than it lasts', () => {
  forEachSeed((seed) => {
    const { trip } = recordTrip(simulateFixes(MIXED_LEGS, { seed, startedAt: getTimeAt(8) }));
    expect(getIntervals(trip).filter(({ movingMs, durationMs }) => movingMs > durationMs)).toEqual(
      [],
    );
  });
});

test('intervals end on UTC quarter hours', () => {
  const { trip } = recordTrip(simulateFixes([createMovingLeg(30, 6)], { startedAt: getTimeAt(8) }));
  expect(decodeActivity(trip).map(({ t }) => t)).toEqual([8, 15, 30, 38].map(getTimeAt));
});

test('intervals at anchor have no distance and no moving time', () => {
  const legs = [createMovingLeg(10, 6), createSwingingLeg(40), createMovingLeg(10, 6)];
  const { trip } = recordTrip(simulateFixes(legs));
  const still = { distanceNm: 0, movingMs: 0 };
  expect(getIntervals(trip).slice(1, 3)).toMatchObject([still, still]);
});

test('a gap in the fixes is spread over the intervals that it covers', () => {
  const legs = [
    createMovingLeg(5, 8),
    createSilentLeg(50, 8),
    createMovingLeg(5, 8),
    createStillLeg(60),
  ];
  const { trip } = recordTrip(simulateFixes(legs));
  expect(getIntervals(trip)[1].distanceNm).closeTo(2, 0.02);
});

const halfStillTrip = recordTrip(simulateFixes([createMovingLeg(30, 6), createStillLeg(30)])).trip;

test.each([
  ['empty', ''],
  ['not base64', '<script>'],
  ['truncated', halfStillTrip.activity.slice(0, 8)],
  ['of another trip', recordTrip(simulateFixes([createMovingLeg(60, 9)])).trip.activity],
])('an activity that is %s spreads the figures evenly', (_name, activity) => {
  const progress = getProgressAt(decodeActivity({ ...halfStillTrip, activity }), getTimeAt(30));
  expect(progress.distanceNm).toBe(halfStillTrip.distanceNm / 2);
  expect(progress.movingMs).closeTo(halfStillTrip.movingMs / 2, 1);
});

test('125 days at 60 kn fit the length limit', () => {
  const points = Array.from({ length: 12_001 }, (_, index) => ({
    t: STARTED_AT + index * 15 * MINUTE_MS,
    lat: (index % 2) * 0.25,
    lon: 10,
    sogKn: null,
    cogDeg: null,
    accuracyM: 5,
  }));
  const { activity } = measureTrip(accumulatePoints(points), {
    startedAt: STARTED_AT,
    endedAt: points.at(-1).t,
  });
  expect(activity.length).within(1, Trip.properties.activity.maxLength);
});

test('a trip of more than 125 days has an empty activity', () => {
  const points = [{ t: STARTED_AT, ...ORIGIN, sogKn: 0, cogDeg: 0, accuracyM: 5 }];
  const { activity } = measureTrip(accumulatePoints(points), {
    startedAt: STARTED_AT,
    endedAt: STARTED_AT + 126 * DAY_MS,
  });
  expect(activity).toBe('');
});
