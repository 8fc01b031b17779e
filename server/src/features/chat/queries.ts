import type { Message } from '@boat-logging/core/chat/message';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { createNotFoundError } from '../../http/request-error';
import { loadProfiles } from '../profiles/load-profiles';
import type { MessageRow, ThreadRow } from './tables';

export function findThread(database: Database, id: string): Promise<ThreadRow | undefined> {
  return database.selectFrom('threads').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The other user of a direct thread. Null in a group's thread, and if `userId` is not in it. */
export function getPeerId(
  { firstUserId, secondUserId }: Pick<ThreadRow, 'firstUserId' | 'secondUserId'>,
  userId: string,
): string | null {
  if (firstUserId === userId) return secondUserId;
  return secondUserId === userId ? firstUserId : null;
}

export async function attachSenders(database: Database, rows: MessageRow[]): Promise<Message[]> {
  const profiles = await loadProfiles(database, [...new Set(rows.map((row) => row.senderId))]);
  return rows.flatMap(({ senderId, ...message }) => {
    const sender = profiles.get(senderId);
    return sender ? { ...message, sender } : [];
  });
}

export async function loadMessages(database: Database, ids: string[]): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', matchAnyId(ids))
    .execute();
  return attachSenders(database, rows);
}

/** Applies no access rule. */
export async function loadMessage(database: Database, id: string): Promise<Message | undefined> {
  const [message] = await loadMessages(database, [id]);
  return message;
}

export async function requireMessage(database: Database, id: string): Promise<Message> {
  const message = await loadMessage(database, id);
  if (!message) throw createNotFoundError('This message no longer exists');
  return message;
}
