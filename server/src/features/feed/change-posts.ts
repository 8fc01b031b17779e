import { uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { EMPTY_POST_MESSAGE, isPostEmpty, type PostContent } from '@boat-logging/core/feed/post';
import type { feedRoutes } from '@boat-logging/core/feed/routes';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { isGroupMember } from '../../access/community-access';
import type { Database, DatabaseTransaction } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, createForbiddenError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { countAttempt } from '../rate-limits/rate-limits';
import { loadPostPhotos } from './load-posts';
import { erasePost, lockPost, replacePostPhotos } from './post-rows';
import { pushGroupPost } from './push-group-post';
import { createPostNotFoundError } from './queries';
import type { PostRow } from './tables';

const MAX_SAVES_PER_HOUR = 60;

async function validateContent(database: Database, authorId: string, content: PostContent) {
  const { groupId, photos } = content;
  if (isPostEmpty(content)) throw createFieldError('body', EMPTY_POST_MESSAGE);
  if (uniqBy(photos, (photo) => photo.id).length < photos.length) {
    throw createFieldError('photos', 'A photo can be in a post only once');
  }
  if (groupId !== null && !(await isGroupMember(database, authorId, groupId))) {
    throw createFieldError('groupId', 'You are not in this group');
  }
}

async function isContentEqual(database: Database, post: PostRow, content: PostContent) {
  const photoIds = (await loadPostPhotos(database, [post.id])).map((photo) => photo.photoId);
  const newPhotoIds = content.photos.map((photo) => photo.id);
  return (
    post.body === content.body && post.groupId === content.groupId && isEqual(photoIds, newPhotoIds)
  );
}

/** Returns whether the post is new to its audience, which a resend or an edit of its text is not. */
async function upsertPost(
  transaction: DatabaseTransaction,
  { id, authorId, ...content }: PostContent & Pick<PostRow, 'id' | 'authorId'>,
  now: number,
): Promise<boolean> {
  const { body, groupId, photos } = content;
  const insertedPost = await transaction
    .insertInto('posts')
    .values({ id, authorId, body, groupId, createdAt: now, isDeleted: false })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (insertedPost) {
    await replacePostPhotos(transaction, insertedPost, photos);
    return true;
  }

  const post = await lockPost(transaction, id);
  if (post?.authorId !== authorId) throw createForbiddenError();
  if (post.isDeleted) throw createPostNotFoundError();
  if (await isContentEqual(transaction, post, content)) return false;
  await transaction
    .updateTable('posts')
    .set({ body, groupId, editedAt: now })
    .where('id', '=', id)
    .execute();
  await replacePostPhotos(transaction, post, photos);
  return groupId !== post.groupId;
}

export async function savePost(
  services: ServerServices,
  { userId: authorId, params: { id }, body }: RouteRequest<typeof feedRoutes.savePost>,
): Promise<void> {
  const { database, clock } = services;
  const post = { ...body, id, authorId, body: body.body.trim() };
  await validateContent(database, authorId, post);
  await countAttempt(services, [
    { key: ['postByUser', authorId], maxAttempts: MAX_SAVES_PER_HOUR, windowMs: HOUR_MS },
  ]);
  const isNewToAudience = await database
    .transaction()
    .execute((transaction) => upsertPost(transaction, post, clock.now()));
  if (isNewToAudience) await pushGroupPost(services, authorId, id);
}

export function deletePost(
  { database }: ServerServices,
  { userId, params }: RouteRequest<typeof feedRoutes.deletePost>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, params.id);
    if (!post) throw createPostNotFoundError();
    if (post.authorId !== userId) throw createForbiddenError();
    await erasePost(transaction, post);
  });
}
