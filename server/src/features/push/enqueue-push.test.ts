import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  createClient,
  PASSWORD,
  runConcurrently,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { runPeriodicTasks } from '../../jobs/periodic-tasks';
import { enqueuePush } from './enqueue-push';
import { sendQueuedPushes } from './send-queued-pushes';

const server = await useTestServer();
const { services, pushService } = server;
const { faults } = pushService;
const CONTENT = { title: 'Ana', body: 'Sundowners at six?', path: '/chat/1' };

const generateToken = () => `ExponentPushToken[${randomUUID()}]`;
const getPushes = (token) => pushService.pushes.filter(({ to }) => to === token);
const getRows = (table, token) =>
  services.database.selectFrom(table).selectAll().where('token', '=', token).execute();

async function registerDevice(client, token = generateToken()) {
  expect((await client.request('/push-token', { token }, 'PUT')).status).toBe(200);
  return { ...client, token };
}

const createDevice = async () => registerDevice(await signUp(server));

/** Resolves once the result of the first attempt is stored. */
async function pushTo({ userId, token }, overrides = {}) {
  await enqueuePush(services, { userIds: [userId], ...CONTENT, ...overrides });
  await vi.waitUntil(
    async () =>
      (await getRows('queuedPushes', token)).every(
        (row) => row.attemptCount > 0 && row.leaseExpiresAt === 0,
      ),
    { timeout: 10_000 },
  );
}

async function pushDuringOutage(device, overrides?) {
  faults.isUnavailable = true;
  await pushTo(device, overrides);
  faults.isUnavailable = false;
}

function runTasksAfter(minutes) {
  services.realClock.advance(minutes * MINUTE_MS);
  return runPeriodicTasks(services);
}

beforeEach(() => {
  server.logLines.length = 0;
});

test('a push is sent without waiting for the periodic tasks', async () => {
  const device = await createDevice();
  await pushTo(device);
  expect(getPushes(device.token)).toMatchObject([
    { title: 'Ana', body: CONTENT.body, data: { path: '/chat/1' }, channelId: 'messages' },
  ]);
});

test("a push reaches each of the user's phones and no other", async () => {
  const [device, otherDevice] = [await createDevice(), await createDevice()];
  const { body } = await sendRequest(server, '/auth/login', {
    email: device.email,
    password: PASSWORD,
  });
  const secondDevice = await registerDevice(createClient(server, body));
  await pushTo(device);
  const pushCounts = [device, secondDevice, otherDevice].map(
    ({ token }) => getPushes(token).length,
  );
  expect(pushCounts).toEqual([1, 1, 0]);
});

test('an urgent push has high priority, its own channel and a short ttl', async () => {
  const device = await createDevice();
  await pushTo(device, { isUrgent: true });
  expect(getPushes(device.token)).toMatchObject([
    { priority: 'high', channelId: 'assists', sound: 'default', ttl: expect.closeTo(1800, -2) },
  ]);
});

test('a long text is truncated between characters to fit the payload', async () => {
  const device = await createDevice();
  await pushTo(device, { title: '🌊'.repeat(2000), body: '🌊'.repeat(2000) });
  expect(getPushes(device.token)).toMatchObject([{ body: `${'🌊'.repeat(199)}…` }]);
});

test('a malformed token is refused', async () => {
  const client = await signUp(server);
  const { body } = await client.request('/push-token', { token: 'abc' }, 'PUT');
  expect(body).toMatchObject({ statusCode: 400, fields: { token: expect.any(String) } });
});

test("a session's new token replaces its old one", async () => {
  const oldDevice = await createDevice();
  const device = await registerDevice(oldDevice);
  await pushTo(device);
  expect([oldDevice, device].map(({ token }) => getPushes(token).length)).toEqual([0, 1]);
});

test('a token receives only the pushes of the account that registered it last', async () => {
  const firstDevice = await createDevice();
  await pushDuringOutage(firstDevice, { title: 'Queued for the first account' });
  const device = await registerDevice(await signUp(server), firstDevice.token);
  await pushTo(firstDevice, { title: 'For the first account' });
  await pushTo(device, { title: 'For the second account' });
  await runTasksAfter(1);
  expect(getPushes(device.token)).toMatchObject([{ title: 'For the second account' }]);
});

test('registering the same token again keeps its queued pushes', async () => {
  const device = await createDevice();
  await pushDuringOutage(device);
  await registerDevice(device, device.token);
  await runTasksAfter(1);
  expect(getPushes(device.token)).toHaveLength(1);
});

test('signing out stops queued and later pushes', async () => {
  const device = await createDevice();
  await pushDuringOutage(device);
  await sendRequest(server, '/auth/logout', { refreshToken: device.refreshToken });
  await pushTo(device);
  await runTasksAfter(1);
  expect(getPushes(device.token)).toEqual([]);
});

test('an urgent push is not retried after its ttl', async () => {
  const device = await createDevice();
  await pushDuringOutage(device, { isUrgent: true });
  await runTasksAfter(31);
  expect(getPushes(device.token)).toEqual([]);
});

test('concurrent senders send each queued push once', async () => {
  const { token } = await createDevice();
  const expiresAt = services.realClock.now() + MINUTE_MS;
  const row = { ...CONTENT, token, isUrgent: false, dueAt: 0, expiresAt };
  await services.database.insertInto('queuedPushes').values(Array(450).fill(row)).execute();
  await runConcurrently(4, () => sendQueuedPushes(services));
  expect(getPushes(token)).toHaveLength(450);
});

test("a crashed process's push is sent only once its lease expires", async () => {
  const device = await createDevice();
  await pushDuringOutage(device);
  services.realClock.advance(MINUTE_MS);
  const pushSender = { sendPushes: () => Promise.reject(new Error('Crashed')) };
  await expect(sendQueuedPushes({ ...services, pushSender })).rejects.toThrow('Crashed');

  await runTasksAfter(1);
  expect(getPushes(device.token)).toHaveLength(0);
  await runTasksAfter(2);
  expect(getPushes(device.token)).toHaveLength(1);
});

test('a rejected push is not retried', async () => {
  const device = await createDevice();
  faults.ticketErrors.set(device.token, 'InvalidCredentials');
  await pushTo(device);
  expect(await getRows('queuedPushes', device.token)).toEqual([]);
});

async function pushWithError(faultName, errorCode) {
  const device = await createDevice();
  faults[faultName].set(device.token, errorCode);
  await pushDuringOutage(device);
  await runTasksAfter(1);
  await runTasksAfter(15);
  return device.token;
}

test.each([
  ['ticketErrors', 'DeviceNotRegistered', 0],
  ['receiptErrors', 'DeviceNotRegistered', 0],
  ['ticketErrors', 'InvalidCredentials', 1],
  ['receiptErrors', 'InvalidCredentials', 1],
])('%s of %s leave %i tokens', async (faultName, errorCode, expectedCount) => {
  const token = await pushWithError(faultName, errorCode);
  expect(await getRows('pushTokens', token)).toHaveLength(expectedCount);
});

test.each(['ticketErrors', 'receiptErrors'])(
  '%s are logged without the token',
  async (faultName) => {
    const token = await pushWithError(faultName, 'InvalidCredentials');
    expect(server.logLines.join()).toContain('InvalidCredentials');
    expect(server.logLines.join()).not.toContain(token);
  },
);
