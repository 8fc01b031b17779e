import lookUpTimeZone from '@photostructure/tz-lookup';
import { chunk, sortBy } from 'es-toolkit/array';
import { isStorableText } from '../api/storable-text';
import type { Coordinates } from '../geo/coordinates';
import { parseLocalTime } from '../time/local-time';
import { accumulatePoints, type ActivityAccumulator } from '../track/activity';
import { CHUNK_MAX_POINTS, decodeChunk, encodeChunk } from '../track/chunk-codec';
import type { TrackPoint } from '../track/types';
import { buildTrip } from '../trips/build-trip';
import { TRIP_TITLE_MAX_LENGTH, UNTIMED_FIGURES, type Chunk, type Trip } from '../trips/trip';
import type { BatchListener } from './batches';

/** A counter or a timestamp, which says less than the title derived from the trip's places. */
const GENERATED_NAME = /^(active log|(current )?track|untitled)?[\d\s:.,#/+_TZ-]*$/i;
/** What the UTF-8 decoder puts for an invalid byte, such as an accented letter in ISO-8859-1. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Not yet saved. A trip without times starts at time 0 until `assignDate` is applied. */
export interface ImportedTrip {
  trip: Trip;
  chunks: Chunk[];
}

export interface TripContext extends Pick<Trip, 'userId' | 'boatId'> {
  generateUuid: () => string;
  getPlaceName: (coordinates: Coordinates) => string | null;
}

export interface FoundTrack {
  name: string;
  hasTimes: boolean;
  points: TrackPoint[];
}

/** Null if the boat does not move. */
export async function buildImportedTrip(
  { name, hasTimes, points }: FoundTrack,
  { userId, boatId, generateUuid, getPlaceName }: TripContext,
  onBatch: BatchListener,
): Promise<ImportedTrip | null> {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const recordingId = generateUuid();
  let accumulator: ActivityAccumulator | undefined;
  const chunks: Chunk[] = [];
  for (const batch of chunk(points, CHUNK_MAX_POINTS)) {
    chunks.push({ recordingId, index: chunks.length, data: encodeChunk(batch) });
    accumulator = accumulatePoints(batch, accumulator);
    await onBatch(batch.length);
  }

  const trip = buildTrip({
    id: generateUuid(),
    userId,
    boatId,
    recordingId,
    timezone: lookUpTimeZone(first.lat, first.lon),
    origin: 'imported',
    ...(!hasTimes && { hasTimes }),
    finish: { startedAt: first.t, endedAt: last.t, endReason: 'manual' },
    points,
    accumulator,
    getPlaceName,
  });
  if (!trip || trip.distanceNm === 0) return null;
  return { trip: { ...trip, ...(!hasTimes && UNTIMED_FIGURES), title: getTitle(name) }, chunks };
}

function getTitle(trackName: string): string {
  const name = trackName.replace(/\s+/g, ' ');
  const isReadable = isStorableText(name) && !name.includes(REPLACEMENT_CHARACTER);
  if (GENERATED_NAME.test(name) || !isReadable) return '';
  // The cut can leave half of a surrogate pair, which the server rejects.
  return name.slice(0, TRIP_TITLE_MAX_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/**
 * Moves a trip without times to the first interval from noon on `date` that overlaps none of
 * `otherTrips`, because reports count overlapping trips as one outing.
 */
export function assignDate(
  { trip, chunks }: ImportedTrip,
  date: string,
  otherTrips: readonly Trip[],
): ImportedTrip {
  const durationMs = trip.endedAt - trip.startedAt;
  let startedAt = parseLocalTime(date, '12:00', trip.timezone);
  for (const other of sortBy(otherTrips, ['startedAt'])) {
    if (other.startedAt < startedAt + durationMs) startedAt = Math.max(startedAt, other.endedAt);
  }
  const endedAt = startedAt + durationMs;
  const ranges = trip.ranges.map((range) => ({ ...range, from: startedAt, to: endedAt }));
  const shiftPoint = (point: TrackPoint) => ({ ...point, t: point.t - trip.startedAt + startedAt });
  return {
    trip: { ...trip, startedAt, endedAt, ranges },
    chunks: chunks.map(({ data, ...key }) => ({
      ...key,
      data: encodeChunk(decodeChunk(data).map(shiftPoint)),
    })),
  };
}
