import type { EntityName } from '@boat-logging/core/sync/entities';
import { mutations } from '@boat-logging/core/sync/mutations';
import type { ExpectedTrips } from '@boat-logging/core/trips/trip';
import { omit } from 'es-toolkit/object';
import { getEntityDefinition } from './entity-definitions';
import type { EntityRow, OutboxRow, SyncState } from './schema';

/** A record as the server last reported it. Null `value` means that the server does not have it. */
export interface ServerRecord {
  id: string;
  scopeId: string;
  value: object | null;
  epoch: string | null;
}

export function parseValue(row: EntityRow) {
  return JSON.parse(row.value) as Record<string, unknown>;
}

export function parseServerRecord(row: EntityRow): ServerRecord {
  const value = JSON.parse(row.server_value ?? row.value) as object | null;
  return { id: row.id, scopeId: row.server_scope_id, value, epoch: row.epoch };
}

export function parseFields(entry: Pick<OutboxRow, 'fields'>) {
  return JSON.parse(entry.fields) as Record<string, unknown>;
}

/** The trips named by the precondition of `entry`. */
export function getExpectedTripIds(entry: OutboxRow): string[] {
  if (mutations[entry.name].entity !== 'trip') return [];
  const { expectedTrips = [] } = parseFields(entry) as { expectedTrips?: ExpectedTrips };
  return expectedTrips.map((trip) => trip.id);
}

export function hasPrecondition(entry: OutboxRow): boolean {
  return getExpectedTripIds(entry).length > 0;
}

function getRecordFields(entry: OutboxRow) {
  return omit(parseFields(entry), ['expectedTrips']);
}

function getOperation(entry: OutboxRow) {
  return mutations[entry.name].operation;
}

export function isDeletion(entry: OutboxRow): boolean {
  return getOperation(entry) === 'delete';
}

export function isCreation(entry: OutboxRow): boolean {
  return getOperation(entry) === 'create';
}

/** Whether `entry` recreates a record that the server had accepted. Only those are prepended. */
export function isResent(entry: OutboxRow): boolean {
  return entry.sequence < 0;
}

/** A suspended entry still changes the visible value, but is not pushed. */
export function isSuspended(entry: OutboxRow): boolean {
  return entry.status === 'failed' || entry.status === 'rejected';
}

export function toQueuedEntry(entry: OutboxRow): OutboxRow {
  return { ...entry, status: 'queued', error: null };
}

/** Applies a record's outbox `entries` to the server's value. Null if neither has the record. */
export function buildEntityRow(
  entity: EntityName,
  server: ServerRecord,
  entries: OutboxRow[],
): EntityRow | null {
  const value = entries.reduce(applyEntry, server.value);
  if (value === null) return null;

  // A record that the server lacks can be queued again for another scope.
  const creation = server.value ? undefined : entries.find(isCreation);
  const serverScopeId = creation?.scope_id ?? server.scopeId;
  return {
    id: server.id,
    scope_id: getEntityDefinition(entity).getScopeId?.(value) ?? serverScopeId,
    server_scope_id: serverScopeId,
    value: JSON.stringify(value),
    server_value: value === server.value ? null : JSON.stringify(server.value),
    is_deleted: entries.some(isDeletion) ? 1 : 0,
    sync_state: getSyncState(entries),
    sync_error: entries.find(isSuspended)?.error ?? null,
    epoch: server.epoch,
    ...getIndexedColumns(entity, value),
  };
}

function applyEntry(value: object | null, entry: OutboxRow): object | null {
  switch (getOperation(entry)) {
    case 'create':
      // The record already exists if the response to its push was lost.
      return value ?? { id: entry.entity_id, ...getRecordFields(entry) };
    case 'update':
      return value && { ...value, ...getRecordFields(entry) };
    case 'delete':
      // The row keeps its value, hidden, until the deletion is final.
      return value;
  }
}

function getSyncState(entries: OutboxRow[]): SyncState {
  const statuses = new Set(entries.map((entry) => entry.status));
  if (statuses.has('rejected')) return 'rejected';
  if (statuses.has('failed')) return 'failed';
  return statuses.has('queued') || statuses.has('forbidden') ? 'pending' : 'synced';
}

function getIndexedColumns(entity: EntityName, value: object) {
  const { indexedColumns = {} } = getEntityDefinition(entity);
  return Object.fromEntries(
    Object.entries(indexedColumns).map(([name, column]) => [name, column.getValue(value)]),
  );
}
