import type { Boat } from '@boat-logging/core/boats/boat';
import { Q } from '@nozbe/watermelondb';
import { combineLatest, map, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import { selectedBoatId } from './selected-boat';

/** Oldest first. */
export function observeBoats({ store }: AccountContext): Observable<Synced<Boat>[]> {
  return observeRecords(store, 'boat').pipe(
    map((boats) => boats.sort((first, second) => first.createdAt - second.createdAt)),
  );
}

export function observeBoat(
  { store }: AccountContext,
  id: string,
): Observable<Synced<Boat> | null> {
  return observeRecord(store, 'boat', id);
}

/** Counts every trip in the logbook, unlike the boat's totals, which count an outing once. */
export function observeBoatTripCount(
  { store }: AccountContext,
  boatId: string,
): Observable<number> {
  return store.observeTables(['trip'], () =>
    store.countRows('trip', Q.where('scope_id', boatId), Q.where('is_deleted', 0)),
  );
}

/** The boat last used on this phone, else the first. Null if there are no boats. */
export function observeSelectedBoat(account: AccountContext): Observable<Synced<Boat> | null> {
  return combineLatest([observeBoats(account), selectedBoatId.observeValue(account.store)]).pipe(
    map(([boats, id]) => boats.find((boat) => boat.id === id) ?? boats[0] ?? null),
  );
}
