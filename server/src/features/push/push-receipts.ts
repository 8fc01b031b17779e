import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { matchAnyId } from '../../database/match-any-id';
import type { ServerServices } from '../../services';
import { deletePushToken } from './push-tokens';

/** Expo has a receipt ready within 15 minutes, and keeps it for a day. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const RECEIPT_BATCH_SIZE = 300;

export async function saveTickets(
  { database, realClock }: ServerServices,
  pushes: { ticketId: string; token: string }[],
): Promise<void> {
  if (pushes.length === 0) return;
  const dueAt = realClock.now() + RECEIPT_DELAY_MS;
  const expiresAt = realClock.now() + RECEIPT_LIFETIME_MS;
  await database
    .insertInto('pushTickets')
    .values(pushes.map(({ ticketId, token }) => ({ id: ticketId, token, dueAt, expiresAt })))
    .execute();
}

/** Postponing a ticket both hides it from other processes and schedules its retry. */
function claimDueTickets({ database, realClock }: ServerServices) {
  const dueIds = database
    .selectFrom('pushTickets')
    .select('id')
    .where('dueAt', '<=', realClock.now())
    .where('expiresAt', '>', realClock.now())
    .limit(RECEIPT_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('pushTickets')
    .set({ dueAt: realClock.now() + RECEIPT_DELAY_MS })
    .where('id', '=', sql<string>`any(array${dueIds})`)
    .returning(['id', 'token'])
    .execute();
}

/** Logs the pushes that Apple or Google refused, and deletes the tokens that they no longer know. */
export async function checkPushReceipts(
  services: ServerServices,
  signal?: AbortSignal,
): Promise<void> {
  const { database, pushSender, logger } = services;
  while (!signal?.aborted) {
    const tickets = await claimDueTickets(services);
    if (tickets.length === 0) return;
    const receipts = await pushSender.getReceipts(tickets.map(({ id }) => id));
    for (const { id, token } of tickets) {
      const receipt = receipts[id];
      if (!receipt || receipt.status === 'accepted') continue;
      logger.warn({ ticketId: id, reason: receipt.reason }, 'Push was not delivered');
      if (receipt.status === 'unregistered') await deletePushToken(database, token);
    }
    await database
      .deleteFrom('pushTickets')
      .where('id', '=', matchAnyId(Object.keys(receipts)))
      .execute();
  }
}
