import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { MARKERS } from '../access-fixture';
import { POSITION } from '../sharing-client';
import { getRefusalStatuses, SIGNED_IN } from './statuses';

const MEMBERSHIP = { boatId: null, isPositionShared: false };

export function getCommunityCases({ owner, publicUser, users, group, postId }) {
  const groupParams = { id: group.id };
  const groupMemberStatuses = getRefusalStatuses(404, ['blockedUser', 'coowner']);
  const ownerParams = { id: owner.userId };
  const publicUserCase = { statuses: SIGNED_IN, params: { id: publicUser.userId } };

  return {
    'POST /nearby': { statuses: SIGNED_IN, body: { lat: POSITION.lat, lon: POSITION.lon } },
    'GET /public-boats': {
      statuses: SIGNED_IN,
      query: '?name=Curlew',
      rightfulReply: publicUser.userId,
    },

    'GET /groups': { statuses: SIGNED_IN, rightfulReply: group.id },
    'GET /groups/:id': {
      statuses: groupMemberStatuses,
      params: groupParams,
      rightfulReply: MARKERS.latitude,
    },
    'POST /groups': {
      statuses: SIGNED_IN,
      prepare: () => ({
        body: { requestId: randomUUID(), name: 'Rally', description: '', ...MEMBERSHIP },
      }),
    },
    'POST /groups/join': {
      statuses: SIGNED_IN,
      prepare: async () => ({
        body: { code: (await publicUser.createGroup()).inviteCode, ...MEMBERSHIP },
      }),
    },
    'PATCH /groups/:id/membership': {
      statuses: groupMemberStatuses,
      params: groupParams,
      body: { isPositionShared: true },
    },
    'POST /groups/:id/invite-code': {
      statuses: { ...getRefusalStatuses(404), blockedUser: 403, coowner: 403 },
      params: groupParams,
      body: {},
    },
    'DELETE /groups/:id/members/:userId': {
      statuses: { ...getRefusalStatuses(404), blockedUser: 403, coowner: 403 },
      params: { id: group.id, userId: publicUser.userId },
      async prepare() {
        const { body } = await owner.request(`/groups/${group.id}`);
        await publicUser.joinGroup(body.group.inviteCode);
      },
    },

    'GET /profiles/:id': {
      statuses: getRefusalStatuses(404, ['coowner']),
      params: ownerParams,
      rightfulReply: MARKERS.displayName,
    },
    'GET /follows': {
      statuses: SIGNED_IN,
      rightfulUser: users.coowner,
      rightfulReply: MARKERS.displayName,
    },
    'PUT /follows/:id': {
      statuses: getRefusalStatuses(404, ['coowner']),
      params: ownerParams,
      rightfulUser: users.coowner,
    },
    'DELETE /follows/:id': publicUserCase,
    'GET /blocks': { statuses: SIGNED_IN, rightfulReply: users.blockedUser.userId },
    'PUT /blocks/:id': {
      ...publicUserCase,
      prepare: (caller) =>
        onTestFinished(() => caller.request(`/blocks/${publicUser.userId}`, {}, 'DELETE')),
    },
    'DELETE /blocks/:id': { statuses: SIGNED_IN, params: ownerParams },

    'GET /feed': { statuses: SIGNED_IN, rightfulReply: MARKERS.post },
    'GET /profiles/:id/posts': {
      statuses: SIGNED_IN,
      params: ownerParams,
      rightfulReply: MARKERS.post,
    },
    'GET /posts/:id': {
      statuses: getRefusalStatuses(404, ['coowner']),
      params: { id: postId },
      rightfulReply: MARKERS.post,
    },
    'PUT /posts/:id': {
      statuses: getRefusalStatuses(403),
      body: { body: 'Edited', photos: [], groupId: null },
      prepare: async () => ({ params: { id: await owner.createPost() } }),
    },
    'DELETE /posts/:id': {
      statuses: getRefusalStatuses(403),
      prepare: async () => ({ params: { id: await owner.createPost() } }),
    },
    'POST /abuse-reports': {
      statuses: getRefusalStatuses(404, ['coowner']),
      body: { target: { kind: 'post', id: postId }, reason: 'spam' },
      rightfulUser: users.coowner,
    },
  };
}
