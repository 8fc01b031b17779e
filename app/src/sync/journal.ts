import { MAX_BACKUP_AGE_MS } from '@boat-logging/core/sync/backup-age';
import { mutations } from '@boat-logging/core/sync/mutations';
import { syncRoutes, type Receipt } from '@boat-logging/core/sync/routes';
import { Q } from '@nozbe/watermelondb';
import { DOWNLOAD_TIMEOUT_MS } from '../api/send-request';
import type { AccountContext } from '../runtime/account-context';
import { getEntityDefinition } from '../store/entity-definitions';
import type { JournalRow, OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { limitBatch, MAX_BATCH_LENGTH, toOutboxEntry } from './push-batch';

const REPLAY_PAGE_SIZE = 50;

function isReplayable({ name }: OutboxRow): boolean {
  const { entity } = mutations[name];
  return entity === null || !getEntityDefinition(entity).isNeverResent;
}

/** Keeps those of `entries` that the server accepted, and deletes the journal's expired rows. */
export async function addJournalRows(
  store: Store,
  transaction: Transaction,
  entries: OutboxRow[],
  receipts: Receipt[],
) {
  const rows = entries.filter(isReplayable).flatMap((entry): JournalRow[] => {
    const { id, sequence, scope_id, entity_id, name, fields } = entry;
    const receipt = receipts.find(({ entryId }) => entryId === id);
    if (!receipt) return [];
    const receiptColumns = { accepted_at: receipt.acceptedAt, receipt: JSON.stringify(receipt) };
    return [
      { id, sequence, scope_id, entity_id, name, fields, status: 'applied', ...receiptColumns },
    ];
  });
  if (!rows[0]) return;
  // Age is measured on the server's clock, because the phone's can be wrong.
  const expiredRows = await store.getRows(
    'journal',
    Q.where('accepted_at', Q.lt(rows[0].accepted_at - MAX_BACKUP_AGE_MS)),
  );
  transaction.deleteRows('journal', expiredRows);
  transaction.putRows('journal', rows);
}

function queueRows(transaction: Transaction, rows: JournalRow[]) {
  const queuedRows = rows.map((row): JournalRow => ({ ...row, status: 'queued' }));
  transaction.putRows('journal', queuedRows);
}

/** Runs on an epoch change. The restored server has the entries of `appliedEntryIds`. */
export async function queueLostReplays(transaction: Transaction, appliedEntryIds: string[]) {
  const rows = await transaction.getRowsBy('journal', 'status', ['applied']);
  const appliedIds = new Set(appliedEntryIds);
  const lostRows = rows.filter(({ id }) => !appliedIds.has(id));
  queueRows(transaction, lostRows);
}

export async function queueDeferredReplays(transaction: Transaction) {
  queueRows(transaction, await transaction.getRowsBy('journal', 'status', ['deferred']));
}

export async function hasQueuedReplays(store: Store): Promise<boolean> {
  return (await store.countRows('journal', Q.where('status', 'queued'))) > 0;
}

/** Pushes the queued rows with their original ids, so the server skips those that it has. */
export async function replayJournal({ store, api }: AccountContext, epoch: string | null) {
  for (;;) {
    const page = await store.getRows(
      'journal',
      Q.where('status', 'queued'),
      Q.sortBy('accepted_at'),
      Q.sortBy('sequence'),
      Q.take(REPLAY_PAGE_SIZE),
    );
    if (page.length === 0) return;
    const rows = limitBatch(page, MAX_BATCH_LENGTH);
    const entries = await Promise.all(rows.map((row) => createReplayEntry(store, row)));
    const { outcomes } = await api.sendRequest(
      syncRoutes.push,
      { body: { epoch, entries } },
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    );
    const answeredRows = rows.flatMap((row): JournalRow[] => {
      const outcome = outcomes.find(({ id }) => id === row.id);
      if (!outcome) return [];
      return [{ ...row, status: outcome.status === 'applied' ? 'applied' : 'deferred' }];
    });
    await store.runTransaction((transaction) => transaction.putRows('journal', answeredRows));
  }
}

async function createReplayEntry(store: Store, row: JournalRow) {
  const entry = { ...toOutboxEntry(row), receipt: JSON.parse(row.receipt) as Receipt };
  if (row.name !== 'logEntry.delete') return entry;
  // Another phone may already have replayed a later move of the entry's trip.
  const [logEntry] = await store.getRowsBy('logEntry', 'id', [row.entity_id]);
  return { ...entry, scopeId: logEntry?.server_scope_id ?? entry.scopeId };
}
