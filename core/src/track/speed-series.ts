import { getImpliedSpeedKn, getReportedSpeedKn, MAX_SPEED_KN } from './kinematics';
import { isGapBetween } from './gaps';
import type { TrackPoint } from './types';

function getIntervalSpeedKn(from: TrackPoint, to: TrackPoint): number {
  const reportedKn = isGapBetween(from, to) ? null : getReportedSpeedKn(to);
  const speedKn = reportedKn ?? getImpliedSpeedKn(from, to);
  return speedKn <= MAX_SPEED_KN ? speedKn : 0;
}

/** The time-weighted mean speed in each of `bucketCount` equal intervals of the trip. */
export function getSpeedSeriesKn(
  points: readonly TrackPoint[],
  { startedAt, endedAt, maxSogKn }: { startedAt: number; endedAt: number; maxSogKn: number },
  bucketCount: number,
): number[] {
  const bucketMs = Math.max(1, endedAt - startedAt) / bucketCount;
  const speedsKn = new Array<number>(bucketCount).fill(0);
  points.forEach((point, pointIndex) => {
    const previous = points[pointIndex - 1];
    if (!previous) return;
    const speedKn = getIntervalSpeedKn(previous, point);
    const start = Math.max(0, (previous.t - startedAt) / bucketMs);
    const end = Math.min(bucketCount, (point.t - startedAt) / bucketMs);
    for (let index = Math.floor(start); index < end; index++) {
      const overlap = Math.min(end, index + 1) - Math.max(start, index);
      speedsKn[index] = (speedsKn[index] ?? 0) + speedKn * overlap;
    }
  });
  // A spike that neighbouring fixes do not support is not the top speed, so it is not drawn.
  return speedsKn.map((speedKn) => Math.min(speedKn, maxSogKn));
}
