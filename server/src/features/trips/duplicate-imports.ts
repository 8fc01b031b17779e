import { isDuplicateTrip } from '@boat-logging/core/gpx/duplicates';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { RequestError } from '../../http/request-error';
import { selectTrips, toTrip } from './queries';

/** Throws a 409 if its boat already has the imported `trip`, which an offline phone cannot know. */
export async function requireNewImport(
  transaction: DatabaseTransaction,
  trip: Trip,
): Promise<void> {
  const boatTrips = selectTrips(transaction).where('boatId', '=', trip.boatId);
  const candidates =
    trip.hasTimes === false
      ? boatTrips.where('outline', '=', trip.outline)
      : boatTrips.where('endedAt', '>', trip.startedAt).where('startedAt', '<', trip.endedAt);
  const rows = await candidates.execute();
  if (!rows.some((row) => isDuplicateTrip(trip, toTrip(row)))) return;
  const message = 'Already in the logbook';
  throw new RequestError({ statusCode: 409, code: 'duplicate_trip', message });
}
