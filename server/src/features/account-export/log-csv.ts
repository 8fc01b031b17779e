import { groupBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { formatCsv, type CsvColumn } from '@boat-logging/core/csv/csv';
import type { LogEntry, WeatherObservation } from '@boat-logging/core/log-entries/log-entry';
import { isEntryOfTrip } from '@boat-logging/core/log-entries/trip-entries';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { selectLogEntries } from '../log-entries/queries';
import { formatUtcTime, getPhotoPath, getTrackPath, type ArchiveFile } from './archive-format';

const toHours = (durationMs: number) => round(durationMs / HOUR_MS, 2);

const TRIP_COLUMNS: CsvColumn<Trip & { boatName: string | null }>[] = [
  { header: 'Title', getValue: getTripTitle },
  { header: 'Boat', getValue: (trip) => trip.boatName },
  { header: 'Start (UTC)', getValue: (trip) => formatUtcTime(trip.startedAt) },
  { header: 'Time zone', getValue: (trip) => trip.timezone },
  { header: 'From', getValue: (trip) => trip.startPlace },
  { header: 'To', getValue: (trip) => trip.endPlace },
  { header: 'Distance (nm)', getValue: (trip) => round(trip.distanceNm, 2) },
  createTimedColumn('End (UTC)', (trip) => formatUtcTime(trip.endedAt)),
  createTimedColumn('Moving (h)', (trip) => toHours(trip.movingMs)),
  createTimedColumn('Average speed (kn)', (trip) => round(trip.avgSogKn, 1)),
  createTimedColumn('Top speed (kn)', (trip) => round(trip.maxSogKn, 1)),
  { header: 'Engine (h)', getValue: (trip) => trip.engineMs && toHours(trip.engineMs) },
  { header: 'Notes', getValue: (trip) => trip.notes },
  { header: 'Track', getValue: getTrackPath },
];

const ENTRY_COLUMNS: CsvColumn<{ t: number; trip: Trip | undefined }>[] = [
  { header: 'Time (UTC)', getValue: ({ t }) => formatUtcTime(t) },
  { header: 'Track', getValue: ({ trip }) => (trip ? getTrackPath(trip) : null) },
];

const WEATHER_COLUMNS: CsvColumn<WeatherObservation>[] = [
  { header: 'Summary', getValue: ({ weather }) => weather?.summary ?? null },
  { header: 'Temperature (°C)', getValue: ({ weather }) => weather?.tempC ?? null },
  { header: 'Wind (kn)', getValue: ({ weather }) => weather?.windKn ?? null },
  { header: 'Wind from (°)', getValue: ({ weather }) => weather?.windDirDeg ?? null },
  { header: 'Gusts (kn)', getValue: ({ weather }) => weather?.gustKn ?? null },
  { header: 'Pressure (hPa)', getValue: ({ weather }) => weather?.pressureHpa ?? null },
  { header: 'Waves (m)', getValue: ({ weather }) => weather?.waveHeightM ?? null },
  { header: 'Source', getValue: ({ weather }) => weather?.source ?? null },
  { header: 'Barometer (hPa)', getValue: ({ barometerHpa }) => barometerHpa },
];

/** A column that is empty for a trip imported without times. */
function createTimedColumn(header: string, getValue: CsvColumn<Trip>['getValue']): CsvColumn<Trip> {
  return { header, getValue: (trip) => (trip.hasTimes === false ? null : getValue(trip)) };
}

function toEntryRows(entries: LogEntry[], trips: Trip[]) {
  const ranges = trips.flatMap((trip) => trip.ranges.map((range) => ({ ...range, trip })));
  const rangesByRecordingId = groupBy(ranges, (range) => range.recordingId);
  return entries.map((entry) => {
    const range = rangesByRecordingId[entry.recordingId]?.find(({ trip }) =>
      isEntryOfTrip(trip, entry),
    );
    return { ...entry.content, t: entry.t, trip: range?.trip };
  });
}

export async function* generateLogFiles(
  database: Database,
  userId: string,
  trips: Trip[],
): AsyncGenerator<ArchiveFile> {
  const boats = await database
    .selectFrom('boats')
    .select(['id', 'name'])
    .where('id', '=', matchAnyId(trips.map((trip) => trip.boatId)))
    .execute();
  const boatNames = new Map(boats.map(({ id, name }) => [id, name]));
  const tripRows = trips.map((trip) => ({ ...trip, boatName: boatNames.get(trip.boatId) ?? null }));
  yield { name: 'trips.csv', input: formatCsv(TRIP_COLUMNS, tripRows) };

  const entries = await selectLogEntries(database).where('userId', '=', userId).execute();
  const rows = toEntryRows(entries, trips);
  const notes = rows.filter((row) => row.kind === 'note');
  const photos = rows.filter((row) => row.kind === 'photo');
  const observations = rows.filter((row) => row.kind === 'weather');
  const noteColumn: CsvColumn<(typeof notes)[number]> = {
    header: 'Note',
    getValue: ({ text }) => text,
  };
  const photoColumn: CsvColumn<(typeof photos)[number]> = {
    header: 'Photo',
    getValue: ({ photo }) => getPhotoPath(photo.id),
  };
  yield { name: 'notes.csv', input: formatCsv([...ENTRY_COLUMNS, noteColumn], notes) };
  yield { name: 'photos.csv', input: formatCsv([...ENTRY_COLUMNS, photoColumn], photos) };
  yield {
    name: 'weather.csv',
    input: formatCsv([...ENTRY_COLUMNS, ...WEATHER_COLUMNS], observations),
  };
}
