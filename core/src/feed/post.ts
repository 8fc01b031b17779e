import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, Timestamp, Uuid } from '../api/primitives';
import { PhotoReference } from '../photos/photo';
import { Profile } from '../profiles/profile';

export const POST_MAX_LENGTH = 1000;
export const POST_MAX_PHOTO_COUNT = 6;
export const EMPTY_POST_MESSAGE = 'Write something or add a photo';

export const PostContent = StrictObject({
  body: Type.String({ maxLength: POST_MAX_LENGTH }),
  photos: Type.Array(PhotoReference, { maxItems: POST_MAX_PHOTO_COUNT }),
  /** Null addresses the post to the author's followers. */
  groupId: Nullable(Uuid),
});
export type PostContent = Static<typeof PostContent>;

export const Post = StrictObject({
  id: Uuid,
  author: Profile,
  group: Nullable(StrictObject({ id: Uuid, name: Type.String() })),
  body: Type.String(),
  photos: Type.Array(PhotoReference),
  createdAt: Timestamp,
  editedAt: Nullable(Timestamp),
});
export type Post = Static<typeof Post>;

export function isPostEmpty({ body, photos }: Pick<PostContent, 'body' | 'photos'>): boolean {
  return body.trim() === '' && photos.length === 0;
}
