import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';

/** Selects the columns of a `Trip`. */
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

export function loadTrips(database: Database, ids: string[]): Promise<Trip[]> {
  return selectTrips(database).where('id', 'in', ids).execute();
}
