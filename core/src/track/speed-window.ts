import { getBearingDeg, getDistanceM } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import {
  getDisplacementErrorM,
  getImpliedSpeedKn,
  getReportedSpeedKn,
  getSpeedKn,
  getSpeedUpperBoundKn,
  STILL_SPEED_KN,
} from './kinematics';
import type { TrackPoint } from './types';

/** One misplaced fix lengthens two intervals, so three always include a correct one. */
const SUPPORTING_INTERVAL_COUNT = 3;
/** Over this time, position error changes an implied speed by about 0.2 kn. */
const WINDOW_DURATION_MS = 30 * SECOND_MS;

/** The latest points since the last gap, oldest first. */
export type SpeedWindow = TrackPoint[];

export function extendSpeedWindow(window: SpeedWindow, point: TrackPoint): SpeedWindow {
  const recentCount = window.filter(({ t }) => point.t - t < WINDOW_DURATION_MS).length;
  return [...window.slice(-Math.max(recentCount + 1, SUPPORTING_INTERVAL_COUNT)), point];
}

/** True if each of the latest intervals was faster than `thresholdKn`. */
export function isSustainedAbove(window: SpeedWindow, thresholdKn: number): boolean {
  if (window.length <= SUPPORTING_INTERVAL_COUNT) return false;

  const speedsKn = mapLatestIntervals(window, (from, to) => {
    const reportedKn = getReportedSpeedKn(to);
    if (reportedKn !== null) return reportedKn;
    return isBeyondError(from, to) ? getImpliedSpeedKn(from, to) : 0;
  });
  return Math.min(...speedsKn) > thresholdKn;
}

/** A candidate for the top speed: the lowest of the latest speeds, if the positions allow it. */
export function getSupportedSpeedKn(window: SpeedWindow): number {
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last || window.length <= SUPPORTING_INTERVAL_COUNT) return 0;

  const speedsKn = mapLatestIntervals(
    window,
    (from, to) => getReportedSpeedKn(to) ?? getImpliedSpeedKn(from, to),
  );
  const speedKn = Math.min(...speedsKn);
  if (!hasReportedSpeed(window)) return Math.min(speedKn, getImpliedSpeedKn(first, last));

  const upperBoundKn = Math.min(...mapLatestIntervals(window, getSpeedUpperBoundKn));
  return speedKn <= upperBoundKn ? speedKn : 0;
}

/** The speed and course to display: as reported, or else derived from the window's positions. */
export function getCurrentVelocity(
  window: SpeedWindow,
  isStill: boolean,
): Pick<TrackPoint, 'sogKn' | 'cogDeg'> {
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last) return { sogKn: null, cogDeg: null };

  const hasMoved = !isStill && isBeyondError(first, last);
  const impliedCogDeg = hasMoved ? getBearingDeg(first, last) : null;
  // A 0 is a measurement if the receiver has just reported other speeds.
  if (last.sogKn !== null && hasReportedSpeed(window)) {
    const cogDeg = last.sogKn < STILL_SPEED_KN ? null : (last.cogDeg ?? impliedCogDeg);
    return { sogKn: last.sogKn, cogDeg };
  }
  if (!hasMoved) return { sogKn: 0, cogDeg: null };

  const pathLengthM = mapIntervals(window, getDistanceM).reduce((sum, lengthM) => sum + lengthM);
  return { sogKn: getSpeedKn(pathLengthM, last.t - first.t), cogDeg: impliedCogDeg };
}

function hasReportedSpeed(window: SpeedWindow): boolean {
  return window.some((point) => getReportedSpeedKn(point) !== null);
}

function isBeyondError(from: TrackPoint, to: TrackPoint): boolean {
  return getDistanceM(from, to) >= getDisplacementErrorM(from, to);
}

type IntervalMeasure = (from: TrackPoint, to: TrackPoint) => number;

function mapLatestIntervals(window: SpeedWindow, getValue: IntervalMeasure): number[] {
  return mapIntervals(window.slice(-SUPPORTING_INTERVAL_COUNT - 1), getValue);
}

function mapIntervals(points: readonly TrackPoint[], getValue: IntervalMeasure): number[] {
  const values: number[] = [];
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (previous) values.push(getValue(previous, point));
    previous = point;
  }
  return values;
}
