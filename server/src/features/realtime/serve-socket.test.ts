import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@boat-logging/core/realtime/protocol';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { PASSWORD, sendRequest, signUp } from '../../../test/api-client';
import { connectSocket, openSocket } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

const server = await useTestServer();

/** Call it before opening a socket. Returns the function that runs the next heartbeat. */
function controlHeartbeat() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return () => vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
}

test('an invalid token is refused', async () => {
  const socket = await openSocket(server);

  socket.sendFrame({ kind: 'authenticate', accessToken: 'invalid' });

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.unauthorized);
});

test('a subscription before authentication is refused', async () => {
  const socket = await openSocket(server);

  socket.sendFrame({ kind: 'subscribe', channel: 'user' });

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
});

test("signing out closes that session's socket and no other", async () => {
  const user = await signUp(server);
  const signIn = await sendRequest(server, '/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  const socket = await connectSocket(server, user);
  const otherSocket = await connectSocket(server, signIn.body);

  await user.request('/auth/logout', { refreshToken: user.refreshToken });

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.unauthorized);
  expect(await otherSocket.subscribe('user')).toBe('subscribed');
});

describe('a heartbeat', () => {
  test('reaches the client as a frame', async () => {
    const runHeartbeat = controlHeartbeat();
    const { socket, frames } = await connectSocket(server, await signUp(server));

    runHeartbeat();

    await once(socket, 'message');
    expect(frames.at(-1)).toEqual({ kind: 'heartbeat' });
  });

  test('closes a socket that never authenticated', async () => {
    const runHeartbeat = controlHeartbeat();
    const socket = await openSocket(server);

    runHeartbeat();

    expect(await socket.waitForClose()).toBe(CLOSE_CODES.unauthorized);
  });

  test('closes a socket whose token has expired', async () => {
    const runHeartbeat = controlHeartbeat();
    const socket = await connectSocket(server, await signUp(server));

    server.services.realClock.advance(HOUR_MS);
    runHeartbeat();

    expect(await socket.waitForClose()).toBe(CLOSE_CODES.unauthorized);
  });

  test('terminates a socket that did not answer the previous one', async () => {
    const runHeartbeat = controlHeartbeat();
    const socket = await connectSocket(server, await signUp(server), { autoPong: false });

    runHeartbeat();
    runHeartbeat();

    expect(await socket.waitForClose()).toBe(ABNORMAL_CLOSURE);
  });
});

const buildSubscribe = () =>
  JSON.stringify({ kind: 'subscribe', channel: `thread:${randomUUID()}` });

test.each([
  ['malformed JSON', ['{']],
  ['an unknown channel', ['{"kind":"subscribe","channel":"thread:1"}']],
  ['a 33rd subscription', Array.from({ length: 33 }, buildSubscribe)],
  ['too many frames', Array(201).fill('{"kind":"subscribe","channel":"user"}')],
])('a socket is closed for %s', async (_name, messages) => {
  const { socket, waitForClose } = await connectSocket(server, await signUp(server));

  for (const message of messages) socket.send(message);

  expect(await waitForClose()).toBe(CLOSE_CODES.policyViolation);
});

test('a valid frame over the size limit closes the socket', async () => {
  const { socket, waitForClose } = await connectSocket(server, await signUp(server));

  socket.send(buildSubscribe().padEnd(2049));

  expect(await waitForClose()).toBe(MESSAGE_TOO_BIG);
});
