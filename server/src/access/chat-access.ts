import type { Database } from '../database/connect';
import { findThread, getPeerId } from '../features/chat/queries';
import { isBlockedBetween, isGroupMember } from './community-access';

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
