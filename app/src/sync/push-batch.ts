import { PUSH_MAX_BYTES, PUSH_MAX_ENTRIES, type OutboxEntry } from '@boat-logging/core/sync/routes';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import type { AccountContext } from '../runtime/account-context';
import { getRecordingIds } from '../store/chunks';
import { hasPrecondition, isDeletion, parseFields, parseValue } from '../store/entity-row';
import {
  deleteEntries,
  finalizeDeletions,
  putEntries,
  queueMutations,
  type UuidSource,
} from '../store/outbox';
import type { JournalRow, OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { getUnusedRecordingIds } from '../store/trip-recordings';
import { findBlockingEntry, getDependencyIds } from './dependencies';
import { saveRejectedParts } from './rejected-parts';
import { getUrgentEntries } from './urgent-entries';

/** A code unit takes at most 3 bytes in UTF-8. A 24 h trip fits in two batches. */
export const MAX_BATCH_LENGTH = PUSH_MAX_BYTES / 8;
/** The JSON around an entry's fields: three UUIDs, a name and the keys. */
const ENTRY_OVERHEAD_LENGTH = 200;
const READ_PAGE_SIZE = 25;

export function toOutboxEntry(row: OutboxRow | JournalRow): OutboxEntry {
  const { id, scope_id: scopeId, entity_id: entityId, name } = row;
  return { id, scopeId, entityId, name, fields: parseFields(row) };
}

/** The approximate length of `entries` as JSON, in UTF-16 code units. */
export function getBatchLength(entries: { fields: string }[]): number {
  return entries.reduce((sum, entry) => sum + entry.fields.length + ENTRY_OVERHEAD_LENGTH, 0);
}

/**
 * The next entries to push: as many as fit in `maxLength`, and at least one unless none is left.
 * Urgent entries come first, in a batch of their own.
 */
export async function getNextBatch(
  context: AccountContext,
  maxLength: number,
): Promise<OutboxRow[]> {
  const { store } = context;
  for (;;) {
    const batch = await store.runTransaction(async (transaction) => {
      const urgentEntries = await getUrgentEntries(store);
      const candidates =
        urgentEntries.length > 0 ? urgentEntries : await getQueuedEntries(store, maxLength);
      const entries = limitBatch(candidates, maxLength);
      const hasBlockedEntries = await suspendBlockedEntries(context, transaction, entries);
      return hasBlockedEntries ? null : entries;
    });
    if (batch) return batch;
  }
}

export function limitBatch<Entry extends { fields: string }>(
  entries: Entry[],
  maxLength: number,
): Entry[] {
  const batch: Entry[] = [];
  let length = 0;
  for (const entry of entries.slice(0, PUSH_MAX_ENTRIES)) {
    length += getBatchLength([entry]);
    if (length > maxLength && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

/** Reads the start of the queue, until there is enough to fill a batch. */
async function getQueuedEntries(store: Store, maxLength: number): Promise<OutboxRow[]> {
  const entries: OutboxRow[] = [];
  for (;;) {
    const page = await store.getRows(
      'outbox',
      Q.where('status', 'queued'),
      Q.sortBy('sequence'),
      Q.skip(entries.length),
      Q.take(READ_PAGE_SIZE),
    );
    entries.push(...page);
    const isFull = entries.length >= PUSH_MAX_ENTRIES || getBatchLength(entries) >= maxLength;
    if (isFull || page.length < READ_PAGE_SIZE) return entries;
  }
}

/** Removes from the queue those of `entries` that a suspended entry blocks. True if there were any. */
async function suspendBlockedEntries(
  { store, services }: AccountContext,
  transaction: Transaction,
  entries: OutboxRow[],
) {
  const suspendedEntries = await store.getRows(
    'outbox',
    Q.or(
      Q.where('entity_id', Q.oneOf([...new Set(entries.flatMap(getDependencyIds))])),
      // A log entry names only its recording, not the trip that owns it.
      Q.where('name', 'trip.create'),
    ),
    Q.where('status', Q.oneOf(['failed', 'rejected'])),
  );
  const blockedEntries: OutboxRow[] = [];
  for (const entry of entries) {
    const blocking = findBlockingEntry(entry, [...suspendedEntries, ...blockedEntries]);
    if (blocking) blockedEntries.push({ ...entry, status: blocking.status, error: blocking.error });
  }
  await putEntries(transaction, blockedEntries);
  // A rejected trip is kept as it was recorded, so its trims, splits and merges are reverted.
  const revertedEntries = blockedEntries.filter(
    (entry) => entry.status === 'rejected' && hasPrecondition(entry),
  );
  await saveRejectedParts(transaction, revertedEntries);
  await deleteEntries(transaction, revertedEntries);
  const deletions = blockedEntries.filter((entry) => isDeletion(entry) && !hasPrecondition(entry));
  await finalizeBlockedDeletions(transaction, services, deletions);
  return blockedEntries.length > 0;
}

/**
 * A deletion is blocked only if its record never reached the server, so it needs no push.
 * A trip's chunks may have, because they precede it.
 */
async function finalizeBlockedDeletions(
  transaction: Transaction,
  uuids: UuidSource,
  deletions: OutboxRow[],
) {
  const ids = deletions.map((entry) => entry.entity_id);
  const trips = (await transaction.getRowsBy('trip', 'id', ids)).map(
    (row) => parseValue(row) as Trip,
  );
  await finalizeDeletions(transaction, deletions);
  for (const trip of trips) {
    const recordingIds = await getUnusedRecordingIds(transaction, getRecordingIds(trip));
    await queueMutations(
      transaction,
      uuids,
      recordingIds.map((entityId) => ({
        name: 'recording.delete',
        scopeId: trip.userId,
        entityId,
        fields: {},
      })),
    );
  }
}
