import type { Trip } from '@boat-logging/core/trips/trip';
import { canMergeTrips, type TripEdit } from '@boat-logging/core/trips/trip-edits';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { compact } from 'es-toolkit/array';
import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import type { Store } from '../../store/store';
import { findUndoableEdit } from './edit-history';

/** On each side of a trip. The nearest can be co-owners' recordings of the same outing. */
const SEARCHED_TRIP_COUNT = 20;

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

/** The nearest earlier and the nearest later trip, in that order, that the trip can be merged with. */
export function observeMergeCandidates(
  { store }: Account,
  tripId: string,
): Observable<Synced<Trip>[]> {
  return observeRecord(store, 'trip', tripId).pipe(
    switchMap((trip) => (trip ? observeNearestCandidates(store, trip) : of([]))),
  );
}

function observeNearestCandidates(store: Store, trip: Trip) {
  const { boatId, startedAt } = trip;
  const isCandidate = (other: Synced<Trip>) =>
    other.syncState !== 'rejected' && canMergeTrips(trip, other);
  const observeFirstCandidate = (...clauses: Clause[]) =>
    observeRecords(
      store,
      'trip',
      Q.where('scope_id', boatId),
      ...clauses,
      Q.take(SEARCHED_TRIP_COUNT),
    ).pipe(map((trips) => trips.find(isCandidate)));
  return combineLatest([
    observeFirstCandidate(Q.where('started_at', Q.lt(startedAt)), Q.sortBy('started_at', Q.desc)),
    observeFirstCandidate(Q.where('started_at', Q.gt(startedAt)), Q.sortBy('started_at', Q.asc)),
  ]).pipe(map((trips) => compact(trips)));
}
