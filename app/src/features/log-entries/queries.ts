import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { getTripEntries } from '@boat-logging/core/log-entries/trip-entries';
import { Q } from '@nozbe/watermelondb';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { getRecordingIds } from '../../store/chunks';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import type { Store } from '../../store/store';
import { activeRecording, type Recording } from '../track/active-recording';
import { parseDraft } from './drafts';

/** In time order. */
export function observeTripEntries(
  { store }: Account,
  tripId: string,
): Observable<Synced<LogEntry>[]> {
  return observeRecord(store, 'trip', tripId).pipe(
    distinctUntilChanged((previous, current) => isEqual(previous?.ranges, current?.ranges)),
    switchMap((trip) => {
      if (!trip) return of([]);
      const clause = Q.where('recording_id', Q.oneOf(getRecordingIds(trip)));
      return observeRecords(store, 'logEntry', clause, Q.sortBy('id')).pipe(
        map((entries) => getTripEntries(trip, entries)),
      );
    }),
  );
}

/** The entries of the running trip, in time order. */
export function observeActiveEntries({ store }: Account): Observable<Synced<LogEntry>[]> {
  return activeRecording.observeValue(store).pipe(
    distinctUntilChanged((previous, current) => previous?.tripId === current?.tripId),
    switchMap((recording) =>
      recording ? store.observeTables(['draft_entry'], () => getDrafts(store, recording)) : of([]),
    ),
  );
}

async function getDrafts(
  store: Store,
  { tripId, recordingId }: Pick<Recording, 'tripId' | 'recordingId'>,
): Promise<Synced<LogEntry>[]> {
  const rows = await store.getRowsBy('draft_entry', 'trip_id', [tripId]);
  return rows
    .map(parseDraft)
    .sort((first, second) => first.t - second.t)
    .map((draft) => ({ ...draft, recordingId, syncState: 'pending', syncError: null }));
}
