import { minBy, sortBy } from 'es-toolkit/array';
import type { LogEntry, WeatherObservation } from '../log-entries/log-entry';
import { WEATHER_INTERVAL_MS } from '../log-entries/weather-schedule';
import { decodeActivity } from '../track/activity';
import { isSparseTrack } from '../track/gaps';
import type { TrackPoint } from '../track/types';
import type { Trip } from '../trips/trip';
import { getFullHours } from './full-hours';
import {
  EMPTY_READING,
  estimateTrackReading,
  getTrackReading,
  type TrackReading,
} from './track-reading';

/** A value is null if it was not recorded. */
export interface LogRow extends TrackReading {
  kind: 'departure' | 'hour' | 'note' | 'arrival';
  t: number | null;
  /** Run since departure. */
  distanceNm: number | null;
  observation: WeatherObservation | null;
  remark: string;
}

interface LogSource {
  trip: Trip;
  /** In time order. */
  points: readonly TrackPoint[];
  entries: readonly LogEntry[];
}

/** The departure, then each full local hour and each note in time order, then the arrival. */
export function buildLogRows(source: LogSource): LogRow[] {
  const departure = buildDepartureRow(source);
  const arrival = buildArrivalRow(source);
  const noteRows = buildNoteRows(source);
  if (source.trip.hasTimes === false) {
    return [departure, ...noteRows, arrival].map(clearTimedValues);
  }
  const middleRows = sortBy([...buildHourRows(source), ...noteRows], ['t']);
  return [departure, ...middleRows, arrival].map((row) => clampSpeed(row, source.trip.maxSogKn));
}

function buildDepartureRow({ trip, points, entries }: LogSource): LogRow {
  return {
    kind: 'departure',
    t: trip.startedAt,
    ...getTrackReading(points, points[0]?.t ?? trip.startedAt),
    distanceNm: 0,
    observation: findObservation(entries, trip.startedAt),
    remark: trip.startPlace ? `Departed ${trip.startPlace}` : 'Departed',
  };
}

function buildArrivalRow({ trip, points, entries }: LogSource): LogRow {
  return {
    kind: 'arrival',
    t: trip.endedAt,
    ...getTrackReading(points, points.at(-1)?.t ?? trip.endedAt),
    distanceNm: trip.distanceNm,
    observation: findObservation(entries, trip.endedAt),
    remark: trip.endPlace ? `Arrived ${trip.endPlace}` : 'Arrived',
  };
}

function buildHourRows({ trip, points, entries }: LogSource): LogRow[] {
  // Every full local hour is a UTC quarter hour, so the activity has a checkpoint at it.
  const checkpointsByTime = new Map(
    decodeActivity(trip).map((checkpoint) => [checkpoint.t, checkpoint]),
  );
  const getReading = isSparseTrack(points) ? getSparseHourReading : getHourReading;
  return getFullHours(trip.startedAt, trip.endedAt, trip.timezone).map((t) => {
    const reading = getReading(points, t);
    return {
      kind: 'hour',
      t,
      ...reading,
      distanceNm: reading.position ? (checkpointsByTime.get(t)?.distanceNm ?? null) : null,
      observation: findObservation(entries, t),
    };
  });
}

function getHourReading(points: readonly TrackPoint[], t: number) {
  const reading = getTrackReading(points, t);
  return { ...reading, remark: reading.position ? '' : 'No position recorded' };
}

/** Nearly every hour of a sparse track is in a gap, so without estimates its log would be empty. */
function getSparseHourReading(points: readonly TrackPoint[], t: number) {
  const estimate = estimateTrackReading(points, t);
  return estimate.position
    ? { ...estimate, remark: 'Estimated between positions' }
    : getHourReading(points, t);
}

function buildNoteRows({ points, entries }: LogSource): LogRow[] {
  return entries.flatMap(({ t, content }): LogRow[] => {
    if (content.kind !== 'note') return [];
    const reading = { ...EMPTY_READING, position: getTrackReading(points, t).position };
    return [
      { kind: 'note', t, ...reading, distanceNm: null, observation: null, remark: content.text },
    ];
  });
}

/** `maxSogKn` is filtered for position error, so any excess over it is noise. */
function clampSpeed(row: LogRow, maxSogKn: number): LogRow {
  return row.speedKn === null ? row : { ...row, speedKn: Math.min(row.speedKn, maxSogKn) };
}

function clearTimedValues(row: LogRow): LogRow {
  return { ...row, t: null, courseDeg: null, speedKn: null, observation: null };
}

/** The observation nearest to `t`, if one was made within half an observation interval. */
function findObservation(entries: readonly LogEntry[], t: number): WeatherObservation | null {
  const getOffsetMs = (entry: { t: number }) => Math.abs(entry.t - t);
  const candidates = entries
    .filter((entry) => getOffsetMs(entry) <= WEATHER_INTERVAL_MS / 2)
    .flatMap((entry) =>
      entry.content.kind === 'weather' ? { t: entry.t, observation: entry.content } : [],
    );
  return minBy(candidates, getOffsetMs)?.observation ?? null;
}
