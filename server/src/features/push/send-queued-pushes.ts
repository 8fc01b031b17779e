import { sortBy, zip } from 'es-toolkit/array';
import { sql, type Selectable } from 'kysely';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { matchAnyId } from '../../database/match-any-id';
import { getLeaseUpdate, getRetryDelayMs, selectLeasableIds } from '../../jobs/queue-leases';
import type { ServerServices } from '../../services';
import { saveTickets } from './push-receipts';
import { MAX_PUSH_BATCH_SIZE, type PushFailure, type PushTicket } from './push-sender';
import { deletePushToken } from './push-tokens';
import type { PushTables } from './tables';

/** Above the sender's timeouts, so that only a crashed process loses its lease. */
const LEASE_MS = 3 * MINUTE_MS;
const RETRY_POLICY = { firstDelayMs: 10 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };

type QueuedPush = Selectable<PushTables['queuedPushes']>;

async function leaseNextPushes(services: ServerServices, now: number): Promise<QueuedPush[]> {
  const nextIds = selectLeasableIds(services, 'queuedPushes', now)
    .where('expiresAt', '>', now)
    .limit(MAX_PUSH_BATCH_SIZE);
  const pushes = await services.database
    .updateTable('queuedPushes')
    .set(getLeaseUpdate(services, LEASE_MS))
    // With `in`, PostgreSQL may run the subquery more than once and exceed its limit.
    .where('id', '=', sql<string>`any(array${nextIds})`)
    .returningAll()
    .execute();
  return sortBy(pushes, ['dueAt']);
}

async function recordFailure(
  { database, realClock, logger }: ServerServices,
  { id, token, attemptCount }: QueuedPush,
  failure: PushFailure,
): Promise<void> {
  logger.warn({ pushId: id, attemptCount, ...failure }, 'Push failed');
  if (failure.status === 'unregistered') {
    await deletePushToken(database, token);
  } else if (failure.status === 'rejected') {
    await database.deleteFrom('queuedPushes').where('id', '=', id).execute();
  } else {
    const dueAt = realClock.now() + getRetryDelayMs(RETRY_POLICY, attemptCount);
    await database
      .updateTable('queuedPushes')
      .set({ dueAt, leaseExpiresAt: 0 })
      .where((eb) => eb.and({ id, attemptCount }))
      .execute();
  }
}

async function recordResults(
  services: ServerServices,
  results: [QueuedPush, PushTicket][],
): Promise<void> {
  const acceptedPushes = results.flatMap(([push, ticket]) =>
    ticket.status === 'accepted' ? { ...push, ticketId: ticket.id } : [],
  );
  await services.database
    .deleteFrom('queuedPushes')
    .where('id', '=', matchAnyId(acceptedPushes.map(({ id }) => id)))
    .execute();
  await saveTickets(services, acceptedPushes);

  for (const [push, ticket] of results) {
    if (ticket.status !== 'accepted') await recordFailure(services, push, ticket);
  }
}

/** Sends every push that is due. Once `signal` aborts, it only finishes the batch in progress. */
export async function sendQueuedPushes(
  services: ServerServices,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const now = services.realClock.now();
    const pushes = await leaseNextPushes(services, now);
    if (pushes.length === 0) return;
    const messages = pushes.map((push) => ({ ...push, ttlMs: push.expiresAt - now }));
    const tickets = await services.pushSender.sendPushes(messages);
    await recordResults(services, zip(pushes, tickets));

    const retryCount = tickets.filter(({ status }) => status === 'retryable').length;
    // During an outage, retries could become due as fast as requests time out, and loop forever.
    if (retryCount === MAX_PUSH_BATCH_SIZE) return;
  }
}
