import { expect, test } from 'vitest';
import { forEachSeed } from '../../test/seeds';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  createSwingingLeg,
  getTimeAt,
  recordTrip,
  simulateFixes,
} from '../../test/voyages';
import { SECOND_MS } from '../time/durations';

function getDistinctIntervalsMs(points) {
  return [...new Set(points.slice(1).map((point, index) => point.t - points[index].t))];
}

test.each([
  [1000, 5000],
  [4990, 4990],
  [5000, 5000],
  [30_000, 30_000],
])('under way, fixes every %i ms are stored every %i ms', (intervalMs, expectedMs) => {
  const { points } = recordTrip(simulateFixes([createMovingLeg(10, 6)], { intervalMs }));
  expect(getDistinctIntervalsMs(points)).toEqual([expectedMs]);
});

test.each([
  ['a berth', createStillLeg(60)],
  ['anchor', createSwingingLeg(60)],
])('at %s, a point is stored every 60 s', (_, leg) => {
  forEachSeed((seed) => {
    const { points } = recordTrip(simulateFixes([leg], { seed }));
    const stillPoints = points.filter(({ t }) => t > getTimeAt(5) && t < getTimeAt(60));
    expect(getDistinctIntervalsMs(stillPoints)).toEqual([60_000]);
  });
});

test('the 5 s rate resumes within 15 s of a departure', () => {
  forEachSeed((seed) => {
    const { points } = recordTrip(
      simulateFixes([createStillLeg(30), createMovingLeg(5, 6)], { seed }),
    );
    const movingPoints = points.filter(({ t }) => t >= getTimeAt(30) + 15 * SECOND_MS);
    expect(movingPoints).toHaveLength(58);
  });
});

test('100 s of silence at a berth leaves no gap between stored points', () => {
  forEachSeed((seed) => {
    const legs = [createStillLeg(10 + seed / 12), createSilentLeg(100 / 60, 0), createStillLeg(5)];
    const { points } = recordTrip(simulateFixes(legs, { seed }));
    expect(Math.max(...getDistinctIntervalsMs(points))).toBeLessThanOrEqual(120_000);
  });
});

test('the last fix before Stop is stored while still', () => {
  forEachSeed((seed) => {
    const { points } = recordTrip(simulateFixes([createStillLeg(10)], { seed }));
    expect(points.at(-1).t).toBe(getTimeAt(10));
  });
});
