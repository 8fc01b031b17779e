import { getDistanceM } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';
import { DWELL_MAX_SPEED_KN } from './dwell';
import { foldPoints, getStillness, type FiguresState } from './figures';
import { isGapBetween } from './gaps';
import { getImpliedSpeedKn, getReportedSpeedKn, getResolutionM } from './kinematics';
import type { TrackPoint } from './types';

export const MOVING_SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const STILL_SAMPLE_INTERVAL_MS = 60 * SECOND_MS;
/** Without this allowance, a receiver that reports every 4.99 s would be sampled every 10 s. */
const TIMESTAMP_JITTER_MS = 500;

export interface SamplerState {
  /** The fold of every stored point. */
  figures: FiguresState | null;
  /** The last accepted fix, if it was not stored. */
  skippedFix: TrackPoint | null;
}

/** The fold as of the last accepted fix, stored or not. */
export function foldSkippedFix({ figures, skippedFix }: SamplerState): FiguresState | null {
  return skippedFix ? foldPoints([skippedFix], figures) : figures;
}

export function hasIntervalElapsed(elapsedMs: number, intervalMs: number): boolean {
  return elapsedMs >= intervalMs - TIMESTAMP_JITTER_MS;
}

/** The points to store for an accepted fix. The filter has already applied the moving rate. */
export function selectPoints({ figures, skippedFix }: SamplerState, fix: TrackPoint): TrackPoint[] {
  if (!figures || !getStillness(figures).isStill) return [fix];

  const { lastPoint } = figures;
  const speedKn = getReportedSpeedKn(fix) ?? getImpliedSpeedKn(skippedFix ?? lastPoint, fix);
  const isDeparture =
    speedKn > DWELL_MAX_SPEED_KN && getDistanceM(lastPoint, fix) >= getResolutionM(lastPoint, fix);
  // The skipped fix records when the departure or the gap began.
  if (isDeparture || isGapBetween(lastPoint, fix)) return skippedFix ? [skippedFix, fix] : [fix];

  return hasIntervalElapsed(fix.t - lastPoint.t, STILL_SAMPLE_INTERVAL_MS) ? [fix] : [];
}
