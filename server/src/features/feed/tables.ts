import type { GeneratedAlways, Selectable } from 'kysely';

interface PostTable {
  id: string;
  /** Orders the feed, and is its paging cursor. */
  sequence: GeneratedAlways<number>;
  authorId: string;
  groupId: string | null;
  body: string;
  createdAt: number;
  editedAt: number | null;
  /** A deleted post keeps an empty row, so that a late resend cannot restore it. */
  isDeleted: boolean;
}
export type PostRow = Selectable<PostTable>;

export interface FeedTables {
  follows: { followerId: string; followedId: string };
  posts: PostTable;
  postPhotos: { postId: string; index: number; photoId: string; width: number; height: number };
}
