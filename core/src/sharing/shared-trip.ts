import { sumBy } from 'es-toolkit/math';
import { getDestination, getDistanceM, type Coordinates } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import { foldPoints, getFigures } from '../track/figures';
import { getTrackSegments } from '../track/segments';
import type { TrackPoint, TrackSegment } from '../track/types';
import type { Trip } from '../trips/trip';
import { getTripTitle } from '../trips/trip-labels';

const MAX_POINT_COUNT = 500;

// The hidden circle is off centre, because three cuts in a track are enough to locate its centre.
// Together these values put its edge 300 to 600 m from the end of the trip, in every direction.
const MIN_RADIUS_M = 400;
const MAX_RADIUS_M = 500;
const MAX_OFFSET_M = 100;

/** Numbers in [0, 1] that are fixed per trip and unknown to the viewer. */
export interface TrimSecret {
  radius: number;
  offset: number;
  bearing: number;
}

/** Everything about a finished trip's track that its link and its image may show. */
export interface SharedTrip {
  title: string;
  /** Consecutive segments do not join where points were omitted. */
  segments: TrackSegment[];
  distanceNm: number;
  /** If false, the points' times are artificial and the figures below must not be shown. */
  hasTimes: boolean;
  durationMs: number;
  avgSogKn: number;
  maxSogKn: number;
}

interface SharedTripSource {
  trip: Trip;
  /** The points in the trip's ranges, in time order. */
  points: readonly TrackPoint[];
  isWholeTrack: boolean;
  secret: TrimSecret;
  getPlaceName: (coordinates: Coordinates) => string | null;
}

/** The runs of two or more consecutive points outside the hidden circles of both ends. */
function getVisibleRuns(points: readonly TrackPoint[], secret: TrimSecret): TrackPoint[][] {
  const radiusM = MIN_RADIUS_M + secret.radius * (MAX_RADIUS_M - MIN_RADIUS_M);
  // The square root spreads the centre evenly over its disc.
  const offsetM = Math.sqrt(secret.offset) * MAX_OFFSET_M;
  const centres = [...points.slice(0, 1), ...points.slice(-1)].map((end) =>
    getDestination(end, secret.bearing * 360, offsetM),
  );

  const runs: TrackPoint[][] = [[]];
  for (const point of points) {
    if (centres.some((centre) => getDistanceM(centre, point) <= radiusM)) runs.push([]);
    else runs.at(-1)?.push(point);
  }
  return runs.filter((run) => run.length > 1);
}

function measureRuns(runs: TrackPoint[][]): Omit<SharedTrip, 'title' | 'segments' | 'hasTimes'> {
  const figures = runs.map((run) => getFigures(foldPoints(run)));
  const distanceNm = sumBy(figures, (run) => run.distanceNm);
  const movingMs = sumBy(figures, (run) => run.movingMs);
  return {
    distanceNm,
    durationMs: sumBy(runs, (run) => (run.at(-1)?.t ?? 0) - (run[0]?.t ?? 0)),
    avgSogKn: movingMs > 0 ? distanceNm / (movingMs / HOUR_MS) : 0,
    maxSogKn: Math.max(...figures.map((run) => run.maxSogKn)),
  };
}

/** Returns null if no part of the track is left to show. */
export function buildSharedTrip(source: SharedTripSource): SharedTrip | null {
  const { trip, points, isWholeTrack, secret, getPlaceName } = source;
  const hasTimes = trip.hasTimes ?? true;
  if (isWholeTrack && points.length > 0) {
    return {
      title: getTripTitle(trip),
      segments: getTrackSegments(points, MAX_POINT_COUNT),
      distanceNm: trip.distanceNm,
      hasTimes,
      durationMs: trip.endedAt - trip.startedAt,
      avgSogKn: trip.avgSogKn,
      maxSogKn: trip.maxSogKn,
    };
  }

  const runs = getVisibleRuns(points, secret);
  const firstPoint = runs[0]?.[0];
  const lastPoint = runs.at(-1)?.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const keptFraction = MAX_POINT_COUNT / sumBy(runs, (run) => run.length);
  return {
    // The trip's own place names were chosen by the hidden ends.
    title: getTripTitle({
      title: trip.title,
      startPlace: getPlaceName(firstPoint),
      endPlace: getPlaceName(lastPoint),
    }),
    segments: runs.flatMap((run) =>
      getTrackSegments(run, Math.max(2, Math.floor(run.length * keptFraction))),
    ),
    hasTimes,
    ...measureRuns(runs),
  };
}
