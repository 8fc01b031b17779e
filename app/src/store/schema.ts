import type { EntityName } from '@boat-logging/core/sync/entities';
import type { MutationName } from '@boat-logging/core/sync/mutations';
import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { TableSchemaSpec } from '@nozbe/watermelondb/Schema';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { ENTITY_NAMES, getEntityDefinition } from './entity-definitions';

export type SyncState = 'synced' | 'pending' | 'failed' | 'rejected';

export interface EntityRow {
  id: string;
  scope_id: string;
  /** Differs from `scope_id` while a move awaits the server. */
  server_scope_id: string;
  /** JSON: the server's value with the record's outbox entries applied. */
  value: string;
  /** JSON: the server's value (`null` if it has none). SQL NULL when it equals `value`. */
  server_value: string | null;
  /** 1 while a deletion awaits the server. */
  is_deleted: 0 | 1;
  sync_state: SyncState;
  sync_error: string | null;
  /** The server epoch in which the record was last pulled. */
  epoch: string | null;
}

export interface OutboxRow {
  id: string;
  sequence: number;
  scope_id: string;
  entity_id: string;
  name: MutationName;
  /** JSON. */
  fields: string;
  /**
   * Only `queued` entries are pushed. An `applied` one remains until a pull returns its result, and
   * a `forbidden` addition to a trip until a pull shows what became of the trip.
   */
  status: 'queued' | 'applied' | 'forbidden' | 'failed' | 'rejected';
  failure_count: number;
  error: string | null;
}

/** An entry that the server has accepted, kept in case the server is restored from a backup. */
export interface JournalRow extends Omit<OutboxRow, 'status' | 'failure_count' | 'error'> {
  /** `deferred`: the server rejected the replay, which is repeated after its next change. */
  status: 'applied' | 'queued' | 'deferred';
  accepted_at: number;
  /** JSON. */
  receipt: string;
}

interface ChunkRow {
  id: string;
  recording_id: string;
  chunk_index: number;
  data: string;
}

/** A chunk of another user's trip, which the server clipped to `ranges` (JSON). */
interface ClippedChunkRow extends ChunkRow {
  trip_id: string;
  ranges: string;
}

/** Sums over the costs of the boat `id`. */
export interface LedgerTotalsRow {
  id: string;
  entry_count: number;
  spending_count: number;
  /** JSON. */
  balances: string;
}

/** A log entry of the running trip. */
export interface DraftEntryRow {
  id: string;
  trip_id: string;
  /** JSON. */
  value: string;
}

export interface PhotoUploadRow {
  /** The photo's id. */
  id: string;
  /** `unverified`: it was uploaded once, but the server may no longer have it. */
  status: 'queued' | 'unverified' | 'refused';
  error: string | null;
}

interface LocalValueRow {
  id: string;
  /** JSON. */
  value: string;
}

export interface Rows extends Record<EntityName, EntityRow> {
  /** Indexed columns are derived from `value` on writing. */
  logEntry: EntityRow & { recording_id?: string };
  outbox: OutboxRow;
  journal: JournalRow;
  chunk: ChunkRow;
  clipped_chunk: ClippedChunkRow;
  trip_recording: { id: string; trip_id: string; recording_id: string };
  ledger_totals: LedgerTotalsRow;
  draft_entry: DraftEntryRow;
  photo_upload: PhotoUploadRow;
  photo_deletion: { id: string };
  local_value: LocalValueRow;
}

export type TableName = keyof Rows;

function getEntityTableSpec(entity: EntityName): TableSchemaSpec {
  const indexedColumns = Object.entries(getEntityDefinition(entity).indexedColumns ?? {});
  // WatermelonDB declares only single-column indexes, with which a page would sort its whole scope.
  const scopeIndexStatements = indexedColumns.map(
    ([name]) => `create index "${entity}_scope_id_${name}" on "${entity}" ("scope_id", "${name}");`,
  );
  return {
    name: entity,
    columns: [
      { name: 'scope_id', type: 'string', isIndexed: true },
      { name: 'server_scope_id', type: 'string' },
      { name: 'value', type: 'string' },
      { name: 'server_value', type: 'string', isOptional: true },
      { name: 'is_deleted', type: 'number' },
      { name: 'sync_state', type: 'string' },
      { name: 'sync_error', type: 'string', isOptional: true },
      { name: 'epoch', type: 'string', isOptional: true },
      ...indexedColumns.map(([name, { type }]) => ({ name, type, isIndexed: true })),
    ],
    unsafeSql: (tableSql) => tableSql + scopeIndexStatements.join(''),
  };
}

/** WatermelonDB erases a database whose version has no path in `migrations` to this one. */
export const schema = appSchema({
  version: 1,
  tables: [
    ...ENTITY_NAMES.map((entity) => tableSchema(getEntityTableSpec(entity))),
    tableSchema({
      name: 'outbox',
      columns: [
        { name: 'sequence', type: 'number', isIndexed: true },
        { name: 'scope_id', type: 'string' },
        { name: 'entity_id', type: 'string', isIndexed: true },
        { name: 'name', type: 'string' },
        { name: 'status', type: 'string' },
        { name: 'failure_count', type: 'number' },
        { name: 'error', type: 'string', isOptional: true },
        // Last, so that a scan of the other columns skips SQLite's overflow pages.
        { name: 'fields', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'journal',
      columns: [
        { name: 'sequence', type: 'number' },
        { name: 'scope_id', type: 'string' },
        { name: 'entity_id', type: 'string' },
        { name: 'name', type: 'string' },
        { name: 'status', type: 'string', isIndexed: true },
        { name: 'accepted_at', type: 'number', isIndexed: true },
        { name: 'receipt', type: 'string' },
        { name: 'fields', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'chunk',
      columns: [
        { name: 'recording_id', type: 'string', isIndexed: true },
        { name: 'chunk_index', type: 'number' },
        { name: 'data', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'clipped_chunk',
      columns: [
        { name: 'trip_id', type: 'string', isIndexed: true },
        { name: 'ranges', type: 'string' },
        { name: 'recording_id', type: 'string' },
        { name: 'chunk_index', type: 'number' },
        { name: 'data', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'trip_recording',
      columns: [
        { name: 'trip_id', type: 'string', isIndexed: true },
        { name: 'recording_id', type: 'string', isIndexed: true },
      ],
    }),
    tableSchema({
      name: 'ledger_totals',
      columns: [
        { name: 'entry_count', type: 'number' },
        { name: 'spending_count', type: 'number' },
        { name: 'balances', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'draft_entry',
      columns: [
        { name: 'trip_id', type: 'string' },
        { name: 'value', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'photo_upload',
      columns: [
        { name: 'status', type: 'string' },
        { name: 'error', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({ name: 'photo_deletion', columns: [] }),
    tableSchema({ name: 'local_value', columns: [{ name: 'value', type: 'string' }] }),
  ],
});

export const migrations = schemaMigrations({ migrations: [] });
