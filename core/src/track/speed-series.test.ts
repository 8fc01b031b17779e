import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { getSpeedSeriesKn } from './speed-series';

const createPoint = (minute, northNm, sogKn = null) => ({
  t: minute * MINUTE_MS,
  lat: northNm / 60,
  lon: 0,
  sogKn,
});

function getRoundedSeries(points, bucketCount, maxSogKn = 20) {
  const trip = { startedAt: 0, endedAt: points.at(-1).t, maxSogKn };
  return getSpeedSeriesKn(points, trip, bucketCount).map(Math.round);
}

test('reported speeds are averaged within a bucket', () => {
  const points = [createPoint(0, 0, 4), createPoint(1, 0.07, 4), createPoint(2, 0.2, 8)];

  expect(getRoundedSeries(points, 1)).toEqual([6]);
});

test('a track without speeds takes them from its positions', () => {
  const points = [createPoint(0, 0), createPoint(1, 0.1), createPoint(2, 0.15)];

  expect(getRoundedSeries(points, 2)).toEqual([6, 3]);
});

test('a gap has the speed of its straight line in every bucket', () => {
  const points = [createPoint(0, 0, 9), createPoint(20, 2, 9)];

  expect(getRoundedSeries(points, 3)).toEqual([6, 6, 6]);
});

test("no bucket exceeds the trip's top speed", () => {
  const points = [createPoint(0, 0, 6), createPoint(1, 0.1, 40)];

  expect(getRoundedSeries(points, 1, 7)).toEqual([7]);
});
