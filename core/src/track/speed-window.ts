import { getDistanceM } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import {
  getDisplacementErrorM,
  getImpliedSpeedKn,
  getReportedSpeedKn,
  getSpeedUpperBoundKn,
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

/** The speed to display, or null if the window is a single point without a speed. */
export function getCurrentSpeedKn(window: SpeedWindow): number | null {
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last) return null;
  // A 0 is a measurement if the receiver has just reported other speeds.
  if (window.length === 1 || (last.sogKn !== null && hasReportedSpeed(window))) return last.sogKn;
  if (!isBeyondError(first, last)) return 0;

  const speedsKn = mapLatestIntervals(window, getImpliedSpeedKn);
  return speedsKn.reduce((sum, speedKn) => sum + speedKn) / speedsKn.length;
}

function hasReportedSpeed(window: SpeedWindow): boolean {
  return window.some((point) => getReportedSpeedKn(point) !== null);
}

function isBeyondError(from: TrackPoint, to: TrackPoint): boolean {
  return getDistanceM(from, to) >= getDisplacementErrorM(from, to);
}

function mapLatestIntervals(
  window: SpeedWindow,
  getValue: (from: TrackPoint, to: TrackPoint) => number,
): number[] {
  const values: number[] = [];
  let previous: TrackPoint | undefined;
  for (const point of window.slice(-SUPPORTING_INTERVAL_COUNT - 1)) {
    if (previous) values.push(getValue(previous, point));
    previous = point;
  }
  return values;
}
