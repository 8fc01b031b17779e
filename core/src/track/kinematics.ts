import { getDistanceM, METRES_PER_NM, wrapLongitude, type Coordinates } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import type { TrackPoint } from './types';

/** A boat under this speed is still. */
export const STILL_SPEED_KN = 0.5;

/** A displacement that implies a higher speed is a position error. */
export const MAX_SPEED_KN = 80;

/** Two fixes with independent errors of 3 m differ by 4.2 m on each axis, and rarely by 10 m. */
const MIN_DISPLACEMENT_ERROR_M = 10;

/** Position error inflates a sum of displacements this many errors long by about 2%. */
const RESOLUTION_PER_ERROR = 1.5;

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

/** How much position error can lengthen or shorten the displacement between two fixes. */
export function getDisplacementErrorM(from: TrackPoint, to: TrackPoint): number {
  return Math.max(MIN_DISPLACEMENT_ERROR_M, Math.hypot(from.accuracyM ?? 0, to.accuracyM ?? 0));
}

/** The shortest displacement that counts as movement: 15 m, or more if the fixes are poor. */
export function getResolutionM(from: TrackPoint, to: TrackPoint): number {
  return RESOLUTION_PER_ERROR * getDisplacementErrorM(from, to);
}

/** The highest speed over `durationMs` that two fixes allow, given their position error. */
export function getSpeedUpperBoundKn(
  from: TrackPoint,
  to: TrackPoint,
  durationMs = to.t - from.t,
): number {
  return getSpeedKn(getDistanceM(from, to) + getDisplacementErrorM(from, to), durationMs);
}

export function isJumpBetween(from: TrackPoint, to: TrackPoint): boolean {
  return getImpliedSpeedKn(from, to) > MAX_SPEED_KN;
}

/** Linear in degrees, which suits short distances. A `fraction` above 1 extrapolates. */
export function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
