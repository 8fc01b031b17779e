import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { MailRejectedError, RecipientRefusedError } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { mailKinds, type RetryPolicy } from './mail-kinds';
import type { MailKind, QueuedMail } from './queued-mail';

/** Far above the sum of the SMTP timeouts, so that only a crashed process loses its lease. */
const LEASE_MS = 10 * MINUTE_MS;
const CONCURRENT_SEND_COUNT = 4;

function leaseNextMail({
  database,
  clock,
  realClock,
}: ServerServices): Promise<QueuedMail | undefined> {
  const nextId = database
    .selectFrom('queuedMails')
    .select('id')
    .where('status', '=', 'pending')
    .where('dueAt', '<=', clock.now())
    .where('leaseExpiresAt', '<=', realClock.now())
    .orderBy('isUrgent', 'desc')
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('queuedMails')
    .set((eb) => ({
      leaseExpiresAt: realClock.now() + LEASE_MS,
      attemptCount: eb('attemptCount', '+', 1),
    }))
    .where('id', '=', nextId)
    .returningAll()
    .executeTakeFirst();
}

/** `attemptCount` identifies the lease, so this does nothing once another process has the mail. */
async function releaseLease(
  { database }: ServerServices,
  { id, attemptCount }: QueuedMail,
  values: Partial<QueuedMail>,
): Promise<void> {
  await database
    .updateTable('queuedMails')
    .set({ ...values, leaseExpiresAt: 0 })
    .where((eb) => eb.and({ id, attemptCount }))
    .execute();
}

function getRetryDelayMs({ firstDelayMs, maxDelayMs }: RetryPolicy, attemptCount: number): number {
  return Math.min(firstDelayMs * 2 ** (attemptCount - 1), maxDelayMs);
}

async function recordFailure<Kind extends MailKind>(
  services: ServerServices,
  queuedMail: QueuedMail<Kind>,
  err: unknown,
): Promise<void> {
  const { id: mailId, kind, attemptCount } = queuedMail;
  const { retryPolicy, onRecipientRefused } = mailKinds[kind];
  const rejectionCount = queuedMail.rejectionCount + (err instanceof MailRejectedError ? 1 : 0);
  const status = rejectionCount > retryPolicy.maxRetriesAfterRejection ? 'skipped' : 'pending';
  const dueAt = services.clock.now() + getRetryDelayMs(retryPolicy, attemptCount);
  services.logger.error({ err, mailId, kind, attemptCount, status }, 'Queued mail failed');
  await releaseLease(services, queuedMail, { status, rejectionCount, dueAt });
  if (err instanceof RecipientRefusedError) await onRecipientRefused?.(services, queuedMail);
}

async function sendQueuedMail<Kind extends MailKind>(
  services: ServerServices,
  queuedMail: QueuedMail<Kind>,
): Promise<void> {
  const { database, mailer, settings } = services;
  const { composeMail, onSent } = mailKinds[queuedMail.kind];
  const mail = await composeMail(services, queuedMail);
  if (mail === null) {
    await database.deleteFrom('queuedMails').where('id', '=', queuedMail.id).execute();
    return;
  }
  const messageId = `<${queuedMail.id}@${new URL(settings.publicUrl).hostname}>`;
  await mailer.sendMail({ ...mail, messageId });
  await releaseLease(services, queuedMail, { status: 'sent' });
  // Only logged, because a rejection would queue the mail again.
  await onSent?.(services, queuedMail).catch((err: unknown) =>
    services.logger.error({ err, mailId: queuedMail.id }, 'onSent failed'),
  );
}

async function drainQueue(services: ServerServices, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const queuedMail = await leaseNextMail(services);
    if (!queuedMail) return;
    try {
      await sendQueuedMail(services, queuedMail);
    } catch (err) {
      await recordFailure(services, queuedMail, err);
    }
  }
}

/** Sends every mail that is due. Once `signal` aborts, it only finishes the sends in progress. */
export async function sendQueuedMails(
  services: ServerServices,
  signal?: AbortSignal,
): Promise<void> {
  await Promise.all(
    Array.from({ length: CONCURRENT_SEND_COUNT }, () => drainQueue(services, signal)),
  );
}
