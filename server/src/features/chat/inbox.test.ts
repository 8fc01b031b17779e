import { expect, test } from 'vitest';
import { runConcurrently } from '../../../test/api-client';
import { setUpDirectChat, setUpGroupChat, signUpChatUser } from '../../../test/chat-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

test('a chat without messages is in no inbox', async () => {
  const { ada, ben } = await setUpDirectChat(server);
  expect(await ada.getInbox()).toEqual([]);
  expect(await ben.getInbox()).toEqual([]);
});

test('the inbox lists the most recently active thread first, with its unread count', async () => {
  const { ada, ben, threadId: groupId } = await setUpGroupChat(server);
  await ada.sendMessage(groupId, 'First');
  await ada.sendMessage((await ada.openThread(ben)).body.threadId, 'Second');
  await ada.sendMessage(groupId, 'Third');
  expect(await ben.getInbox()).toMatchObject([
    { title: 'Rally', unreadCount: 2, lastMessage: { body: 'Third' } },
    { title: 'Ada', unreadCount: 1, lastMessage: { body: 'Second' } },
  ]);
  expect(await ben.getUnreadCount()).toBe(3);
});

test("a user's own messages are not unread", async () => {
  const { ada, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'Ahoy');
  expect(await ada.getUnreadCount()).toBe(0);
});

test('a late read marker does not make messages unread again', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await runConcurrently(3, () => ada.sendMessage(threadId, 'Ahoy'));
  await ben.markRead(threadId, 2);
  await ben.markRead(threadId, 1);
  expect(await ben.getUnreadCount()).toBe(1);
});

test('a read marker does not cover future messages', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'First');
  await ben.markRead(threadId, 1000);
  await ada.sendMessage(threadId, 'Second');
  expect(await ben.getUnreadCount()).toBe(1);
});

test('a message that arrives between two pages causes no gap and no repeat', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await runConcurrently(45, () => ada.sendMessage(threadId, 'Ahoy'));
  const path = `/threads/${threadId}/messages`;
  const { body: firstPage } = await ben.request(path);
  await ada.sendMessage(threadId, 'Late');
  const { body: lastPage } = await ben.request(`${path}?cursor=${firstPage.nextCursor}`);

  const sequences = [...firstPage.items, ...lastPage.items].map(({ sequence }) => sequence);
  expect(sequences).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
  expect(lastPage.nextCursor).toBeNull();
});

test('the pages of the inbox list every thread once', async () => {
  const ada = await signUpChatUser(server, 'Ada');
  const expectedIds = [];
  for (const peer of await runConcurrently(32, () => signUpChatUser(server, 'Peer'))) {
    const { threadId } = (await peer.openThread(ada)).body;
    await peer.sendMessage(threadId, 'Ahoy');
    expectedIds.unshift(threadId);
  }
  const { body: firstPage } = await ada.request('/inbox');
  const { body: lastPage } = await ada.request(`/inbox?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
});
