import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpDirectChat, setUpGroupChat } from '../../../test/chat-client';
import { connectSocket } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

test('a block closes the direct chat for both users', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'Ahoy');
  await ben.sendMessage(threadId, 'Hello');
  await ben.blockUser(ada);
  for (const user of [ada, ben]) {
    expect((await user.sendMessage(threadId, 'Again')).status).toBe(403);
    expect(await user.getInbox()).toEqual([]);
    expect(await user.getUnreadCount()).toBe(0);
  }
});

test('a block ends an open subscription to the direct chat', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  const socket = await connectSocket(server, ada);
  expect(await socket.subscribe(`thread:${threadId}`)).toBe('subscribed');
  await ben.blockUser(ada);
  expect(await socket.waitForEvent(`thread:${threadId}`, 'denied')).toEqual({ type: 'denied' });
});

test("in a group, a block hides the two users' messages from each other only", async () => {
  const { ada, ben, cy, threadId } = await setUpGroupChat(server);
  await ada.sendMessage(threadId, 'From Ada');
  await ben.blockUser(ada);
  await ben.sendMessage(threadId, 'From Ben');
  expect(await ada.getBodies(threadId)).toEqual(['From Ada']);
  expect(await ada.getInbox()).toMatchObject([
    { unreadCount: 0, lastMessage: { body: 'From Ada' } },
  ]);
  expect(await ben.getBodies(threadId)).toEqual(['From Ben']);
  expect(await cy.getBodies(threadId)).toEqual(['From Ben', 'From Ada']);
});

test("a blocked user's group message arrives by neither socket nor push", async () => {
  const { ada, ben, cy, threadId } = await setUpGroupChat(server);
  const socket = await connectSocket(server, cy);
  await socket.subscribe(`thread:${threadId}`);
  await cy.blockUser(ada);
  await ada.sendMessage(threadId, 'From Ada');
  await ben.sendMessage(threadId, 'From Ben');

  await socket.waitForEvent(`thread:${threadId}`, 'messageChanged');
  expect(socket.getEvents(`thread:${threadId}`, 'messageChanged')).toMatchObject([
    { message: { body: 'From Ben' } },
  ]);
  expect(await cy.waitForPushes()).toMatchObject([{ body: 'From Ben' }]);
});

test('only the blocker is told of the block', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ben.blockUser(ada);
  expect((await ben.request('/blocks')).body.profiles).toMatchObject([{ displayName: 'Ada' }]);
  expect((await ben.request(`/threads/${threadId}`)).body.isPeerBlocked).toBe(true);
  expect((await ada.request('/blocks')).body.profiles).toEqual([]);
  expect((await ada.request(`/threads/${threadId}`)).body.message).toBe('Not allowed');
});

test('unblocking restores the chat with its history', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'Ahoy');
  await ben.blockUser(ada);
  await ben.unblockUser(ada);
  await ada.sendMessage(threadId, 'Again');
  expect(await ben.getBodies(threadId)).toEqual(['Again', 'Ahoy']);
});

test('the blocked user cannot remove the block', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ben.blockUser(ada);
  await ada.unblockUser(ben);
  expect((await ada.sendMessage(threadId, 'Ahoy')).status).toBe(403);
});

test('blocking oneself or an unknown user is refused', async () => {
  const { ada } = await setUpDirectChat(server);
  expect((await ada.blockUser(ada)).status).toBe(403);
  expect((await ada.blockUser({ userId: randomUUID() })).status).toBe(404);
});
