import type { Post } from '@boat-logging/core/feed/post';
import type { Database } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { loadProfiles } from '../profiles/load-profiles';
import type { PostRow } from './tables';

async function loadGroupNames(database: Database, groupIds: string[]) {
  const groups = await database
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('id', '=', matchAnyId(groupIds))
    .execute();
  return new Map(groups.map(({ id, name }) => [id, name]));
}

export function loadPostPhotos(database: Database, postIds: string[]) {
  return database
    .selectFrom('postPhotos')
    .selectAll()
    .where('postId', '=', matchAnyId(postIds))
    .orderBy('index')
    .execute();
}

/** Adds the author, the group and the photos to each row. It checks no access. */
export async function loadPosts(database: Database, rows: PostRow[]): Promise<Post[]> {
  const authorIds = rows.map((row) => row.authorId);
  const groupIds = rows.flatMap((row) => row.groupId ?? []);
  const postIds = rows.map((row) => row.id);
  const [profiles, groupNames, postPhotos] = await Promise.all([
    loadProfiles(database, authorIds),
    loadGroupNames(database, groupIds),
    loadPostPhotos(database, postIds),
  ]);

  return rows.flatMap(({ id, authorId, groupId, body, createdAt, editedAt }) => {
    const author = profiles.get(authorId);
    if (!author) return [];
    const group =
      groupId === null ? null : { id: groupId, name: groupNames.get(groupId) ?? 'A former group' };
    const photos = postPhotos
      .filter(({ postId }) => postId === id)
      .map(({ photoId, width, height }) => ({ id: photoId, width, height }));
    return { id, author, group, body, photos, createdAt, editedAt };
  });
}
