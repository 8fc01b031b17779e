import { PUSH_MAX_ENTRIES } from '@boat-logging/core/sync/routes';
import { Q } from '@nozbe/watermelondb';
import { isDeletion } from '../store/entity-row';
import { finalizeDeletions, putEntries } from '../store/outbox';
import type { OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { findBlockingEntry, getDependencyIds } from './dependencies';

/** The JSON around an entry's fields: three UUIDs, a name and the keys. */
const ENTRY_OVERHEAD_LENGTH = 200;
const READ_PAGE_SIZE = 25;

/** The approximate length of `entries` as JSON, in UTF-16 code units. */
export function getBatchLength(entries: OutboxRow[]): number {
  return entries.reduce((sum, entry) => sum + entry.fields.length + ENTRY_OVERHEAD_LENGTH, 0);
}

/** The next entries to push: as many as fit in `maxLength`, and at least one unless none is left. */
export async function getNextBatch(store: Store, maxLength: number): Promise<OutboxRow[]> {
  for (;;) {
    const batch = await store.runTransaction(async (transaction) => {
      const entries = await getQueuedEntries(store, maxLength);
      const hasBlockedEntries = await suspendBlockedEntries(store, transaction, entries);
      return hasBlockedEntries ? null : entries;
    });
    if (batch) return batch;
  }
}

async function getQueuedEntries(store: Store, maxLength: number): Promise<OutboxRow[]> {
  const entries: OutboxRow[] = [];
  let length = 0;
  for (;;) {
    const page = await store.getRows(
      'outbox',
      Q.where('status', 'queued'),
      Q.sortBy('sequence'),
      Q.skip(entries.length),
      Q.take(READ_PAGE_SIZE),
    );
    for (const entry of page) {
      length += getBatchLength([entry]);
      if (length > maxLength && entries.length > 0) return entries;
      entries.push(entry);
      if (entries.length === PUSH_MAX_ENTRIES) return entries;
    }
    if (page.length < READ_PAGE_SIZE) return entries;
  }
}

/** Removes from the queue those of `entries` that a suspended entry blocks. True if there were any. */
async function suspendBlockedEntries(store: Store, transaction: Transaction, entries: OutboxRow[]) {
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
  // A deletion is blocked only if its record never reached the server, so it needs no push.
  await finalizeDeletions(transaction, blockedEntries.filter(isDeletion));
  return blockedEntries.length > 0;
}
