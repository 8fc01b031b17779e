import type { Database } from '../database/connect';
import { findThread, getPeerId } from '../features/chat/queries';
import { createForbiddenError, RequestError } from '../http/request-error';
import { isBlockedBetween, isGroupMember } from './community-access';
import { canFollowUser } from './profile-access';

/** A hidden user gets a first message only from someone who shares a boat or a group. */
export const canStartThread = canFollowUser;

/** In a group's thread, the caller must also omit the messages of blocked senders. */
export async function canReadThread(
  database: Database,
  userId: string,
  threadId: string,
): Promise<boolean> {
  const thread = await findThread(database, threadId);
  const peerId = thread && getPeerId(thread, userId);
  if (peerId) return !(await isBlockedBetween(database, userId, peerId));
  return isGroupMember(database, userId, threadId);
}

export async function requireThreadAccess(
  database: Database,
  userId: string,
  threadId: string,
): Promise<void> {
  if (!(await canReadThread(database, userId, threadId))) throw createForbiddenError();
}

/** A suspended user cannot sign in, so they would never read the message. */
export async function requireActiveRecipient(database: Database, userId: string): Promise<void> {
  const { suspendedAt } = await database
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (suspendedAt === null) return;
  throw new RequestError({
    statusCode: 403,
    code: 'forbidden',
    message: "This person can't be messaged",
  });
}

/** The messages of the user's threads. It ignores blocks, so that a block prevents no report. */
export function selectReportableMessages(database: Database, userId: string) {
  const threadIds = database
    .selectFrom('inboxEntries')
    .select('threadId')
    .where('userId', '=', userId)
    .union(
      database
        .selectFrom('groupMembers')
        .select('groupId as threadId')
        .where('userId', '=', userId),
    );
  return database
    .selectFrom('messages')
    .select(['senderId', 'body', 'isDeleted'])
    .where('threadId', 'in', threadIds);
}
