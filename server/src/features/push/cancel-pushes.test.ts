import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpGroupChat } from '../../../test/chat-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
server.pushService.faults.isUnavailable = true;

async function getQueuedBodies({ userId }) {
  const pushes = await server.services.database
    .selectFrom('queuedPushes')
    .select('body')
    .where('token', '=', `ExponentPushToken[${userId}]`)
    .execute();
  return pushes.map(({ body }) => body);
}

test('deleting a message cancels its queued push', async () => {
  const { ada, cy, threadId } = await setUpGroupChat(server);
  const { id } = (await ada.sendMessage(threadId, 'Deleted')).body;
  await ada.sendMessage(threadId, 'Kept');
  await ada.deleteMessage(id);
  expect(await getQueuedBodies(cy)).toEqual(['Kept']);
});

test('deleting a post cancels its queued push', async () => {
  const { ada, cy, threadId: groupId } = await setUpGroupChat(server);
  const path = `/posts/${randomUUID()}`;
  await ada.request(path, { body: 'Anchored', photos: [], groupId }, 'PUT');
  expect(await getQueuedBodies(cy)).toEqual(['Anchored']);
  await ada.request(path, {}, 'DELETE');
  expect(await getQueuedBodies(cy)).toEqual([]);
});

test('a block cancels the queued pushes between the two users only', async () => {
  const { ada, ben, cy, threadId } = await setUpGroupChat(server);
  await ada.sendMessage(threadId, 'From Ada');
  await ben.sendMessage(threadId, 'From Ben');
  await cy.sendMessage(threadId, 'From Cy');
  await cy.blockUser(ben);
  for (const user of [ben, cy]) expect(await getQueuedBodies(user)).toEqual(['From Ada']);
  expect(await getQueuedBodies(ada)).toContain('From Ben');
});
