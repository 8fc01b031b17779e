import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { getLeaseUpdate, getRetryDelayMs, selectLeasableIds } from '../../jobs/queue-leases';
import { MailRejectedError, RecipientRefusedError } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import { mailKinds } from './mail-kinds';
import type { MailKind, QueuedMail } from './queued-mail';

/** Far above the sum of the SMTP timeouts, so that only a crashed process loses its lease. */
const LEASE_MS = 10 * MINUTE_MS;
const CONCURRENT_SEND_COUNT = 4;

function leaseNextMail(services: ServerServices): Promise<QueuedMail | undefined> {
  const nextId = selectLeasableIds(services, 'queuedMails', services.clock.now())
    .where('status', '=', 'pending')
    .limit(1);
  return services.database
    .updateTable('queuedMails')
    .set(getLeaseUpdate(services, LEASE_MS))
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
