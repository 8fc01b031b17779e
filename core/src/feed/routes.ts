import { Type, type Static } from 'typebox';
import { EmptyObject, IdParams, Nullable, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { Post, PostContent } from './post';

export const POST_PAGE_SIZE = 20;

const Cursor = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
const PageQuery = StrictObject({ cursor: Type.Optional(Cursor) });

const PostPage = StrictObject({ posts: Type.Array(Post), nextCursor: Nullable(Cursor) });
export type PostPage = Static<typeof PostPage>;

export const feedRoutes = {
  getFeed: {
    method: 'GET',
    url: '/feed',
    summary: 'List the posts of the user, of those they follow and of their groups, newest first',
    query: PageQuery,
    response: PostPage,
  },
  getAuthorPosts: {
    method: 'GET',
    url: '/profiles/:id/posts',
    summary: "List one author's posts that the user can see, newest first",
    params: IdParams,
    query: PageQuery,
    response: PostPage,
  },
  getPost: {
    method: 'GET',
    url: '/posts/:id',
    summary: 'Get a post',
    params: IdParams,
    response: Post,
  },
  savePost: {
    method: 'PUT',
    url: '/posts/:id',
    summary: "Create a post, or replace the content of one's own. Idempotent",
    params: IdParams,
    body: PostContent,
    response: EmptyObject,
  },
  deletePost: {
    method: 'DELETE',
    url: '/posts/:id',
    summary: "Delete one's own post. Idempotent",
    params: IdParams,
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
