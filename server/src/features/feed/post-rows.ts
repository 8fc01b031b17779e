import type { PhotoReference } from '@boat-logging/core/photos/photo';
import type { DatabaseTransaction } from '../../database/connect';
import { releasePhoto, retainPhoto } from '../photos/photo-rows';
import { cancelContentPushes } from '../push/cancel-pushes';
import type { PostRow } from './tables';

export function lockPost(
  transaction: DatabaseTransaction,
  id: string,
): Promise<PostRow | undefined> {
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Throws a 403 if a photo belongs to another user than the author. */
export async function replacePostPhotos(
  transaction: DatabaseTransaction,
  { id: postId, authorId }: PostRow,
  photos: PhotoReference[],
): Promise<void> {
  const previousPhotos = await transaction
    .deleteFrom('postPhotos')
    .where('postId', '=', postId)
    .returning('photoId')
    .execute();
  for (const { photoId } of previousPhotos) await releasePhoto(transaction, photoId);
  for (const [index, { id: photoId, width, height }] of photos.entries()) {
    await retainPhoto(transaction, authorId, photoId);
    await transaction
      .insertInto('postPhotos')
      .values({ postId, index, photoId, width, height })
      .execute();
  }
}

/** The caller holds the post's lock. */
export async function erasePost(transaction: DatabaseTransaction, post: PostRow): Promise<void> {
  await replacePostPhotos(transaction, post, []);
  await cancelContentPushes(transaction, post.id);
  await transaction
    .updateTable('posts')
    .set({ body: '', groupId: null, isDeleted: true })
    .where('id', '=', post.id)
    .execute();
}
