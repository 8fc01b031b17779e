import { union } from 'es-toolkit/array';
import type { Group } from '@boat-logging/core/groups/group';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { publishEvent } from '../realtime/publish-event';
import { getGroup, getGroupMemberIds } from './queries';

/** `affectedUserId` is the member whose access or visibility changed, if any. */
export async function publishGroupChange(
  transaction: DatabaseTransaction,
  groupId: string,
  affectedUserId?: string,
): Promise<void> {
  const affectedIds = affectedUserId ? [affectedUserId] : [];
  const memberIds = await getGroupMemberIds(transaction, groupId);
  await publishEvent(transaction, { type: 'accessChanged', userIds: affectedIds });
  await publishEvent(transaction, { type: 'inboxChanged', userIds: affectedIds });
  await publishEvent(transaction, {
    type: 'groupsChanged',
    userIds: union(memberIds, affectedIds),
  });
}

/** Runs `change` with the group locked. Throws a 404 unless `userId` is a member. */
export function changeGroup<Result>(
  database: Database,
  { userId, params }: { userId: string; params: { id: string } },
  change: (transaction: DatabaseTransaction, group: Group) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('groups')
      .select('id')
      .where('id', '=', params.id)
      .forNoKeyUpdate()
      .execute();
    return change(transaction, await getGroup(transaction, userId, params.id));
  });
}
