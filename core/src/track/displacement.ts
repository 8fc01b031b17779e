import { getDistanceM } from '../geo/coordinates';
import {
  getDisplacementErrorM,
  getResolutionM,
  getSpeedKn,
  getSpeedUpperBoundKn,
  MAX_SPEED_KN,
  STILL_SPEED_KN,
} from './kinematics';
import type { TrackPoint } from './types';

/** A displacement that is too short so far to be classified as movement or as stillness. */
export interface Displacement {
  origin: TrackPoint;
  followsStillness: boolean;
  /** True if a fix from `origin` on reported less than `STILL_SPEED_KN`. */
  hasStillReport: boolean;
}

export interface Movement {
  distanceM: number;
  movingMs: number;
}

export function createDisplacement(origin: TrackPoint, followsStillness: boolean): Displacement {
  return { origin, followsStillness, hasStillReport: isStillReport(origin) };
}

/** Extends a displacement to `point`. Once it is classified, the next one starts at `point`. */
export function extendDisplacement(
  displacement: Displacement,
  point: TrackPoint,
): { displacement: Displacement; movement: Movement | null } {
  const { origin, followsStillness } = displacement;
  const distanceM = getDistanceM(origin, point);
  const durationMs = point.t - origin.t;
  const speedKn = getSpeedKn(distanceM, durationMs);

  // Hysteresis: position error must not interrupt a drift just above the threshold.
  const comparedSpeedKn = followsStillness ? speedKn : getSpeedUpperBoundKn(origin, point);
  if (comparedSpeedKn < STILL_SPEED_KN) {
    return { displacement: createDisplacement(point, true), movement: null };
  }

  const hasStillReport = displacement.hasStillReport || isStillReport(point);
  if (!isMovement(origin, point, distanceM)) {
    return { displacement: { origin, followsStillness, hasStillReport }, movement: null };
  }

  // If the movement includes a stop, count only the time that it takes at the reported speed.
  const reportedKn = point.sogKn ?? 0;
  const movingSpeedKn =
    hasStillReport && reportedKn < MAX_SPEED_KN ? Math.max(speedKn, reportedKn) : speedKn;
  const movingMs = Math.round(durationMs * (speedKn / movingSpeedKn));
  return { displacement: createDisplacement(point, false), movement: { distanceM, movingMs } };
}

function isStillReport(point: TrackPoint): boolean {
  return point.sogKn !== null && point.sogKn < STILL_SPEED_KN;
}

function isMovement(origin: TrackPoint, point: TrackPoint, distanceM: number): boolean {
  const resolutionM = getResolutionM(origin, point);
  const isSpeedUnknown = origin.sogKn === 0 && point.sogKn === 0;
  if (isSpeedUnknown || !isStillReport(point)) return distanceM >= resolutionM;

  // Positions override a report of stillness only with a margin for their own error.
  const minDistanceM = distanceM - getDisplacementErrorM(origin, point);
  const minSpeedKn = getSpeedKn(minDistanceM, point.t - origin.t);
  return distanceM >= 2 * resolutionM && minSpeedKn >= STILL_SPEED_KN;
}
