import { expect, test } from 'vitest';
import {
  createMovingLeg,
  createSilentLeg,
  getTimeAt,
  recordTrip,
  simulateFixes,
} from '../../test/voyages';
import { splitRanges } from './ranges';

const MID_GAP_TIME = getTimeAt(60);

function recordTripWithGap(gapSpeedKn) {
  const leg = createMovingLeg(10, 6);
  const { trip, points } = recordTrip(simulateFixes([leg, createSilentLeg(120, gapSpeedKn), leg]));
  return {
    gap: {
      start: points.findLast(({ t }) => t < MID_GAP_TIME).t,
      end: points.find(({ t }) => t > MID_GAP_TIME).t,
    },
    splitTripAt: (t, entryTimes = []) => splitRanges(trip.ranges, { t, entryTimes }, points),
  };
}

test.each(['start', 'end'])('a split at the %s of a stop without fixes omits the stop', (side) => {
  const { gap, splitTripAt } = recordTripWithGap(0);

  expect(splitTripAt(gap[side])).toMatchObject([[{ to: gap.start }], [{ from: gap.end }]]);
});

test('a log entry made during that stop stays in the first part', () => {
  const { gap, splitTripAt } = recordTripWithGap(0);

  expect(splitTripAt(gap.start, [MID_GAP_TIME])).toMatchObject([
    [{ to: MID_GAP_TIME }],
    [{ from: gap.end }],
  ]);
});

test('the parts share a point at a gap under way', () => {
  const { gap, splitTripAt } = recordTripWithGap(6);

  expect(splitTripAt(gap.start)).toMatchObject([[{ to: gap.start }], [{ from: gap.start }]]);
});
