import type { Database } from '../database/connect';
import { findThread, getPeerId } from '../features/chat/queries';
import { createForbiddenError } from '../http/request-error';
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
