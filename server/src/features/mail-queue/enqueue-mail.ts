import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connect';
import type { MailKind, QueuedMail } from './queued-mail';

/** Returns the new mail's id, or null if `idempotencyKey` is already used. */
export async function enqueueMail<Kind extends MailKind>(
  database: Database,
  mail: Pick<QueuedMail<Kind>, 'userId' | 'kind' | 'payload' | 'idempotencyKey' | 'dueAt'> & {
    isUrgent?: boolean;
  },
): Promise<string | null> {
  const row: QueuedMail = {
    isUrgent: false,
    ...mail,
    id: randomUUID(),
    status: 'pending',
    leaseExpiresAt: 0,
    attemptCount: 0,
    rejectionCount: 0,
  };
  const insertedRow = await database
    .insertInto('queuedMails')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow?.id ?? null;
}
