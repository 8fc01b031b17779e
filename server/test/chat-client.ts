import { randomUUID } from 'node:crypto';
import { signUp } from './api-client';
import { buildUserUpdate } from './entries';
import { waitUntil } from './socket-client';

/** A user with a boat and a registered push token. */
export async function signUpChatUser(server, displayName, visibility = 'public') {
  const client = await signUp(server);
  const { userId, request } = client;
  const boat = await client.createBoat();
  const updateSettings = (fields) => client.applyEntries(buildUserUpdate(userId, fields));
  await updateSettings({ displayName, visibility });
  const token = `ExponentPushToken[${userId}]`;
  await request('/push-token', { token }, 'PUT');
  const getPushes = () =>
    server.pushService.pushes.filter(
      ({ to, data }) => to === token && data.path.startsWith('/chat/'),
    );

  return {
    ...client,
    membership: { boatId: boat.entityId, isPositionShared: true },
    updateSettings,
    openThread: (peer) => request(`/users/${peer.userId}/thread`, {}, 'PUT'),
    sendMessage: (threadId, body, fields = {}) =>
      request(`/threads/${threadId}/messages`, {
        id: randomUUID(),
        kind: 'text',
        body,
        position: null,
        ...fields,
      }),
    editMessage: (id, body) => request(`/messages/${id}`, { body }, 'PATCH'),
    deleteMessage: (id) => request(`/messages/${id}`, {}, 'DELETE'),
    markRead: (threadId, sequence) => request(`/threads/${threadId}/read`, { sequence }, 'PUT'),
    blockUser: (peer) => request(`/blocks/${peer.userId}`, {}, 'PUT'),
    unblockUser: (peer) => request(`/blocks/${peer.userId}`, {}, 'DELETE'),
    getBodies: async (threadId) =>
      (await request(`/threads/${threadId}/messages`)).body.items.map(({ body }) => body),
    getInbox: async () => (await request('/inbox')).body.items,
    getUnreadCount: async () => (await request('/inbox/unread-count')).body.unreadCount,
    getPushes,
    async waitForPushes(count = 1) {
      await waitUntil(() => getPushes().length >= count);
      return getPushes();
    },
  };
}

export async function setUpDirectChat(server) {
  const [ada, ben] = await Promise.all(['Ada', 'Ben'].map((name) => signUpChatUser(server, name)));
  const { threadId } = (await ada.openThread(ben)).body;
  return { ada, ben, threadId };
}

/** Three hidden users in the group "Rally". */
export async function setUpGroupChat(server) {
  const [ada, ben, cy] = await Promise.all(
    ['Ada', 'Ben', 'Cy'].map((name) => signUpChatUser(server, name, 'hidden')),
  );
  const details = { requestId: randomUUID(), name: 'Rally', description: '' };
  const { body: group } = await ada.request('/groups', { ...details, ...ada.membership });
  for (const member of [ben, cy]) {
    await member.request('/groups/join', { code: group.inviteCode, ...member.membership });
  }
  return { ada, ben, cy, threadId: group.id };
}
