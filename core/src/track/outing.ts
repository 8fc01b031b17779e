import { getDistanceM, METRES_PER_NM, type Coordinates } from '../geo/coordinates';

const START_RADIUS_M = 0.25 * METRES_PER_NM;

/** Everything since the skipper tapped Start: a trip and the legs that follow it. */
export interface Outing {
  startedAt: number;
  /** Null until a recording with a point has finished. */
  startPosition: Coordinates | null;
  status: 'atStart' | 'out' | 'returned';
}

export function createOuting(startedAt: number): Outing {
  return { startedAt, startPosition: null, status: 'atStart' };
}

/** Adds the points of a finished trip or leg. */
export function extendOuting(outing: Outing, points: readonly Coordinates[]): Outing {
  let { startPosition, status } = outing;
  for (const point of points) {
    startPosition ??= { lat: point.lat, lon: point.lon };
    if (getDistanceM(startPosition, point) > START_RADIUS_M) status = 'out';
    else if (status === 'out') status = 'returned';
  }
  return { ...outing, startPosition, status };
}
