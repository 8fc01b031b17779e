import { getDistanceM } from '../geo/coordinates';
import { DISPLACEMENT_ERROR_M, getReportedSpeedKn, getSpeedKn } from './kinematics';
import type { TrackPoint } from './types';

/** One misplaced fix lengthens two intervals, so three always include a correct one. */
const WINDOW_SIZE = 3;

interface SpeedSample {
  /** The reported speed, or else the speed implied by the interval that ends at the point. */
  speedKn: number;
  /** The highest speed that the interval's positions allow. */
  limitKn: number;
}

/** The speeds of the latest intervals, oldest first. */
export type SpeedWindow = SpeedSample[];

export function extendSpeedWindow(
  window: SpeedWindow,
  from: TrackPoint,
  to: TrackPoint,
): SpeedWindow {
  const distanceM = getDistanceM(from, to);
  const intervalMs = to.t - from.t;
  const sample = {
    speedKn: getReportedSpeedKn(to) ?? getSpeedKn(distanceM, intervalMs),
    limitKn: getSpeedKn(distanceM + DISPLACEMENT_ERROR_M, intervalMs),
  };
  return [...window, sample].slice(-WINDOW_SIZE);
}

/** The speed held throughout the window, or 0 until the window is full. */
export function getSustainedSpeedKn(window: SpeedWindow): number {
  return window.length < WINDOW_SIZE ? 0 : Math.min(...window.map((sample) => sample.speedKn));
}

/** The sustained speed if the positions allow it, or else 0. */
export function getSupportedSpeedKn(window: SpeedWindow): number {
  const speedKn = getSustainedSpeedKn(window);
  return window.every((sample) => speedKn <= sample.limitKn) ? speedKn : 0;
}
