import type { Boat } from '@boat-logging/core/boats/boat';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import { selectedBoatId } from './selected-boat';

/** Oldest first. */
export function observeBoats({ store }: Account): Observable<Synced<Boat>[]> {
  return observeRecords(store, 'boat').pipe(
    map((boats) => boats.sort((first, second) => first.createdAt - second.createdAt)),
  );
}

export function observeBoat({ store }: Account, id: string): Observable<Synced<Boat> | null> {
  return observeRecord(store, 'boat', id);
}

/** The boat last used on this phone, else the first. Null if there are no boats. */
export function observeSelectedBoat(account: Account): Observable<Synced<Boat> | null> {
  return combineLatest([observeBoats(account), selectedBoatId.observeValue(account.store)]).pipe(
    map(([boats, id]) => boats.find((boat) => boat.id === id) ?? boats[0] ?? null),
  );
}
