import type { InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';

type SelectedTrip = InferResult<ReturnType<typeof selectTrips>>[number];

/** Selects the rows that `toTrip` takes. */
export function selectTrips(database: Database) {
  return database
    .selectFrom('trips')
    .selectAll()
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('tripRanges')
          .select(['recordingId', 'startsAt as from', 'endsAt as to'])
          .whereRef('tripId', '=', 'trips.id')
          .orderBy('index'),
      ).as('ranges'),
    );
}

export function toTrip({ origin, hasTimes, ...columns }: SelectedTrip): Trip {
  return { ...columns, ...(origin !== null && { origin }), ...(hasTimes !== null && { hasTimes }) };
}

export async function loadTrips(database: Database, ids: string[]): Promise<Trip[]> {
  return (await selectTrips(database).where('id', 'in', ids).execute()).map(toTrip);
}

/** The trips that have a range in the recording of one of `items`. */
export function selectRecordingTrips(database: Database, items: { recordingId: string }[]) {
  const tripIds = database
    .selectFrom('tripRanges')
    .select('tripId')
    .where('recordingId', '=', matchAnyId(items.map((item) => item.recordingId)));
  return selectTrips(database).where('id', 'in', tripIds);
}

export async function loadRecordingTrips(
  database: Database,
  items: { recordingId: string }[],
): Promise<Trip[]> {
  if (items.length === 0) return [];
  return (await selectRecordingTrips(database, items).execute()).map(toTrip);
}
