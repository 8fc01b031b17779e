import { getDistanceM, wrapLongitude, type Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { isCertainlyStill } from './kinematics';

/** A boat's swing at anchor or on a mooring, plus position error. */
const DWELL_RADIUS_M = 40;

/** Longer than one swing, and shorter than the shortest Auto-Stop setting. */
const DWELL_MIN_DURATION_MS = 4 * MINUTE_MS;

/** A swing across the whole circle and back in 200 s peaks at 2.4 kn. */
export const DWELL_MAX_SPEED_KN = 2.5;

/** A period at low speed within one circle. Once confirmed, all of it is stillness. */
export interface Dwell {
  origin: Coordinates;
  /** The mean position, weighted by time. */
  centre: Coordinates;
  durationMs: number;
  isConfirmed: boolean;
}

export function createDwell({ lat, lon }: Coordinates): Dwell {
  return { origin: { lat, lon }, centre: { lat, lon }, durationMs: 0, isConfirmed: false };
}

export function isInsideDwell(dwell: Dwell, position: Coordinates): boolean {
  return getDistanceM(dwell.centre, position) <= DWELL_RADIUS_M;
}

/** Returns null when the dwell no longer fits its circle. */
export function extendDwell(dwell: Dwell, position: Coordinates, intervalMs: number): Dwell | null {
  const { origin, centre, isConfirmed } = dwell;
  if (!isInsideDwell(dwell, position)) return null;
  // An origin outside the circle was on the approach, which must keep its distance.
  if (!isConfirmed && !isInsideDwell(dwell, origin)) return null;

  const durationMs = dwell.durationMs + intervalMs;
  const weight = intervalMs / durationMs;
  return {
    origin,
    centre: {
      lat: centre.lat + (position.lat - centre.lat) * weight,
      lon: centre.lon + wrapLongitude(position.lon - centre.lon) * weight,
    },
    durationMs,
    // A slow straight drift also takes minutes to cross the circle, so net progress is checked.
    isConfirmed:
      isConfirmed ||
      (durationMs >= DWELL_MIN_DURATION_MS &&
        isCertainlyStill(getDistanceM(origin, position), durationMs)),
  };
}
