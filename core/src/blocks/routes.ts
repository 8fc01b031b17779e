import { Type } from 'typebox';
import { EmptyObject, IdParams, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { Profile } from '../profiles/profile';

export const blockRoutes = {
  getBlockedUsers: {
    method: 'GET',
    url: '/blocks',
    summary: 'List the users that the user has blocked',
    response: StrictObject({ profiles: Type.Array(Profile) }),
  },
  blockUser: {
    method: 'PUT',
    url: '/blocks/:id',
    summary: 'Block a user. Neither then sees or reaches the other',
    params: IdParams,
    response: EmptyObject,
  },
  unblockUser: {
    method: 'DELETE',
    url: '/blocks/:id',
    summary: 'Unblock a user',
    params: IdParams,
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
