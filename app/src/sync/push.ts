import { PUSH_MAX_BYTES, syncRoutes, type PushOutcome } from '@boat-logging/core/sync/routes';
import type { ApiClient } from '../api/api-client';
import { hasStatusCode } from '../api/errors';
import type { AccountContext } from '../runtime/account-context';
import { parseFields } from '../store/entity-row';
import type { OutboxRow } from '../store/schema';
import { getBatchLength, getNextBatch } from './push-batch';
import { saveOutcomes } from './push-outcomes';

/** A code unit takes at most 3 bytes in UTF-8. A 24 h trip fits in two batches. */
const MAX_BATCH_LENGTH = PUSH_MAX_BYTES / 8;

/** `stalled`: the first entry failed on the server and is to be retried after a delay. */
type PushResult = 'empty' | 'pushed' | 'stalled';

export function createPusher({ services, store, api }: AccountContext) {
  let maxBatchLength = MAX_BATCH_LENGTH;
  const shownMessages = new Set<string>();

  function showRejections(outcomes: PushOutcome[]) {
    for (const { status, error } of outcomes) {
      if (status !== 'rejected' || !error || shownMessages.has(error.message)) continue;
      shownMessages.add(error.message);
      services.showToast({ kind: 'error', message: error.message });
    }
  }

  /** Returns false if the queue is stalled. */
  async function pushBatch(batch: OutboxRow[]): Promise<boolean> {
    const outcomes = await sendBatch(api, batch).catch((error: unknown) => {
      // Halving finds a size that a slow link sends within the timeout.
      maxBatchLength = getBatchLength(batch) / 2;
      throw error;
    });
    const remainingEntries = await store.runTransaction((transaction) =>
      saveOutcomes(transaction, outcomes),
    );
    const isQueued = (outcome: PushOutcome) =>
      remainingEntries.some(({ id, status }) => id === outcome.id && status === 'queued');
    // A rejected entry that is still queued depends on a kept record, whose message covers it.
    showRejections(outcomes.filter((outcome) => !isQueued(outcome)));
    return !outcomes.some((outcome) => outcome.status === 'failed' && isQueued(outcome));
  }

  async function pushOutbox(): Promise<PushResult> {
    let batch = await getNextBatch(store, maxBatchLength);
    const result = batch.length === 0 ? 'empty' : 'pushed';
    while (batch.length > 0) {
      if (!(await pushBatch(batch))) return 'stalled';
      batch = await getNextBatch(store, maxBatchLength);
    }
    maxBatchLength = MAX_BATCH_LENGTH;
    shownMessages.clear();
    return result;
  }

  return { pushOutbox };
}

async function sendBatch(api: ApiClient, batch: OutboxRow[]): Promise<PushOutcome[]> {
  const entries = batch.map((entry) => ({
    id: entry.id,
    scopeId: entry.scope_id,
    entityId: entry.entity_id,
    name: entry.name,
    fields: parseFields(entry),
  }));
  try {
    return (await api.sendRequest(syncRoutes.push, { body: { entries } })).outcomes;
  } catch (error) {
    // Halving has isolated an entry that invalidates its whole request.
    if (!hasStatusCode(error, 400, 413) || batch.length > 1) throw error;
    return batch.map(({ id }) => ({ id, status: 'failed', error: error.body }));
  }
}
