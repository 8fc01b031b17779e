import { omit } from 'es-toolkit/object';
import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { isEntryOfTrip } from '@boat-logging/core/log-entries/trip-entries';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';
import { loadRecordingTrips } from '../trips/queries';

/** Selects the columns of a `LogEntry`, in time order. */
export function selectLogEntries(database: Database) {
  return database
    .selectFrom('logEntries')
    .select(['id', 'userId', 'recordingId', 't', 'content'])
    .orderBy('t');
}

/** True if one of `trips` is on the entry's boat and contains its time. */
export function isCoveredByTrip(entry: LogEntry & { boatId: string }, trips: Trip[]): boolean {
  return trips.some((trip) => trip.boatId === entry.boatId && isEntryOfTrip(trip, entry));
}

/** An entry outside every trip, such as one from the drive home, is for its author only. */
export async function loadLogEntries(
  database: Database,
  ids: string[],
  viewerId: string,
): Promise<LogEntry[]> {
  const entries = await selectLogEntries(database)
    .select('boatId')
    .where('id', 'in', ids)
    .execute();
  const foreignEntries = entries.filter((entry) => entry.userId !== viewerId);
  const trips = await loadRecordingTrips(database, foreignEntries);
  return entries
    .filter((entry) => entry.userId === viewerId || isCoveredByTrip(entry, trips))
    .map((entry) => omit(entry, ['boatId']));
}
