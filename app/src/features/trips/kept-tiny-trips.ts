import { map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { defineLocalValue } from '../../store/local-value';

const keptTripIds = defineLocalValue<string[]>('keptTinyTripIds', []);

export function observeIsTripKept({ store }: Account, tripId: string): Observable<boolean> {
  return keptTripIds.observeValue(store).pipe(map((ids) => ids.includes(tripId)));
}

/** Records that the user declined to discard the trip, so that this phone does not offer again. */
export function keepTinyTrip({ store }: Account, tripId: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    keptTripIds.setValue(transaction, [...(await keptTripIds.getValue(transaction)), tripId]);
  });
}
