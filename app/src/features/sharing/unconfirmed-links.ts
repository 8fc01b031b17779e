import { isLinkActive } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { parseValue } from '../../store/entity-row';
import type { Sync } from '../../sync/sync';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The live links that the server may still act on, although the phone has changed or ended them. */
async function getUnconfirmedLinkRows({ store, services }: AccountContext) {
  const rows = await store.getRowsBy('shareLink', 'sync_state', ['pending', 'failed']);
  return rows.filter((row) => {
    const link = parseValue(row) as ShareLink;
    return (
      link.options.kind !== 'trip' && isLinkActive({ ...link, endedAt: null }, services.clock.now())
    );
  });
}

/** While true, location updates must run: a suspended app would never send a check-in. */
export async function hasUnconfirmedLink(context: AccountContext): Promise<boolean> {
  return (await getUnconfirmedLinkRows(context)).length > 0;
}

/** Call the result for each batch of fixes, as no timer runs in the background. It never rejects. */
export function createLinkRetry(context: AccountContext, sync: Sync): () => Promise<void> {
  let lastAttemptAt = -Infinity;

  async function retryIfDue() {
    const rows = await getUnconfirmedLinkRows(context);
    const now = context.services.clock.now();
    // The absolute value covers a clock that was set back.
    if (rows.length === 0 || Math.abs(now - lastAttemptAt) < RETRY_INTERVAL_MS) return;
    lastAttemptAt = now;
    if (rows.some((row) => row.sync_state === 'failed')) await sync.retryFailed();
    else await sync.requestSync();
  }

  return () => retryIfDue().catch(logFailure('Retrying unconfirmed links'));
}
