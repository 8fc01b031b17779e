import { expect, test } from 'vitest';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { setUpDirectChat } from '../../../test/chat-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function setUpMessage(fields = {}) {
  const chat = await setUpDirectChat(server);
  const { id } = (await chat.ada.sendMessage(chat.threadId, 'Berth 4', fields)).body;
  return { ...chat, id };
}

test('the sender can edit a message after 14 minutes', async () => {
  const { ada, ben, threadId, id } = await setUpMessage();
  server.services.clock.advance(14 * MINUTE_MS);
  expect((await ada.editMessage(id, 'Berth 5')).body.editedAt).toEqual(expect.any(Number));
  expect(await ben.getBodies(threadId)).toEqual(['Berth 5']);
});

test('a message cannot be changed after 15 minutes', async () => {
  const { ada, id } = await setUpMessage();
  server.services.clock.advance(15 * MINUTE_MS + 1);
  expect((await ada.editMessage(id, 'Berth 5')).status).toBe(409);
  expect((await ada.deleteMessage(id)).status).toBe(409);
});

test('the recipient cannot change a message', async () => {
  const { ben, id } = await setUpMessage();
  expect((await ben.editMessage(id, 'Berth 5')).status).toBe(403);
  expect((await ben.deleteMessage(id)).status).toBe(403);
});

test('a deleted message has no text or position, and is not unread', async () => {
  const position = { lat: 50, lon: -1, sogKn: null, cogDeg: null, updatedAt: Date.now() };
  const { ada, ben, id } = await setUpMessage({ kind: 'assist', position });
  await ada.deleteMessage(id);
  expect(await ben.getInbox()).toMatchObject([
    { unreadCount: 0, lastMessage: { isDeleted: true, body: '', position: null } },
  ]);
});

test('neither an edit nor a resend restores a deleted message', async () => {
  const { ada, ben, threadId, id } = await setUpMessage();
  await ada.deleteMessage(id);
  await ada.editMessage(id, 'Berth 5');
  await ada.sendMessage(threadId, 'Berth 4', { id });
  expect(await ben.getBodies(threadId)).toEqual(['']);
});
