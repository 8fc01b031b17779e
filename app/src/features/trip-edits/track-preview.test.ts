import { measureRanges } from '@boat-logging/core/trips/ranges';
import { expect, test } from 'vitest';
import {
  createMovingLeg,
  getTimeAt,
  recordTrip,
  simulateFixes,
} from '../../../../core/test/voyages';
import { createTrackPreview } from './track-preview';

// 30 nm at 6 kn and 10 nm at 30 kn, which spans several blocks.
const { trip, points } = recordTrip(
  simulateFixes([createMovingLeg(300, 6), createMovingLeg(20, 30)]),
);
const track = createTrackPreview(trip.ranges, points);
const findIndexAtMinute = (minutes) => track.findIndexAt(getTimeAt(minutes));

test('the whole track previews the distance of the trip', () => {
  expect(track.measurePart(0, track.lastIndex).distanceNm).toBeCloseTo(trip.distanceNm, 1);
});

test('a part previews the figures that trimming to it would give', () => {
  const expected = measureRanges([{ from: getTimeAt(10), to: getTimeAt(290) }], points);

  expect(track.measurePart(findIndexAtMinute(10), findIndexAtMinute(290))).toEqual({
    distanceNm: expect.closeTo(expected.distanceNm, 1),
    maxSogKn: expect.closeTo(expected.maxSogKn, 1),
  });
});

test('a part of one point has no distance', () => {
  expect(track.measurePart(0, 0).distanceNm).toBe(0);
});

test('a line ends exactly at the chosen points', () => {
  const line = track.getLine(13, 1501);

  expect([line[0], line.at(-1)]).toEqual([points[13], points[1501]]);
});

test.each([-1, 1])('a nudge in direction %i moves by one minute', (direction) => {
  expect(track.getNudgedIndex(findIndexAtMinute(60), direction)).toBe(
    findIndexAtMinute(60 + direction),
  );
});

test('a nudge stops at the end of the track', () => {
  expect(track.getNudgedIndex(track.lastIndex - 1, 1)).toBe(track.lastIndex);
});

test('the suggested split of a merged trip is the end of its first range', () => {
  const [range] = trip.ranges;
  const ranges = [
    { ...range, to: getTimeAt(30) },
    { ...range, from: getTimeAt(30) + 1 },
  ];

  expect(createTrackPreview(ranges, points).suggestSplitIndex()).toBe(findIndexAtMinute(30));
});
