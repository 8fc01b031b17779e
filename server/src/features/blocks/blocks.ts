import type { Database } from '../../database/connect';
import { createForbiddenError, createNotFoundError } from '../../http/request-error';
import { findUserRowById } from '../accounts/users';
import { cancelSenderPushes } from '../push/cancel-pushes';
import { publishEvent } from '../realtime/publish-event';

export async function getBlockedIds(database: Database, blockerId: string): Promise<string[]> {
  const blocks = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .execute();
  return blocks.map((block) => block.blockedId);
}

async function publishBlockChange(database: Database, userIds: string[]): Promise<void> {
  await publishEvent(database, { type: 'accessChanged', userIds });
  await publishEvent(database, { type: 'groupsChanged', userIds });
  await publishEvent(database, { type: 'inboxChanged', userIds });
}

export async function blockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw createForbiddenError();
  await database.transaction().execute(async (transaction) => {
    if (!(await findUserRowById(transaction, blockedId))) {
      throw createNotFoundError('This account no longer exists');
    }
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await cancelSenderPushes(transaction, blockedId, blockerId);
    await cancelSenderPushes(transaction, blockerId, blockedId);
    await publishBlockChange(transaction, [blockerId, blockedId]);
  });
}

export async function unblockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) await publishBlockChange(transaction, [blockerId, blockedId]);
  });
}
