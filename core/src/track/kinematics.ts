import { getDistanceM, METRES_PER_NM } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import type { TrackPoint } from './types';

/** A boat under this speed is still. */
export const STILL_SPEED_KN = 0.5;

/** A displacement that implies a higher speed is a position error. */
export const MAX_SPEED_KN = 80;

/** Two fixes with independent errors of 3 m differ by 4.2 m on each axis, and rarely by 10 m. */
export const DISPLACEMENT_ERROR_M = 10;

/** Five times a typical fix error. Errors inflate a sum of steps this long by about 2%. */
const MIN_RESOLUTION_M = 15;

export function getSpeedKn(distanceM: number, durationMs: number): number {
  return distanceM / METRES_PER_NM / (durationMs / HOUR_MS);
}

export function getTravelDistanceM(speedKn: number, durationMs: number): number {
  return speedKn * METRES_PER_NM * (durationMs / HOUR_MS);
}

export function getImpliedSpeedKn(from: TrackPoint, to: TrackPoint): number {
  return getSpeedKn(getDistanceM(from, to), to.t - from.t);
}

/** Null when not reported. Android reports an unknown speed as 0, so 0 gives null too. */
export function getReportedSpeedKn(point: TrackPoint): number | null {
  return point.sogKn === 0 ? null : point.sogKn;
}

/** The shortest displacement between two fixes that is movement and not position error. */
export function getResolutionM(from: TrackPoint, to: TrackPoint): number {
  return Math.max(MIN_RESOLUTION_M, from.accuracyM ?? 0, to.accuracyM ?? 0);
}

export function isJumpBetween(from: TrackPoint, to: TrackPoint): boolean {
  return getImpliedSpeedKn(from, to) > MAX_SPEED_KN;
}

/** True if a displacement implies stillness even when position error has shortened it. */
export function isCertainlyStill(distanceM: number, durationMs: number): boolean {
  return getSpeedKn(distanceM + DISPLACEMENT_ERROR_M, durationMs) < STILL_SPEED_KN;
}
