import { sql } from 'kysely';
import { formatCsv } from '@boat-logging/core/csv/csv';
import type { Database } from '../../database/connect';
import { formatUtcTime, getPhotoPath } from './archive-format';

export async function formatPostsCsv(database: Database, userId: string): Promise<string> {
  const photoIds = sql<string[]>`array(
    select photo_id from post_photos where post_id = posts.id order by index
  )`;
  const posts = await database
    .selectFrom('posts')
    .leftJoin('groups', 'groups.id', 'posts.groupId')
    .select(['posts.createdAt', 'body', 'groups.name as groupName', photoIds.as('photoIds')])
    .where('authorId', '=', userId)
    .where('isDeleted', '=', false)
    .orderBy('sequence')
    .execute();
  return formatCsv(
    [
      { header: 'Time (UTC)', getValue: (post) => formatUtcTime(post.createdAt) },
      { header: 'Group', getValue: (post) => post.groupName },
      { header: 'Text', getValue: (post) => post.body },
      { header: 'Photos', getValue: (post) => post.photoIds.map(getPhotoPath).join(' ') },
    ],
    posts,
  );
}

/** Only the messages that the user sent. */
export async function formatMessagesCsv(database: Database, userId: string): Promise<string> {
  const messages = await database
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .leftJoin('groups', 'groups.id', 'threads.groupId')
    .leftJoin('users as peer', (join) =>
      join.on(sql<boolean>`peer.id in (first_user_id, second_user_id) and peer.id != sender_id`),
    )
    .select([
      'sentAt',
      'body',
      'position',
      'groups.name as groupName',
      'peer.displayName as peerName',
    ])
    .where('senderId', '=', userId)
    .where('isDeleted', '=', false)
    .orderBy('sentAt')
    .execute();
  return formatCsv(
    [
      { header: 'Time (UTC)', getValue: (message) => formatUtcTime(message.sentAt) },
      { header: 'To', getValue: (message) => message.groupName ?? message.peerName },
      { header: 'Text', getValue: (message) => message.body },
      { header: 'Latitude', getValue: (message) => message.position?.lat ?? null },
      { header: 'Longitude', getValue: (message) => message.position?.lon ?? null },
    ],
    messages,
  );
}
