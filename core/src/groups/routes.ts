import { Type } from 'typebox';
import { EmptyObject, IdParams, StrictObject, StrictPartial, Uuid } from '../api/primitives';
import type { Route } from '../api/route';
import { Vessel } from '../positions/vessel';
import { Group, GroupDetails, Membership } from './group';

export const groupRoutes = {
  getGroups: {
    method: 'GET',
    url: '/groups',
    summary: "List the user's groups",
    response: StrictObject({ groups: Type.Array(Group) }),
  },
  getGroup: {
    method: 'GET',
    url: '/groups/:id',
    summary: "Get a group and its members' vessels",
    params: IdParams,
    response: StrictObject({ group: Group, vessels: Type.Array(Vessel) }),
  },
  createGroup: {
    method: 'POST',
    url: '/groups',
    summary: 'Create a group. Repeating it with the same requestId creates no second group',
    body: StrictObject({ requestId: Uuid, ...GroupDetails.properties, ...Membership.properties }),
    response: Group,
  },
  joinGroup: {
    method: 'POST',
    url: '/groups/join',
    summary: 'Join a group by its invite code, in any case and with any spacing',
    body: StrictObject({ code: Type.String({ maxLength: 64 }), ...Membership.properties }),
    response: Group,
  },
  updateMembership: {
    method: 'PATCH',
    url: '/groups/:id/membership',
    summary: "Change the user's boat in a group, or whether the group sees its position",
    params: IdParams,
    body: StrictPartial(Membership),
    response: Group,
  },
  renewInviteCode: {
    method: 'POST',
    url: '/groups/:id/invite-code',
    summary: 'Replace the invite code, as the owner',
    params: IdParams,
    body: EmptyObject,
    response: Group,
  },
  removeGroupMember: {
    method: 'DELETE',
    url: '/groups/:id/members/:userId',
    summary: 'Leave a group, or remove a member as the owner',
    params: StrictObject({ id: Uuid, userId: Uuid }),
    response: EmptyObject,
  },
} as const satisfies Record<string, Route>;
