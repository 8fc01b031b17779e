import { pick } from 'es-toolkit/object';
import type { Coordinates } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { accumulatePoints, measureTrip, type ActivityAccumulator } from '../track/activity';
import { encodeOutline } from '../track/outline';
import type { TrackPoint } from '../track/types';
import { getRangePoints } from './ranges';
import type { RecordingRange, Trip, TripTrack } from './trip';

const MIN_TRIP_DISTANCE_NM = 0.1;
const MIN_TRIP_DURATION_MS = 2 * MINUTE_MS;

export interface TrackSource {
  /** In time order. Those outside the trip's ranges are ignored. */
  points: readonly TrackPoint[];
  /** The fold of exactly the points in the trip's ranges, if the caller has made it already. */
  accumulator?: ActivityAccumulator;
  getPlaceName: (coordinates: Coordinates) => string | null;
}

interface TripSource
  extends TrackSource, Pick<Trip, 'id' | 'boatId' | 'userId' | 'timezone' | 'origin' | 'hasTimes'> {
  recordingId: string;
  /** The recorder's finish effect. `points` must include those kept with it. */
  finish: Pick<Trip, 'startedAt' | 'endedAt' | 'endReason'>;
}

/**
 * Returns null if `ranges` have no point. Figures, places and outline come only from the points in
 * them, so any device that folds them again gets the same values.
 */
export function buildTripTrack(
  ranges: RecordingRange[],
  source: TrackSource,
): Omit<TripTrack, 'endReason'> | null {
  const points = getRangePoints(ranges, source.points);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const times = {
    startedAt: Math.min(...ranges.map((range) => range.from)),
    endedAt: Math.max(...ranges.map((range) => range.to)),
  };
  return {
    ...times,
    startPlace: source.getPlaceName(firstPoint),
    endPlace: source.getPlaceName(lastPoint),
    ...measureTrip(source.accumulator ?? accumulatePoints(points), times),
    ranges,
    outline: encodeOutline(points),
  };
}

/** Returns null if the trip has no point. */
export function buildTrip(source: TripSource): Trip | null {
  const { startedAt: from, endedAt: to, endReason } = source.finish;
  const track = buildTripTrack([{ recordingId: source.recordingId, from, to }], source);
  if (!track) return null;

  return {
    ...pick(source, ['id', 'boatId', 'userId', 'timezone', 'origin', 'hasTimes']),
    ...track,
    endReason,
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
