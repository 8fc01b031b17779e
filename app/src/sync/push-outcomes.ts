import { mutations } from '@boat-logging/core/sync/mutations';
import type { PushOutcome } from '@boat-logging/core/sync/routes';
import { differenceBy } from 'es-toolkit/array';
import { getEntityDefinition } from '../store/entity-definitions';
import { hasPrecondition, isResent } from '../store/entity-row';
import { rebuildRecords } from '../store/replica';
import type { OutboxRow } from '../store/schema';
import type { Transaction } from '../store/transaction';
import { findBlockingEntry } from './dependencies';
import { queueCopiedPhotoChecks } from './detached-trips';
import { saveRejectedParts } from './rejected-parts';
import { isAddition } from './unsent-additions';

const MAX_FAILURE_COUNT = 5;

/** Returns the entries of `outcomes` that remain in the outbox, with their new status. */
export async function saveOutcomes(
  transaction: Transaction,
  outcomes: PushOutcome[],
): Promise<OutboxRow[]> {
  const ids = outcomes.map((outcome) => outcome.id);
  const entries = await transaction.getRowsBy('outbox', 'id', ids);
  const remainingEntries: OutboxRow[] = [];
  for (const outcome of outcomes) {
    const entry = entries.find(({ id }) => id === outcome.id);
    const remainingEntry = entry && applyOutcome(entry, outcome, remainingEntries);
    if (remainingEntry) remainingEntries.push(remainingEntry);
  }
  const removedEntries = differenceBy(entries, remainingEntries, ({ id }) => id);
  await saveRejectedParts(transaction, removedEntries);
  transaction.deleteRows('outbox', removedEntries);
  transaction.putRows('outbox', remainingEntries);
  await rebuildRecords(transaction, entries);
  await queueCopiedPhotoChecks(transaction, remainingEntries);
  return remainingEntries;
}

/** Null if `entry` leaves the outbox. */
function applyOutcome(
  entry: OutboxRow,
  outcome: PushOutcome,
  earlierEntries: OutboxRow[],
): OutboxRow | null {
  const error = outcome.error?.message ?? null;
  switch (outcome.status) {
    case 'applied':
      return mutations[entry.name].entity ? { ...entry, status: 'applied' } : null;
    case 'rejected': {
      if (isKeptWhenRejected(entry)) return { ...entry, status: 'rejected', error };
      // A dependant of a kept record stays queued, and is suspended when the next batch is read.
      const keptEntries = earlierEntries.filter(({ status }) => status === 'rejected');
      if (findBlockingEntry(entry, keptEntries)) return entry;
      const isForbiddenAddition = isAddition(entry) && outcome.error?.code === 'forbidden';
      return isForbiddenAddition ? { ...entry, status: 'forbidden' } : null;
    }
    case 'failed': {
      const failureCount = entry.failure_count + 1;
      const status = failureCount < MAX_FAILURE_COUNT ? 'queued' : 'failed';
      return { ...entry, status, failure_count: failureCount, error };
    }
  }
}

function isKeptWhenRejected(entry: OutboxRow): boolean {
  // The points of a rejected part stay with the trip that it was to be split from.
  if (hasPrecondition(entry)) return false;
  const { entity, operation } = mutations[entry.name];
  if (operation !== 'create') return false;
  // A log entry is kept only with its trip. Alone, each pull would queue it again.
  if (entity === 'logEntry') return false;
  // A resent record was accepted once, but the backup can lack its author's membership.
  return isResent(entry) || getEntityDefinition(entity).isKeptWhenRejected === true;
}
