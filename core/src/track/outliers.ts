import { getDistanceM, wrapLongitude } from '../geo/coordinates';
import {
  getImpliedSpeedKn,
  getReportedSpeedKn,
  getResolutionM,
  getTravelDistanceM,
  isJumpBetween,
} from './kinematics';
import type { TrackPoint } from './types';

/** Gusts and waves make an interval up to this much faster than both of its neighbours. */
const MAX_SPEED_RATIO = 1.25;

/** The end of the plausible track. `previous` is null at the start and after a gap. */
export interface TrackTail {
  previous: TrackPoint | null;
  last: TrackPoint;
}

/** False for an outlier, and also for a sharp manoeuvre: only later fixes tell them apart. */
export function isNearPrediction(tail: TrackTail, fix: TrackPoint): boolean {
  return getPredictionErrorM(tail, fix) <= getToleranceM(tail.last, fix);
}

/** After a manoeuvre the prediction error keeps growing. After an outlier it collapses. */
export function hasReturnedToPrediction(
  tail: TrackTail,
  suspect: TrackPoint,
  nextFix: TrackPoint,
): boolean {
  return getPredictionErrorM(tail, nextFix) < getPredictionErrorM(tail, suspect) / 2;
}

/** True if the boat's speed before or after `suspect` is enough to have reached it. */
export function isReachable(
  { previous, last }: TrackTail,
  suspect: TrackPoint,
  nextFix: TrackPoint | null,
): boolean {
  if (isJumpBetween(last, suspect)) return false;

  const speedsKn = [
    previous && getImpliedSpeedKn(previous, last),
    getReportedSpeedKn(last),
    nextFix && getImpliedSpeedKn(suspect, nextFix),
  ].filter((speedKn) => speedKn !== null);
  if (speedsKn.length === 0) return true;

  const rangeM = getTravelDistanceM(Math.max(...speedsKn) * MAX_SPEED_RATIO, suspect.t - last.t);
  return getDistanceM(last, suspect) <= rangeM + getToleranceM(last, suspect);
}

/** Twice the resolution, because a prediction adds its own error to that of the fix. */
export function getToleranceM(from: TrackPoint, to: TrackPoint): number {
  return 2 * getResolutionM(from, to);
}

/** The distance of `fix` from where constant course and speed would have put the boat. */
function getPredictionErrorM({ previous, last }: TrackTail, fix: TrackPoint): number {
  if (!previous) return getDistanceM(last, fix);

  const intervalRatio = (fix.t - last.t) / (last.t - previous.t);
  const prediction = {
    lat: last.lat + (last.lat - previous.lat) * intervalRatio,
    lon: last.lon + wrapLongitude(last.lon - previous.lon) * intervalRatio,
  };
  return getDistanceM(prediction, fix);
}
