import type { Trip } from '@boat-logging/core/trips/trip';
import { canMergeTrips, type TripEdit } from '@boat-logging/core/trips/trip-edits';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import type { Store } from '../../store/store';
import { findUndoableEdit } from './edit-history';

/** The kind of edit that `undoLastEdit` would undo. */
export function observeLastEdit(
  { store }: Account,
  tripId: string,
): Observable<TripEdit['kind'] | null> {
  // The history changes only together with a trip.
  return store
    .observeTables(['trip', 'boat'], () => findUndoableEdit(store, tripId))
    .pipe(
      map((undoable) => undoable?.edit.kind ?? null),
      distinctUntilChanged(),
    );
}

/** Of the boat's previous and next trips, in that order, those that the trip can be merged with. */
export function observeMergeCandidates(
  { store }: Account,
  tripId: string,
): Observable<Synced<Trip>[]> {
  return observeRecord(store, 'trip', tripId).pipe(
    switchMap((trip) => {
      if (!trip) return of([]);
      const isCandidate = (other: Synced<Trip>) =>
        other.syncState !== 'rejected' && canMergeTrips(trip, other);
      return observeAdjacentTrips(store, trip).pipe(map((trips) => trips.filter(isCandidate)));
    }),
  );
}

function observeAdjacentTrips(store: Store, { boatId, startedAt }: Trip) {
  const observeFirstTrip = (...clauses: Clause[]) =>
    observeRecords(store, 'trip', Q.where('scope_id', boatId), ...clauses, Q.take(1));
  return combineLatest([
    observeFirstTrip(Q.where('started_at', Q.lt(startedAt)), Q.sortBy('started_at', Q.desc)),
    observeFirstTrip(Q.where('started_at', Q.gt(startedAt)), Q.sortBy('started_at', Q.asc)),
  ]).pipe(map((trips) => trips.flat()));
}
