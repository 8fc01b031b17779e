import { setTimeout } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { signUp } from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { buildServer } from '../../build-server';
import { enqueuePush } from './enqueue-push';

const server = await useTestServer();
const PUSH_LATENCY_MS = 2000;

/** A second instance with a push in flight, and a second push queued behind it. */
async function startSendingInstance() {
  const { userId, request } = await signUp(server);
  await request('/push-token', { token: `ExponentPushToken[${userId}]` }, 'PUT');
  const sendPushes = vi.fn(async (messages) => {
    await setTimeout(PUSH_LATENCY_MS);
    return server.services.pushSender.sendPushes(messages);
  });
  const services = { ...server.services, pushSender: { sendPushes } };
  const instance = await buildServer(services);
  await instance.ready();

  const push = { userIds: [userId], body: '', path: '/' };
  await enqueuePush(services, { ...push, title: 'In flight' });
  await vi.waitFor(() => expect(sendPushes).toHaveBeenCalled(), { timeout: 15_000 });
  await enqueuePush(services, { ...push, title: 'Queued' });
  return instance;
}

test('a shutdown finishes the push in flight and starts no other', async () => {
  const instance = await startSendingInstance();

  await instance.close();

  const rows = await server.services.database.selectFrom('queuedPushes').selectAll().execute();
  expect(rows).toMatchObject([{ title: 'Queued', attemptCount: 0 }]);
});
