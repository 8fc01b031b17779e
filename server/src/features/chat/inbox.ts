import { expressionBuilder, sql } from 'kysely';
import type { RouteResponse } from '@boat-logging/core/api/route';
import { MAX_UNREAD_COUNT, type chatRoutes } from '@boat-logging/core/chat/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { matchBlockBetween } from '../../access/community-access';
import type { Database } from '../../database/connect';
import type { Tables } from '../../database/tables';
import type { RouteRequest } from '../../http/register-route';
import { loadProfiles } from '../profiles/load-profiles';
import { publishEvent } from '../realtime/publish-event';
import { getPeerId, loadMessages } from './queries';

const PAGE_SIZE = 30;

/** A subquery for the messages of the enclosing query's inbox entry. */
function selectVisibleMessages(userId: string) {
  return expressionBuilder<Tables, 'inboxEntries'>()
    .selectFrom('messages')
    .select('messages.id')
    .whereRef('messages.threadId', '=', 'inboxEntries.threadId')
    .where((eb) => eb.not(matchBlockBetween(userId, sql.ref('messages.senderId'))))
    .orderBy('messages.sequence', 'desc');
}

function selectUnreadMessages(userId: string) {
  return selectVisibleMessages(userId)
    .whereRef('messages.sequence', '>', 'inboxEntries.readSequence')
    .whereRef('messages.sequence', '<=', 'inboxEntries.lastSequence')
    .where('messages.senderId', '!=', userId)
    .where('messages.isDeleted', '=', false)
    .limit(MAX_UNREAD_COUNT);
}

export async function getUnreadCount(database: Database, userId: string): Promise<number> {
  const rows = await database
    .selectFrom('inboxEntries')
    .crossJoinLateral(selectUnreadMessages(userId).as('unread'))
    .select('unread.id')
    .where('userId', '=', userId)
    .whereRef('lastSequence', '>', 'readSequence')
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

function getInboxRows(database: Database, userId: string, cursor = Number.MAX_SAFE_INTEGER) {
  return database
    .selectFrom('inboxEntries')
    .innerJoin('threads', 'threads.id', 'inboxEntries.threadId')
    .leftJoin('groups', 'groups.id', 'threads.groupId')
    .select([
      'threads.id',
      'firstUserId',
      'secondUserId',
      'activityOrder',
      'groups.name as groupName',
      selectVisibleMessages(userId).limit(1).as('lastMessageId'),
      sql<number>`(select count(*) from ${selectUnreadMessages(userId)} unread)`.as('unreadCount'),
    ])
    .where('userId', '=', userId)
    .where('activityOrder', '<=', cursor)
    .where((eb) => eb.not(matchBlockBetween(eb.ref('firstUserId'), eb.ref('secondUserId'))))
    .orderBy('activityOrder', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}

export async function getInboxPage(
  database: Database,
  { userId, query }: RouteRequest<typeof chatRoutes.getInbox>,
): Promise<RouteResponse<typeof chatRoutes.getInbox>> {
  const rows = await getInboxRows(database, userId, query.cursor);
  const peerIds = rows.flatMap((row) => getPeerId(row, userId) ?? []);
  const messageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const [peers, messages] = await Promise.all([
    loadProfiles(database, peerIds),
    loadMessages(database, messageIds),
  ]);

  const items = rows.slice(0, PAGE_SIZE).flatMap((row) => {
    const peerId = getPeerId(row, userId);
    const peer = peerId === null ? null : (peers.get(peerId) ?? null);
    const title = peer ? getProfileName(peer) : row.groupName;
    const lastMessage = messages.find(({ id }) => id === row.lastMessageId);
    if (title === null || !lastMessage) return [];
    return { id: row.id, title, peer, lastMessage, unreadCount: row.unreadCount };
  });
  return { items, nextCursor: rows[PAGE_SIZE]?.activityOrder ?? null };
}

export async function markRead(
  database: Database,
  { userId, params, body }: RouteRequest<typeof chatRoutes.markRead>,
): Promise<void> {
  const readSequence = sql<number>`least(${body.sequence}, last_sequence)`;
  const { numUpdatedRows } = await database
    .updateTable('inboxEntries')
    .set({ readSequence })
    .where('threadId', '=', params.id)
    .where('userId', '=', userId)
    .where('readSequence', '<', readSequence)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await publishEvent(database, { type: 'inboxChanged', userIds: [userId] });
}
