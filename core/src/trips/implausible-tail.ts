import { sumBy } from 'es-toolkit/math';
import type { BoatType } from '../boats/boat';
import { MINUTE_MS } from '../time/durations';
import { getImpliedSpeedKn, STILL_SPEED_KN } from '../track/kinematics';
import type { TrackPoint } from '../track/types';

/** The speed that each type cannot hold for a minute. The fastest types keep up with a car. */
const SPEED_LIMITS_KN: Record<BoatType, number> = {
  kayak: 14,
  sail: 22,
  power: 45,
  other: 45,
  speedboat: Infinity,
  jetski: Infinity,
};
/** One position error makes at most two intervals fast. */
const MIN_FAST_INTERVAL_COUNT = 3;
/** Movement at a plausible speed for longer than this is boating, not slow traffic. */
const MAX_SLOW_MS = 10 * MINUTE_MS;
/** One hour under way. */
const RECENT_POINT_COUNT = 720;

/** Consecutive intervals of a minute or more. */
function getIntervals(points: readonly TrackPoint[]) {
  const intervals: { from: number; durationMs: number; speedKn: number }[] = [];
  let start = points[0];
  for (const point of points) {
    if (!start || point.t - start.t < MINUTE_MS) continue;
    intervals.push({
      from: start.t,
      durationMs: point.t - start.t,
      speedKn: getImpliedSpeedKn(start, point),
    });
    start = point;
  }
  return intervals;
}

/** Rules a tail out from the last points alone, so that a long trip is rarely read in full. */
function endsWithBoating(points: readonly TrackPoint[], speedLimitKn: number): boolean {
  const movingIntervals = getIntervals(points.slice(-RECENT_POINT_COUNT)).filter(
    ({ speedKn }) => speedKn >= STILL_SPEED_KN,
  );
  return (
    movingIntervals.every(({ speedKn }) => speedKn <= speedLimitKn) &&
    sumBy(movingIntervals, ({ durationMs }) => durationMs) > MAX_SLOW_MS
  );
}

/** The time to trim at if the track ends too fast for `boatType`, as on the drive home. */
export function findImplausibleTail(
  points: readonly TrackPoint[],
  boatType: BoatType,
): number | null {
  if (endsWithBoating(points, SPEED_LIMITS_KN[boatType])) return null;
  const intervals = getIntervals(points);
  let tailStart = Infinity;
  let fastCount = 0;
  let slowMs = 0;
  for (const { from, durationMs, speedKn } of [...intervals].reverse()) {
    if (speedKn > SPEED_LIMITS_KN[boatType]) {
      tailStart = from;
      fastCount += 1;
      slowMs = 0;
    } else if (speedKn >= STILL_SPEED_KN) {
      slowMs += durationMs;
      if (slowMs > MAX_SLOW_MS) break;
    }
  }
  if (fastCount < MIN_FAST_INTERVAL_COUNT) return null;

  // A drive starts slowly, so a stop shortly before it is where the boat came ashore.
  const lastStop = intervals
    .filter(
      ({ from, speedKn }) =>
        speedKn < STILL_SPEED_KN && from < tailStart && tailStart - from <= MAX_SLOW_MS,
    )
    .at(-1);
  const trimTime = lastStop?.from ?? tailStart;
  const hasMovedBefore = intervals.some(
    ({ from, speedKn }) => from < trimTime && speedKn >= STILL_SPEED_KN,
  );
  return hasMovedBefore ? trimTime : null;
}
