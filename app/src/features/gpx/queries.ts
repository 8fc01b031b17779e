import { selectNewTrips } from '@boat-logging/core/gpx/duplicates';
import type { ImportedTrip } from '@boat-logging/core/gpx/imported-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import { firstValueFrom } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecords } from '../../store/records';

/** The trips that one of `imports` could duplicate. An import without times can have any date. */
export async function getKnownTrips(
  { store }: Account,
  imports: readonly ImportedTrip[],
): Promise<Trip[]> {
  const trips = imports.map(({ trip }) => trip);
  if (trips.length === 0) return [];
  const clauses = trips.some((trip) => trip.hasTimes === false)
    ? []
    : [
        Q.where('ended_at', Q.gte(Math.min(...trips.map((trip) => trip.startedAt)))),
        Q.where('started_at', Q.lte(Math.max(...trips.map((trip) => trip.endedAt)))),
      ];
  return firstValueFrom(observeRecords(store, 'trip', ...clauses));
}

/** The `imports` that are not in the logbook yet. */
export async function getNewTrips(
  account: Account,
  imports: readonly ImportedTrip[],
): Promise<ImportedTrip[]> {
  return selectNewTrips(imports, await getKnownTrips(account, imports));
}
