import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { startLocalPushService } from '../../../../dev/server/local-push-service';
import { createExpoPushSender } from './expo-push-sender';

function buildMessage(name) {
  return { token: `ExpoPushToken[${name}]`, title: 'Ana', body: 'Hello', path: '/', ttlMs: 1000 };
}

test('a token of another Expo project does not fail its batch', async () => {
  const { origin, faults, close } = await startLocalPushService();
  onTestFinished(close);
  const messages = ['a', 'b', 'c', 'd', 'e'].map(buildMessage);
  faults.otherProjectTokens.add(messages[1].token);
  faults.ticketErrors.set(messages[1].token, 'InvalidCredentials');

  const tickets = await createExpoPushSender({ origin }).sendPushes(messages);

  expect(tickets.map(({ status }) => status)).toEqual([
    'accepted',
    'rejected',
    'accepted',
    'accepted',
    'accepted',
  ]);
});

test('an unanswered request times out and is retryable', async () => {
  const server = fastify({ forceCloseConnections: true }).post('/*', () => new Promise(() => {}));
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const tickets = await createExpoPushSender({ origin, timeoutMs: 100 }).sendPushes([
    buildMessage('a'),
  ]);

  expect(tickets).toEqual([{ status: 'retryable', reason: expect.stringContaining('Timeout') }]);
});
