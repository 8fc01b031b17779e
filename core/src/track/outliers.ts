import { getDistanceM } from '../geo/coordinates';
import { isGapBetween, MAX_FIX_INTERVAL_MS } from './gaps';
import {
  getImpliedSpeedKn,
  getReportedSpeedKn,
  getResolutionM,
  getTravelDistanceM,
  interpolatePosition,
  isJumpBetween,
} from './kinematics';
import type { TrackPoint } from './types';

/** How far ordinary steering and position error take a boat from its predicted position. */
const PREDICTION_ERROR_M = 15;
/** Gusts and waves make an interval up to this much faster than both of its neighbours. */
const MAX_SPEED_RATIO = 1.25;
/** Two fixes give a velocity, and the third verifies it. */
const MIN_CONFIRMING_FIX_COUNT = 3;
/** Fixes that agree with each other for this long are accepted, which bounds the filter's state. */
const CONFIRMATION_TIMEOUT_MS = MAX_FIX_INTERVAL_MS;

/** The end of the plausible track. `previous` is null at the start and after a gap. */
export interface TrackTail {
  previous: TrackPoint | null;
  last: TrackPoint;
}

/** False for an outlier, and also for a sharp manoeuvre: only later fixes tell them apart. */
export function isNearPrediction(tail: TrackTail, fix: TrackPoint): boolean {
  return getPredictionErrorM(tail, fix) <= getToleranceM(tail.last, fix);
}

/** True once the first fixes after Start or a gap are known not to repeat a cached position. */
export function isConfirmedSequence(fixes: readonly TrackPoint[]): boolean {
  const first = fixes[0];
  const last = fixes.at(-1);
  if (!first || !last || fixes.length < MIN_CONFIRMING_FIX_COUNT) return false;

  const hasMoved = getDistanceM(first, last) > getToleranceM(first, last);
  return hasMoved || last.t - first.t >= CONFIRMATION_TIMEOUT_MS;
}

/**
 * Explains consecutive fixes that disagree with `tail`, given the fix after them, if any.
 * In a relocation the candidates are right and the track before them is wrong.
 */
export function classifyOutlierCandidates(
  tail: TrackTail,
  outlierCandidates: readonly TrackPoint[],
  nextFix: TrackPoint | null,
  unconfirmedCount: number,
): 'outliers' | 'manoeuvre' | 'relocation' | 'undecided' {
  const first = outlierCandidates[0];
  const last = outlierCandidates.at(-1);
  if (!first || !last) return 'undecided';

  if (nextFix && isJumpBetween(last, nextFix)) return 'outliers';
  if (nextFix && hasReturnedToPrediction(tail, last, nextFix)) return 'outliers';
  if (isReachable(tail, first, outlierCandidates[1] ?? nextFix)) return 'manoeuvre';
  if (!nextFix) return 'outliers';
  if (isGapBetween(last, nextFix) && !isJumpBetween(tail.last, nextFix)) return 'outliers';

  const agreeingCount = outlierCandidates.length + 1;
  if (agreeingCount < MIN_CONFIRMING_FIX_COUNT) return 'undecided';
  if (unconfirmedCount > 0 && agreeingCount > unconfirmedCount) return 'relocation';
  return nextFix.t - first.t >= CONFIRMATION_TIMEOUT_MS ? 'relocation' : 'undecided';
}

/** After a manoeuvre the prediction error keeps growing. After an outlier it collapses. */
function hasReturnedToPrediction(
  tail: TrackTail,
  candidate: TrackPoint,
  nextFix: TrackPoint,
): boolean {
  return getPredictionErrorM(tail, nextFix) < getPredictionErrorM(tail, candidate) / 2;
}

/** True if the boat's speed before or after `candidate` is enough to have reached it. */
function isReachable(
  { previous, last }: TrackTail,
  candidate: TrackPoint,
  nextFix: TrackPoint | null,
): boolean {
  if (isJumpBetween(last, candidate)) return false;

  const speedsKn = [
    previous && getImpliedSpeedKn(previous, last),
    getReportedSpeedKn(last),
    nextFix && getImpliedSpeedKn(candidate, nextFix),
  ].filter((speedKn) => speedKn !== null);
  if (speedsKn.length === 0) return true;

  return isWithinRange(last, candidate, Math.max(...speedsKn) * MAX_SPEED_RATIO);
}

export function isWithinRange(from: TrackPoint, to: TrackPoint, speedKn: number): boolean {
  const rangeM = getTravelDistanceM(speedKn, to.t - from.t);
  return getDistanceM(from, to) <= rangeM + getToleranceM(from, to);
}

function getToleranceM(from: TrackPoint, to: TrackPoint): number {
  return getResolutionM(from, to) + PREDICTION_ERROR_M;
}

/** The distance of `fix` from where constant course and speed would have put the boat. */
function getPredictionErrorM({ previous, last }: TrackTail, fix: TrackPoint): number {
  if (!previous) return getDistanceM(last, fix);

  const fraction = (fix.t - previous.t) / (last.t - previous.t);
  return getDistanceM(interpolatePosition(previous, last, fraction), fix);
}
