import { getDistanceM } from '../geo/coordinates';
import {
  DISPLACEMENT_ERROR_M,
  getResolutionM,
  getSpeedKn,
  isCertainlyStill,
  STILL_SPEED_KN,
} from './kinematics';
import type { TrackPoint } from './types';

/** A displacement that is too short so far to be classified as movement or as stillness. */
export interface Displacement {
  origin: TrackPoint;
  /** The time since `origin` for which the receiver reported less than `STILL_SPEED_KN`. */
  reportedStillMs: number;
  followsStillness: boolean;
}

export interface Movement {
  distanceM: number;
  movingMs: number;
}

export function createDisplacement(origin: TrackPoint, followsStillness: boolean): Displacement {
  return { origin, reportedStillMs: 0, followsStillness };
}

/** Extends a displacement to `point`. Once it is classified, the next one starts at `point`. */
export function extendDisplacement(
  displacement: Displacement,
  point: TrackPoint,
  intervalMs: number,
): { displacement: Displacement; movement: Movement | null } {
  const { origin, followsStillness } = displacement;
  const distanceM = getDistanceM(origin, point);
  const durationMs = point.t - origin.t;

  // Hysteresis: position error must not interrupt a drift just above the threshold.
  const isStill = followsStillness
    ? getSpeedKn(distanceM, durationMs) < STILL_SPEED_KN
    : isCertainlyStill(distanceM, durationMs);
  if (isStill) return { displacement: createDisplacement(point, true), movement: null };

  const reportedStillMs = displacement.reportedStillMs + (isReportedStill(point) ? intervalMs : 0);
  if (!isMovement(origin, point, distanceM)) {
    return { displacement: { origin, reportedStillMs, followsStillness }, movement: null };
  }

  // A movement that ends on a report of stillness has disproved the reported speeds.
  const movingMs = isReportedStill(point) ? durationMs : durationMs - reportedStillMs;
  return { displacement: createDisplacement(point, false), movement: { distanceM, movingMs } };
}

function isReportedStill(point: TrackPoint): boolean {
  return point.sogKn !== null && point.sogKn < STILL_SPEED_KN;
}

function isMovement(origin: TrackPoint, point: TrackPoint, distanceM: number): boolean {
  const resolutionM = getResolutionM(origin, point);
  if (!isReportedStill(point)) return distanceM >= resolutionM;

  // Overruling the receiver takes more evidence. A 0 may mean unknown; other speeds are measured.
  const minSpeedKn = getSpeedKn(distanceM - DISPLACEMENT_ERROR_M, point.t - origin.t);
  return distanceM >= 2 * resolutionM && (point.sogKn === 0 || minSpeedKn >= STILL_SPEED_KN);
}
