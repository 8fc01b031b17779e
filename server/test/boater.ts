import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildEntry, buildUserUpdate } from './entries';
import { signUpSharer } from './sharing-client';

/** A user with a boat, who can use Nearby and groups. */
export async function signUpBoater(server, { visibility = 'hidden', boatName = 'Curlew' } = {}) {
  const sharer = await signUpSharer(server);
  const { userId, boat, request, applyEntries } = sharer;
  const { database, clock } = server.services;
  const membership = { boatId: boat.entityId, isPositionShared: true };
  await applyEntries(
    buildUserUpdate(userId, { visibility }),
    buildEntry('boat.update', boat, { name: boatName }),
  );

  async function requestBody(path, body?, method?) {
    const response = await request(path, body, method);
    expect(response).toMatchObject({ status: 200 });
    return response.body;
  }

  return {
    ...sharer,
    hideProfile: () => applyEntries(buildUserUpdate(userId, { visibility: 'hidden' })),
    blockUser: (other) =>
      database
        .insertInto('blocks')
        .values({ blockerId: userId, blockedId: other.userId })
        .execute(),
    suspendAccount: () =>
      database
        .updateTable('users')
        .set({ suspendedAt: clock.now() })
        .where('id', '=', userId)
        .execute(),
    findNearby: async ({ lat, lon }) => (await requestBody('/nearby', { lat, lon })).vessels,
    searchBoats: async (name) =>
      (await requestBody(`/public-boats?name=${encodeURIComponent(name)}`)).profiles,
    createGroup: (fields = {}) =>
      requestBody('/groups', {
        requestId: randomUUID(),
        name: 'Solent Rally',
        description: '',
        ...membership,
        ...fields,
      }),
    joinGroup: (code, fields = {}) => request('/groups/join', { code, ...membership, ...fields }),
    getGroups: async () => (await requestBody('/groups')).groups,
    getVessels: async (group) => (await requestBody(`/groups/${group.id}`)).vessels,
    updateMembership: (group, fields) => request(`/groups/${group.id}/membership`, fields, 'PATCH'),
    renewCode: (group) => request(`/groups/${group.id}/invite-code`, {}),
    removeMember: (group, member) =>
      request(`/groups/${group.id}/members/${member.userId}`, {}, 'DELETE'),
  };
}
