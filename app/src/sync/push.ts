import type { RouteResponse } from '@boat-logging/core/api/route';
import { syncRoutes, type PushOutcome } from '@boat-logging/core/sync/routes';
import { firstValueFrom } from 'rxjs';
import { hasStatusCode, type ApiError } from '../api/errors';
import type { AccountContext } from '../runtime/account-context';
import type { OutboxRow } from '../store/schema';
import { deleteDuplicateImports } from './duplicate-imports';
import { addJournalRows } from './journal';
import { getBatchLength, getNextBatch, MAX_BATCH_LENGTH, toOutboxEntry } from './push-batch';
import { saveOutcomes } from './push-outcomes';

/** About one chunk. The failure of a smaller request says nothing about the link's speed. */
const SMALL_BATCH_LENGTH = 8000;

export function createPusher(context: AccountContext) {
  const { services, store } = context;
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
  async function pushBatch(batch: OutboxRow[], epoch: string | null): Promise<boolean> {
    const { outcomes, receipts } = await sendBatch(context, batch, epoch).catch(
      async (error: unknown) => {
        const length = getBatchLength(batch);
        // Halving isolates an invalid entry, or finds a size that a slow link sends within the timeout.
        const isOnline = await firstValueFrom(services.network.isOnline$);
        if (isInvalidRequest(error) || (isOnline && length > SMALL_BATCH_LENGTH)) {
          maxBatchLength = length / 2;
        }
        throw error;
      },
    );
    const remainingEntries = await store.runTransaction(async (transaction) => {
      await addJournalRows(store, transaction, batch, receipts);
      await deleteDuplicateImports(transaction, services, outcomes);
      return saveOutcomes(transaction, outcomes);
    });
    const isQueued = (outcome: PushOutcome) =>
      remainingEntries.some(({ id, status }) => id === outcome.id && status === 'queued');
    // A rejected entry that is still queued depends on a kept record, whose message covers it.
    showRejections(outcomes.filter((outcome) => !isQueued(outcome)));
    return !outcomes.some((outcome) => outcome.status === 'failed' && isQueued(outcome));
  }

  /** Returns false if the first entry failed on the server and is to be retried after a delay. */
  async function pushOutbox(epoch: string | null): Promise<boolean> {
    let batch = await getNextBatch(context, maxBatchLength);
    while (batch.length > 0) {
      if (!(await pushBatch(batch, epoch))) return false;
      batch = await getNextBatch(context, maxBatchLength);
    }
    maxBatchLength = MAX_BATCH_LENGTH;
    shownMessages.clear();
    return true;
  }

  return { pushOutbox };
}

async function sendBatch(
  { api, services }: AccountContext,
  batch: OutboxRow[],
  epoch: string | null,
): Promise<RouteResponse<typeof syncRoutes.push>> {
  const entries = batch.map(toOutboxEntry);
  const sentAt = Math.floor(services.clock.now());
  try {
    return await api.sendRequest(syncRoutes.push, { body: { epoch, entries, sentAt } });
  } catch (error) {
    // Halving has isolated an entry that invalidates its whole request.
    if (!isInvalidRequest(error) || batch.length > 1) throw error;
    const outcomes = batch.map(({ id }): PushOutcome => ({
      id,
      status: 'failed',
      error: error.body,
    }));
    return { outcomes, receipts: [] };
  }
}

function isInvalidRequest(error: unknown): error is ApiError {
  return hasStatusCode(error, 400, 413);
}
