import { Type, type Static } from 'typebox';
import { EmptyObject, IdParams, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { Profile } from './profile';

const ProfileDetail = StrictObject({
  profile: Profile,
  followerCount: Type.Integer(),
  followingCount: Type.Integer(),
  canFollow: Type.Boolean(),
  /** Whether the viewer follows this user. */
  isFollowed: Type.Boolean(),
  /** Whether the viewer has blocked this user. */
  isBlocked: Type.Boolean(),
});
export type ProfileDetail = Static<typeof ProfileDetail>;

export const profileRoutes = {
  getProfile: {
    method: 'GET',
    url: '/profiles/:id',
    summary: 'Get the profile of a user who is public, shares a boat or group, or sent a message',
    params: IdParams,
    response: ProfileDetail,
  },
  getFollows: {
    method: 'GET',
    url: '/follows',
    summary: 'List whom the user follows, and suggest others',
    response: StrictObject({ followed: Type.Array(Profile), suggested: Type.Array(Profile) }),
  },
  followUser: {
    method: 'PUT',
    url: '/follows/:id',
    summary: 'Follow a user who is public or shares a boat or a group. Idempotent',
    params: IdParams,
    response: EmptyObject,
  },
  unfollowUser: {
    method: 'DELETE',
    url: '/follows/:id',
    summary: 'Stop following a user. Idempotent',
    params: IdParams,
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
