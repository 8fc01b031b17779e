import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { revokeUserSessions } from '../accounts/sessions';
import { findUserRowById, lockUser, updateUser } from '../accounts/users';
import { eraseMessage } from '../chat/change-message';
import { loadMessage } from '../chat/queries';
import { erasePost, lockPost } from '../feed/post-rows';
import { publishEvent } from '../realtime/publish-event';
import type { AbuseReportRow } from './tables';

export type OperatorServices = Pick<ServerServices, 'database' | 'clock'>;

/** Returns the number of reports that it closed. */
async function closeReports(
  { database, clock }: OperatorServices,
  filter: Partial<AbuseReportRow>,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('abuseReports')
    .set({ closedAt: clock.now() })
    .where('closedAt', 'is', null)
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

async function requireUser(database: Database, id: string): Promise<void> {
  if (!(await findUserRowById(database, id))) throw new Error(`No user has the id ${id}`);
}

export async function dismissReport(services: OperatorServices, id: string): Promise<void> {
  if ((await closeReports(services, { id })) === 0) {
    throw new Error(`No open report has the id ${id}`);
  }
}

export async function removePost(services: OperatorServices, id: string): Promise<void> {
  await services.database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, id);
    if (!post) throw new Error(`No post has the id ${id}`);
    await erasePost(transaction, post);
  });
  await closeReports(services, { targetKind: 'post', targetId: id });
}

export async function removeMessage(services: OperatorServices, id: string): Promise<void> {
  const message = await loadMessage(services.database, id);
  if (!message) throw new Error(`No message has the id ${id}`);
  await eraseMessage(services.database, message);
  await closeReports(services, { targetKind: 'message', targetId: id });
}

/** Idempotent, so running it again completes an interrupted run. */
export async function suspendUser(services: OperatorServices, id: string): Promise<void> {
  const { database, clock } = services;
  const now = clock.now();
  await requireUser(database, id);
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, id);
    await updateUser(transaction, id, { suspendedAt: now, visibility: 'hidden' }, now);
    await revokeUserSessions(transaction, id);
  });

  // Erased instead of filtered: only a tombstone removes a message from a phone that has it.
  const messages = await database
    .selectFrom('messages')
    .select(['id', 'threadId'])
    .where('senderId', '=', id)
    .where('isDeleted', '=', false)
    .execute();
  for (const message of messages) await eraseMessage(database, message);
  await closeReports(services, { reportedUserId: id });
}

export async function reinstateUser({ database, clock }: OperatorServices, id: string) {
  await requireUser(database, id);
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, id);
    await updateUser(transaction, id, { suspendedAt: null }, clock.now());
    await publishEvent(transaction, { type: 'accessChanged', userIds: [id] });
  });
}
