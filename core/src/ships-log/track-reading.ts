import { bisector } from 'd3-array';
import { getBearingDeg, getDistanceM, type Coordinates } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import { isGapBetween } from '../track/gaps';
import { getPositionAt } from '../track/interpolation';
import { getImpliedSpeedKn, getResolutionM, isJumpBetween } from '../track/kinematics';
import type { TrackPoint } from '../track/types';

/** Course and speed are averaged over a minute, which evens out waves and position error. */
const HALF_WINDOW_MS = 30 * SECOND_MS;

const timeBisector = bisector((point: TrackPoint) => point.t);

/** A value is null if the track does not give it. Course and speed are over ground. */
export interface TrackReading {
  position: Coordinates | null;
  courseDeg: number | null;
  speedKn: number | null;
}

export const EMPTY_READING: TrackReading = { position: null, courseDeg: null, speedKn: null };

/** Empty if `t` is in a gap or outside the track. */
export function getTrackReading(points: readonly TrackPoint[], t: number): TrackReading {
  return measureWindow(getWindowPoints(points, t), t);
}

/** Assumes a straight line between the points on each side of `t`, across a gap too. */
export function estimateTrackReading(points: readonly TrackPoint[], t: number): TrackReading {
  const nextIndex = timeBisector.left(points, t, 1);
  return measureWindow(points.slice(nextIndex - 1, nextIndex + 1), t);
}

function measureWindow(windowPoints: readonly TrackPoint[], t: number): TrackReading {
  const first = windowPoints[0];
  const last = windowPoints.at(-1);
  if (!first || !last || t < first.t || t > last.t) return EMPTY_READING;

  const position = getPositionAt(windowPoints, t);
  if (first.t === last.t || isJumpBetween(first, last)) return { ...EMPTY_READING, position };
  if (getDistanceM(first, last) < getResolutionM(first, last)) {
    return { position, courseDeg: null, speedKn: 0 };
  }
  return {
    position,
    courseDeg: getBearingDeg(first, last),
    speedKn: getImpliedSpeedKn(first, last),
  };
}

/** The points inside the window around `t`, and the nearest on each side unless a gap intervenes. */
function getWindowPoints(points: readonly TrackPoint[], t: number): TrackPoint[] {
  const isContinuousAt = (index: number) => {
    const previous = points[index - 1];
    const point = points[index];
    return previous !== undefined && point !== undefined && !isGapBetween(previous, point);
  };
  let startIndex = timeBisector.right(points, t - HALF_WINDOW_MS);
  let endIndex = timeBisector.left(points, t + HALF_WINDOW_MS);
  if (isContinuousAt(startIndex)) startIndex -= 1;
  if (isContinuousAt(endIndex)) endIndex += 1;
  return points.slice(startIndex, endIndex);
}
