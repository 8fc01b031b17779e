import type { Entities, EntityName } from '@boat-logging/core/sync/entities';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, map, type Observable } from 'rxjs';
import { parseValue } from './entity-row';
import type { EntityRow, SyncState } from './schema';
import type { Store } from './store';
import type { RowReader } from './transaction';

export type Synced<Value> = Value & { syncState: SyncState; syncError: string | null };

export async function getRecord<Name extends EntityName>(
  reader: RowReader,
  entity: Name,
  id: string,
): Promise<Entities[Name] | null> {
  const [row] = await reader.getRowsBy<EntityName>(entity, 'id', [id]);
  return row && !row.is_deleted ? (parseValue(row) as Entities[Name]) : null;
}

/** The trips that use, or have used, one of the recordings. */
export async function getRecordingTrips(
  reader: RowReader,
  recordingIds: string[],
): Promise<Trip[]> {
  const uses = await reader.getRowsBy('trip_recording', 'recording_id', recordingIds);
  const tripIds = uses.map((use) => use.trip_id);
  const rows = await reader.getRowsBy('trip', 'id', tripIds);
  return rows.filter((row) => !row.is_deleted).map(parseValue) as Trip[];
}

export function observeRecords<Name extends EntityName>(
  store: Store,
  entity: Name,
  ...clauses: Clause[]
): Observable<Synced<Entities[Name]>[]> {
  const toRecord = (row: EntityRow) => ({
    ...(parseValue(row) as Entities[Name]),
    syncState: row.sync_state,
    syncError: row.sync_error,
  });
  return store
    .observeTables([entity, 'boat'], () => getVisibleRows(store, entity, clauses))
    .pipe(
      distinctUntilChanged<EntityRow[]>(isEqual),
      map((rows) => rows.map(toRecord)),
    );
}

export function observeRecord<Name extends EntityName>(
  store: Store,
  entity: Name,
  id: string,
): Observable<Synced<Entities[Name]> | null> {
  return observeRecords(store, entity, Q.where('id', id)).pipe(map(([record]) => record ?? null));
}

/** A boat's pending deletion hides its whole scope, so a rejection has only one row to restore. */
async function getVisibleRows(store: Store, entity: EntityName, clauses: Clause[]) {
  const deletedBoats = await store.getRows('boat', Q.where('is_deleted', 1));
  return store.getRows(
    entity,
    Q.where('is_deleted', 0),
    Q.where('scope_id', Q.notIn(deletedBoats.map((boat) => boat.id))),
    ...clauses,
  );
}
