import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';

export function loadTrips(database: Database, ids: string[]): Promise<Trip[]> {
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
    )
    .where('id', 'in', ids)
    .execute();
}
