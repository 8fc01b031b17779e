import { pick } from 'es-toolkit/object';
import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { measureTrip } from '../track/activity';
import { encodeOutline } from '../track/outline';
import type { TrackPoint } from '../track/types';
import type { Trip } from './trip';

const MIN_TRIP_DISTANCE_NM = 0.1;
const MIN_TRIP_DURATION_MS = 2 * MINUTE_MS;

interface TripSource extends Pick<
  Trip,
  'id' | 'boatId' | 'userId' | 'timezone' | 'origin' | 'hasTimes'
> {
  recordingId: string;
  /** The recorder's finish effect. */
  finish: Pick<Trip, 'startedAt' | 'endedAt' | 'endReason'>;
  /** Every stored point of the recording in time order, including those kept with `finish`. */
  points: readonly TrackPoint[];
  getPlaceName: (coordinates: Coordinates) => string | null;
}

/**
 * Returns null if the trip has no point. Figures, places and outline come only from the points in
 * the trip's range, so any device that folds them again gets the same values.
 */
export function buildTrip(source: TripSource): Trip | null {
  const { id, boatId, userId, timezone, recordingId, getPlaceName } = source;
  const { startedAt, endedAt, endReason } = source.finish;
  const points = source.points.filter((point) => point.t >= startedAt && point.t <= endedAt);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  return {
    id,
    boatId,
    userId,
    startedAt,
    endedAt,
    timezone,
    endReason,
    startPlace: getPlaceName(firstPoint),
    endPlace: getPlaceName(lastPoint),
    ...measureTrip(points, source.finish),
    ranges: [{ recordingId, from: startedAt, to: endedAt }],
    outline: encodeOutline(points),
    ...pick(source, ['origin', 'hasTimes']),
    title: '',
    notes: '',
    engineMs: null,
  };
}

/** True if the app should offer to discard the trip. It is never discarded without asking. */
export function isTinyTrip(trip: Pick<Trip, 'distanceNm' | 'startedAt' | 'endedAt'>): boolean {
  const durationMs = trip.endedAt - trip.startedAt;
  return trip.distanceNm < MIN_TRIP_DISTANCE_NM || durationMs < MIN_TRIP_DURATION_MS;
}
