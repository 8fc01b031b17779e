import { sortBy } from 'es-toolkit/array';
import { getDistanceNm, type Coordinates } from '../geo/coordinates';
import type { Position } from '../positions/position';
import type { Vessel } from '../positions/vessel';
import { MINUTE_MS } from '../time/durations';

/** A vessel leaves Nearby when its latest fix is older than this. */
export const NEARBY_MAX_AGE_MS = 15 * MINUTE_MS;

export function isPositionStale({ updatedAt }: Position, now: number): boolean {
  return now - updatedAt > NEARBY_MAX_AGE_MS;
}

/** The nearest comes first, and those without a position come last. */
export function sortByDistance(vessels: Vessel[], centre: Coordinates): Vessel[] {
  const entries = vessels.map((vessel) => ({
    vessel,
    distanceNm: vessel.position ? getDistanceNm(centre, vessel.position) : Infinity,
  }));
  return sortBy(entries, ['distanceNm']).map(({ vessel }) => vessel);
}

/** Sorts by distance, and drops the vessels that went stale since the server sent them. */
export function getCurrentVessels(vessels: Vessel[], centre: Coordinates, now: number): Vessel[] {
  const isCurrent = ({ position }: Vessel) => position && !isPositionStale(position, now);
  return sortByDistance(vessels.filter(isCurrent), centre);
}
