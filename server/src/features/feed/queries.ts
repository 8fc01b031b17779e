import { sql, type RawBuilder } from 'kysely';
import type { Post } from '@boat-logging/core/feed/post';
import { POST_PAGE_SIZE, type PostPage } from '@boat-logging/core/feed/routes';
import { matchVisibleGroupPosts, selectVisiblePosts } from '../../access/feed-access';
import { selectFollowedIds } from '../../access/profile-access';
import type { Database } from '../../database/connect';
import { createNotFoundError, type RequestError } from '../../http/request-error';
import { loadPosts } from './load-posts';
import type { PostRow } from './tables';

/** The extra row shows whether another page follows. */
const ROW_LIMIT = POST_PAGE_SIZE + 1;
const FIRST_CURSOR = Number.MAX_SAFE_INTEGER;

export function createPostNotFoundError(): RequestError {
  return createNotFoundError('This post is no longer available');
}

async function loadPage(database: Database, rows: PostRow[]): Promise<PostPage> {
  return {
    posts: await loadPosts(database, rows.slice(0, POST_PAGE_SIZE)),
    nextCursor: rows[POST_PAGE_SIZE]?.sequence ?? null,
  };
}

/** Reads one post per followed user, and a page each from the groups and the latest authors. */
export async function getFeedPage(
  database: Database,
  viewerId: string,
  cursor = FIRST_CURSOR,
): Promise<PostPage> {
  const selectNewestPosts = (condition: RawBuilder<unknown>, limit = ROW_LIMIT) => sql`(
    select * from posts
    where ${condition} and sequence <= ${cursor} and not is_deleted
    order by sequence desc limit ${limit}
  )`;
  const isByFollowedUser = sql`author_id = followed.id and group_id is null`;
  const latestAuthorIds = sql`(
    select followed.id
    from ${selectFollowedIds(database, viewerId)} followed,
      lateral ${selectNewestPosts(isByFollowedUser, 1)} post
    order by sequence desc limit ${ROW_LIMIT}
  )`;
  const ownPosts = selectNewestPosts(sql`author_id = ${viewerId}`);
  const followedPosts = selectNewestPosts(isByFollowedUser);
  const groupPosts = selectNewestPosts(
    sql`group_id = membership.group_id and ${matchVisibleGroupPosts(viewerId)}`,
  );
  const { rows } = await sql<PostRow>`
    ${ownPosts}
    union
    select post.* from ${latestAuthorIds} followed, lateral ${followedPosts} post
    union
    select post.* from group_members membership, lateral ${groupPosts} post
    where membership.user_id = ${viewerId}
    order by sequence desc limit ${ROW_LIMIT}
  `.execute(database);
  return loadPage(database, rows);
}

export async function getAuthorPage(
  database: Database,
  viewerId: string,
  authorId: string,
  cursor = FIRST_CURSOR,
): Promise<PostPage> {
  const rows = await selectVisiblePosts(database, viewerId)
    .where('authorId', '=', authorId)
    .where('sequence', '<=', cursor)
    .orderBy('sequence', 'desc')
    .limit(ROW_LIMIT)
    .execute();
  return loadPage(database, rows);
}

/** Throws a 404 unless `viewerId` may see the post. */
export async function getPost(database: Database, viewerId: string, id: string): Promise<Post> {
  const rows = await selectVisiblePosts(database, viewerId).where('id', '=', id).execute();
  const [post] = await loadPosts(database, rows);
  if (!post) throw createPostNotFoundError();
  return post;
}
