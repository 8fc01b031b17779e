import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countStatuses, runConcurrently } from '../../../test/api-client';
import { setUpDirectChat, setUpGroupChat, signUpChatUser } from '../../../test/chat-client';
import { useTestServer } from '../../../test/use-test-server';
import { suspendUser } from '../moderation/operator-actions';

const POSITION = { lat: 50.7, lon: -1.3, sogKn: null, cogDeg: null, updatedAt: 1_800_000_000_000 };

const server = await useTestServer();

test('two users who open a chat at once get the same thread', async () => {
  const [ada, ben] = await runConcurrently(2, () => signUpChatUser(server, 'Skipper'));
  const [first, second] = await Promise.all([ada.openThread(ben), ben.openThread(ada)]);
  expect(first.status).toBe(200);
  expect(second.body).toEqual(first.body);
});

test('a message sent several times is stored and pushed once', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  const id = randomUUID();
  const responses = await runConcurrently(4, () => ada.sendMessage(threadId, 'Ahoy', { id }));
  await ada.sendMessage(threadId, 'Over');

  expect(countStatuses(responses)).toEqual({ 200: 4 });
  expect(await ben.getBodies(threadId)).toEqual(['Over', 'Ahoy']);
  expect((await ben.waitForPushes(2)).map(({ body }) => body).sort()).toEqual(['Ahoy', 'Over']);
});

test("reusing the id of another user's message does not reveal it", async () => {
  const { ada, threadId } = await setUpDirectChat(server);
  const { id } = (await ada.sendMessage(threadId, 'Private')).body;
  const other = await setUpDirectChat(server);
  expect((await other.ada.sendMessage(other.threadId, 'Ahoy', { id })).status).toBe(403);
});

test('a request for assistance carries its position and is pushed with high priority', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'Engine out', { kind: 'assist', position: POSITION });

  expect(await ben.getInbox()).toMatchObject([{ lastMessage: { position: POSITION } }]);
  expect(await ben.waitForPushes()).toMatchObject([
    {
      body: 'Assistance request: Engine out',
      priority: 'high',
      interruptionLevel: 'time-sensitive',
      data: { path: `/chat/${threadId}` },
    },
  ]);
});

test('a text never carries a position', async () => {
  const { ada, threadId } = await setUpDirectChat(server);
  expect(
    (await ada.sendMessage(threadId, 'Ahoy', { position: POSITION })).body.position,
  ).toBeNull();
});

test.each([
  ['blank', ' \n '],
  ['longer than 2,000 characters', 'a'.repeat(2001)],
])('a message that is %s is refused by field', async (_name, body) => {
  const { ada, threadId } = await setUpDirectChat(server);
  expect(await ada.sendMessage(threadId, body)).toMatchObject({
    status: 400,
    body: { fields: { body: expect.any(String) } },
  });
});

test('a hidden user can send and be answered', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.updateSettings({ visibility: 'hidden' });
  await ada.sendMessage(threadId, 'Ahoy');
  await ben.sendMessage((await ben.openThread(ada)).body.threadId, 'Hello');
  expect(await ada.getBodies(threadId)).toEqual(['Hello', 'Ahoy']);
});

test('a stranger cannot start a chat with a hidden user, even in a thread opened earlier', async () => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ben.updateSettings({ visibility: 'hidden' });
  expect((await ada.openThread(ben)).status).toBe(403);
  expect((await ada.sendMessage(threadId, 'Ahoy')).status).toBe(403);
});

test('hidden members of one group can start a direct chat', async () => {
  const { ada, ben } = await setUpGroupChat(server);
  const { threadId } = (await ada.openThread(ben)).body;
  expect((await ada.sendMessage(threadId, 'Ahoy')).status).toBe(200);
});

test('a group message is pushed to every member but its sender', async () => {
  const { ada, ben, cy, threadId } = await setUpGroupChat(server);
  await ada.sendMessage(threadId, 'Leaving at nine');
  for (const member of [ben, cy]) {
    expect(await member.waitForPushes()).toMatchObject([{ title: 'Ada in Rally' }]);
  }
  expect(ada.getPushes()).toEqual([]);
});

test('a member who leaves loses the chat and its unread messages', async () => {
  const { ada, ben, threadId } = await setUpGroupChat(server);
  await ada.sendMessage(threadId, 'Ahoy');
  await ben.request(`/groups/${threadId}/members/${ben.userId}`, {}, 'DELETE');

  expect((await ben.request(`/threads/${threadId}/messages`)).status).toBe(403);
  expect(await ben.getInbox()).toEqual([]);
  expect(await ben.getUnreadCount()).toBe(0);
});

test('a user over the limit for texts can still request assistance', async () => {
  const { ada, threadId } = await setUpDirectChat(server);
  const responses = await runConcurrently(121, () => ada.sendMessage(threadId, 'Ahoy'));
  expect(countStatuses(responses)).toEqual({ 200: 120, 429: 1 });
  expect((await ada.sendMessage(threadId, 'Help', { kind: 'assist' })).status).toBe(200);
});

test.each([
  [200, {}],
  [400, { body: 'Aground' }],
  [400, { position: { ...POSITION, lat: 50.8 } }],
])('a repeated id answers %i with the changes %j', async (expectedStatus, changes) => {
  const { ada, threadId } = await setUpDirectChat(server);
  const assist = { id: randomUUID(), kind: 'assist', position: POSITION };
  await ada.sendMessage(threadId, 'Engine out', assist);
  const { status } = await ada.sendMessage(threadId, 'Engine out', { ...assist, ...changes });
  expect(status).toBe(expectedStatus);
});

test.each(['text', 'assist'])('a suspended user cannot be sent the kind %s', async (kind) => {
  const { ada, ben, threadId } = await setUpDirectChat(server);
  await ada.sendMessage(threadId, 'Ahoy');
  await suspendUser(server.services, ben.userId);
  expect((await ada.sendMessage(threadId, 'Help', { kind })).status).toBe(403);
});
