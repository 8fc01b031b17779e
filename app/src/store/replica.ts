import type { EntityName } from '@boat-logging/core/sync/entities';
import { mutations } from '@boat-logging/core/sync/mutations';
import { ENTITY_NAMES, getEntityDefinition } from './entity-definitions';
import {
  buildEntityRow,
  isCreation,
  isSuspended,
  parseServerRecord,
  parseValue,
  toQueuedEntry,
  type ServerRecord,
} from './entity-row';
import { queuePhotoDeletions } from './photo-queues';
import type { EntityRow, OutboxRow } from './schema';
import type { Transaction } from './transaction';

/** Replaces the server's values of records. Their outbox entries stay applied on top. */
export async function saveServerRecords(
  transaction: Transaction,
  entity: EntityName,
  records: ServerRecord[],
) {
  if (records.length === 0) return;
  const ids = records.map((record) => record.id);
  const rows = await transaction.getRowsBy(entity, 'id', ids);
  const recordsById = new Map(rows.map((row) => [row.id, parseServerRecord(row)]));
  for (const record of records) {
    // A record that has moved leaves a tombstone in its former scope.
    const isInScope = recordsById.get(record.id)?.scopeId === record.scopeId;
    if (record.value !== null || isInScope) recordsById.set(record.id, record);
  }
  await replaceRows(transaction, entity, rows, [...recordsById.values()]);
}

/** Rebuilds the records of `entries` after those entries were added, changed or deleted. */
export async function rebuildRecords(transaction: Transaction, entries: OutboxRow[]) {
  for (const entity of ENTITY_NAMES) {
    const recordsById = new Map<string, ServerRecord>();
    for (const { name, entity_id: id, scope_id: scopeId } of entries) {
      if (mutations[name].entity !== entity) continue;
      recordsById.set(id, { id, scopeId, value: null, epoch: null });
    }
    if (recordsById.size === 0) continue;
    const rows = await transaction.getRowsBy(entity, 'id', [...recordsById.keys()]);
    for (const row of rows) recordsById.set(row.id, parseServerRecord(row));
    await replaceRows(transaction, entity, rows, [...recordsById.values()]);
  }
}

/** The only writer of entity tables. `oldRows` are the current rows of `records`. */
async function replaceRows(
  transaction: Transaction,
  entity: EntityName,
  oldRows: EntityRow[],
  records: ServerRecord[],
) {
  const entriesById = await getEntriesByRecordId(transaction, entity, records);
  const newRows: EntityRow[] = [];
  for (const record of records) {
    const entries = entriesById.get(record.id) ?? [];
    // Rejected entries only preserve a record that the server does not have.
    const currentEntries = record.value ? resolveRejectedEntries(transaction, entries) : entries;

    const row = buildEntityRow(entity, record, currentEntries);
    if (row) newRows.push(row);
    // Queued edits of a removed record are still pushed, so that the user sees their rejection.
    else transaction.deleteRows('outbox', entries.filter(isSuspended));
  }
  transaction.deleteRows(entity, oldRows);
  transaction.putRows(entity, newRows);
  await runHooks(transaction, entity, { oldRows, newRows });
}

/** Deletes a rejected creation and queues the edits that waited for it. Returns what remains. */
function resolveRejectedEntries(transaction: Transaction, entries: OutboxRow[]): OutboxRow[] {
  return entries.flatMap((entry) => {
    if (entry.status !== 'rejected') return entry;
    if (isCreation(entry)) {
      transaction.deleteRows('outbox', [entry]);
      return [];
    }
    const queuedEntry = toQueuedEntry(entry);
    transaction.putRows('outbox', [queuedEntry]);
    return queuedEntry;
  });
}

async function getEntriesByRecordId(
  transaction: Transaction,
  entity: EntityName,
  records: ServerRecord[],
) {
  const entriesById = new Map<string, OutboxRow[]>(records.map((record) => [record.id, []]));
  const entries = await transaction.getRowsBy('outbox', 'entity_id', [...entriesById.keys()]);
  for (const entry of entries.sort((first, second) => first.sequence - second.sequence)) {
    if (mutations[entry.name].entity === entity) entriesById.get(entry.entity_id)?.push(entry);
  }
  return entriesById;
}

async function runHooks(
  transaction: Transaction,
  entity: EntityName,
  { oldRows, newRows }: { oldRows: EntityRow[]; newRows: EntityRow[] },
) {
  const { onVisibleChange, onRemove, getPhotoIds } = getEntityDefinition(entity);
  const getVisibleValues = (rows: EntityRow[]) =>
    rows.filter((row) => !row.is_deleted).map(parseValue);
  const newIds = new Set(newRows.map((row) => row.id));
  const removedValues = oldRows.filter((row) => !newIds.has(row.id)).map(parseValue);

  await onVisibleChange?.(transaction, getVisibleValues(oldRows), getVisibleValues(newRows));
  await onRemove?.(transaction, removedValues);
  if (getPhotoIds) queuePhotoDeletions(transaction, removedValues.flatMap(getPhotoIds));
}
