import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { createNotFoundError } from '../http/request-error';
import type { ServerServices } from '../services';
import { matchBlockBetween } from './community-access';
import { selectFollowedIds } from './profile-access';

export function requireFeedEnabled({ settings }: ServerServices): void {
  if (!settings.flags.feedEnabled) throw createNotFoundError('The feed is switched off');
}

/** An SQL predicate on `posts`. Both `viewerId` and the author must still be in the group. */
export function matchVisibleGroupPosts(viewerId: string) {
  // A scalar subquery runs per post. With `exists`, the planner reads all posts of all members.
  return sql<boolean>`(
    posts.group_id in (select group_id from group_members where user_id = ${viewerId})
    and (
      select users.suspended_at is null
      from group_members join users on users.id = group_members.user_id
      where group_members.group_id = posts.group_id and users.id = posts.author_id
    ) is true
    and not ${matchBlockBetween(viewerId, sql.ref('posts.authorId'))}
  )`;
}

export function selectVisiblePosts(database: Database, viewerId: string) {
  return database
    .selectFrom('posts')
    .selectAll('posts')
    .where('isDeleted', '=', false)
    .where((eb) =>
      eb.or([
        eb('authorId', '=', viewerId),
        eb('groupId', 'is', null).and('authorId', 'in', selectFollowedIds(database, viewerId)),
        matchVisibleGroupPosts(viewerId),
      ]),
    );
}

export async function isOnVisiblePost(
  database: Database,
  viewerId: string,
  photoId: string,
): Promise<boolean> {
  const postIds = database.selectFrom('postPhotos').select('postId').where('photoId', '=', photoId);
  const post = await selectVisiblePosts(database, viewerId)
    .where('id', 'in', postIds)
    .executeTakeFirst();
  return post !== undefined;
}
