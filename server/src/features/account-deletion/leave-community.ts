import { sql } from 'kysely';
import { deleteGroupMember } from '../groups/memberships';
import { publishEvent } from '../realtime/publish-event';
import { publishInboxChange } from '../chat/publish-inbox-change';
import type { DeletionContext } from './former-member';

/** A send locks its thread and then the group's members, so the reverse order would deadlock. */
async function lockMessageThreads({ transaction, userId }: DeletionContext): Promise<void> {
  const threadIds = transaction
    .selectFrom('messages')
    .select('threadId')
    .where('senderId', '=', userId);
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', 'in', threadIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

async function leaveGroups({ transaction, userId }: DeletionContext): Promise<void> {
  const groups = await transaction
    .selectFrom('groups')
    .innerJoin('groupMembers', 'groupMembers.groupId', 'groups.id')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of groups) await deleteGroupMember(transaction, id, userId);
}

async function deleteDirectThreads({ transaction, userId }: DeletionContext): Promise<void> {
  const threads = await transaction
    .deleteFrom('threads')
    .where((eb) => eb.or({ firstUserId: userId, secondUserId: userId }))
    .returning(['firstUserId', 'secondUserId'])
    .execute();
  const userIds = threads
    .flatMap(({ firstUserId, secondUserId }) => [firstUserId, secondUserId])
    .filter((id) => id !== null);
  await publishEvent(transaction, { type: 'accessChanged', userIds });
  await publishEvent(transaction, { type: 'inboxChanged', userIds });
}

/** Leaves tombstones with new versions, which replace the copies on other members' phones. */
async function eraseThreadMessages(context: DeletionContext, threadId: string, ids: string[]) {
  const { transaction } = context;
  await sql`
    with thread as (
      update threads set version = version + ${ids.length} where id = ${threadId} returning version
    )
    update messages set
      sender_id = ${await context.getFormerMemberId()},
      is_deleted = true, body = '', position = null,
      version = thread.version - ${ids.length} + erased.ordinality
    from thread, unnest(${ids}::uuid[]) with ordinality as erased (id, ordinality)
    where messages.id = erased.id
  `.execute(transaction);
  for (const messageId of ids) {
    await publishEvent(transaction, { type: 'messageChanged', threadId, messageId });
  }
  await publishInboxChange(transaction, threadId);
}

export async function leaveCommunity(context: DeletionContext): Promise<void> {
  await lockMessageThreads(context);
  await leaveGroups(context);
  await deleteDirectThreads(context);
  const groupThreads = await context.transaction
    .selectFrom('messages')
    .select(['threadId', sql<string[]>`array_agg(id order by sequence)`.as('messageIds')])
    .where('senderId', '=', context.userId)
    .groupBy('threadId')
    .orderBy('threadId')
    .execute();
  for (const { threadId, messageIds } of groupThreads) {
    await eraseThreadMessages(context, threadId, messageIds);
  }
}
