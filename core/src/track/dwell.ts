import { getDistanceM, type Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { getSpeedUpperBoundKn, interpolatePosition, STILL_SPEED_KN } from './kinematics';
import type { TrackPoint } from './types';

/** A boat's swing at anchor or on a mooring, plus the error of a fix of typical accuracy. */
const DWELL_RADIUS_M = 40;
const TYPICAL_ACCURACY_M = 5;

/** The reported accuracy is the radius that holds 68% of fixes. This multiple holds 99%. */
const ERROR_PER_ACCURACY = 2;

/** Longer than one swing, and shorter than the shortest Auto-Stop setting. */
const DWELL_MIN_DURATION_MS = 4 * MINUTE_MS;

/** A swing across the whole circle and back in 200 s peaks at 2.4 kn. */
export const DWELL_MAX_SPEED_KN = 2.5;

/** A period at low speed within one circle. Once confirmed, all of it is stillness. */
export interface Dwell {
  origin: TrackPoint;
  /** The mean position, weighted by time. */
  centre: Coordinates;
  durationMs: number;
  isConfirmed: boolean;
}

export function createDwell(origin: TrackPoint): Dwell {
  return {
    origin,
    centre: { lat: origin.lat, lon: origin.lon },
    durationMs: 0,
    isConfirmed: false,
  };
}

export function isInsideDwell(dwell: Dwell, point: TrackPoint): boolean {
  const excessAccuracyM = Math.max(0, (point.accuracyM ?? 0) - TYPICAL_ACCURACY_M);
  return getDistanceM(dwell.centre, point) <= DWELL_RADIUS_M + excessAccuracyM * ERROR_PER_ACCURACY;
}

/** Adds the interval between two points. Returns null if the dwell no longer fits its circle. */
export function extendDwell(dwell: Dwell, from: TrackPoint, to: TrackPoint): Dwell | null {
  const intervalMs = to.t - from.t;
  const durationMs = dwell.durationMs + intervalMs;
  const midpoint = interpolatePosition(from, to, 0.5);
  const centre = interpolatePosition(dwell.centre, midpoint, intervalMs / durationMs);
  const extended = { ...dwell, centre, durationMs };

  if (!isInsideDwell(extended, to)) return null;
  if (dwell.isConfirmed) return extended;
  // An origin outside the circle was on the approach, which must keep its distance.
  if (!isInsideDwell(extended, dwell.origin)) return null;

  // A slow straight drift also takes minutes to cross the circle, so net progress is checked.
  const isConfirmed =
    durationMs >= DWELL_MIN_DURATION_MS &&
    getSpeedUpperBoundKn(dwell.origin, to, durationMs) < STILL_SPEED_KN;
  return { ...extended, isConfirmed };
}
