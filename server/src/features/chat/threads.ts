import { randomUUID } from 'node:crypto';
import type { ThreadDetails } from '@boat-logging/core/chat/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import {
  canStartThread,
  requireThreadAccess,
  selectReportableMessages,
} from '../../access/chat-access';
import { hasBlockedUser } from '../../access/profile-access';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { createForbiddenError } from '../../http/request-error';
import { loadProfiles } from '../profiles/load-profiles';
import { findThread, getPeerId } from './queries';
import type { ThreadRow } from './tables';

/** Returns the thread's id. A thread without messages is in nobody's inbox. */
export async function openDirectThread(
  database: Database,
  userId: string,
  peerId: string,
): Promise<string> {
  const [firstUserId, secondUserId] = userId < peerId ? [userId, peerId] : [peerId, userId];
  const threadQuery = database
    .selectFrom('threads')
    .select(['id', 'version'])
    .where('firstUserId', '=', firstUserId)
    .where('secondUserId', '=', secondUserId);

  const thread = await threadQuery.executeTakeFirst();
  if (thread && thread.version > 0) return thread.id;
  if (!(await canStartThread(database, userId, peerId))) throw createForbiddenError();

  await database
    .insertInto('threads')
    .values({ id: randomUUID(), firstUserId, secondUserId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await threadQuery.executeTakeFirstOrThrow()).id;
}

export async function getThreadDetails(
  database: Database,
  userId: string,
  id: string,
): Promise<ThreadDetails> {
  const thread = await findThread(database, id);
  const peerId = thread && getPeerId(thread, userId);
  const peer = peerId && (await loadProfiles(database, [peerId])).get(peerId);
  if (peer) {
    // The blocker still sees whom the thread is with, in order to unblock them.
    const isPeerBlocked = await hasBlockedUser(database, userId, peer.id);
    if (!isPeerBlocked) await requireThreadAccess(database, userId, id);
    return { id, title: getProfileName(peer), peer, isPeerBlocked };
  }

  await requireThreadAccess(database, userId, id);
  const { name } = await database
    .selectFrom('groups')
    .select('name')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { id, title: name, peer: null, isPeerBlocked: false };
}

/** Null unless the thread is direct, and its other user has written to `userId`. */
export async function findThreadSenderId(
  database: Database,
  userId: string,
  threadId: string,
): Promise<string | null> {
  const thread = await findThread(database, threadId);
  const senderId = thread && getPeerId(thread, userId);
  if (!senderId) return null;
  const message = await selectReportableMessages(database, userId)
    .where((eb) => eb.and({ threadId, senderId }))
    .limit(1)
    .executeTakeFirst();
  return message?.senderId ?? null;
}

/**
 * Locks the thread until commit, so that versions become visible in ascending order. An unknown
 * `id` is that of a group whose thread does not exist yet, or else violates a foreign key.
 */
export function incrementThreadVersion(
  transaction: DatabaseTransaction,
  id: string,
): Promise<ThreadRow> {
  return transaction
    .insertInto('threads')
    .values({ id, groupId: id, version: 1 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ version: eb('threads.version', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
