import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { countStatuses, runConcurrently, sendRequest, signUp } from '../../../test/api-client';
import { uploadPhoto } from '../../../test/photo-client';
import { connectSocket, openSocket } from '../../../test/socket-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

function getRemainingCount({ headers }) {
  return Number(headers.get('x-ratelimit-remaining'));
}

function fetchFrom(ipAddress, path) {
  return fetch(server.url + path, { headers: { 'x-forwarded-for': ipAddress } });
}

test("a user's requests share one counter, which others at their address do not use", async () => {
  const [user, neighbour] = await runConcurrently(2, () => signUp(server));
  expect(getRemainingCount(await user.request('/groups'))).toBe(5999);
  expect(getRemainingCount(await user.request('/inbox'))).toBe(5998);
  expect(getRemainingCount(await neighbour.request('/inbox'))).toBe(5999);
});

test('public pages share one counter per address', async () => {
  expect(getRemainingCount(await fetchFrom('192.0.2.1', '/w/unknown'))).toBe(59_999);
  expect(getRemainingCount(await fetchFrom('192.0.2.1', '/share/unknown'))).toBe(59_998);
  expect(getRemainingCount(await fetchFrom('192.0.2.2', '/w/unknown'))).toBe(59_999);
});

test('the IPv6 addresses of one network share a counter', async () => {
  await fetchFrom('2001:db8::1', '/config');
  expect(getRemainingCount(await fetchFrom('2001:db8::2', '/config'))).toBe(59_998);
});

test('password sign-in has a lower rate than other public routes', async () => {
  expect(getRemainingCount(await sendRequest(server, '/auth/login', {}))).toBe(2999);
});

test('a request past its rate is told when to try again', async () => {
  const user = await signUp(server);
  const requestImage = () => user.request(`/trips/${randomUUID()}/image?isWholeTrack=true`);
  expect(countStatuses(await runConcurrently(60, requestImage))).toEqual({ 404: 60 });
  const { body, headers } = await requestImage();
  expect(body).toEqual({
    statusCode: 429,
    code: 'rate_limited',
    message: 'Too many tries, try again in 1 min',
  });
  expect(Number(headers.get('retry-after'))).within(1, 60);
});

test('a user can send 240 uploads a minute', async () => {
  const user = await signUp(server);
  const responses = await runConcurrently(241, () => uploadPhoto(server, user, 'invalid-id', 'x'));
  expect(countStatuses(responses)).toEqual({ 400: 240, 429: 1 });
});

test("a user's 51st socket is closed, and the others go on", async () => {
  const user = await signUp(server);
  const sockets = await runConcurrently(50, () => connectSocket(server, user));
  const extraSocket = await openSocket(server);
  extraSocket.sendFrame({ kind: 'authenticate', accessToken: user.accessToken });
  expect(await extraSocket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
  expect(await sockets.at(-1).subscribe('user')).toBe('subscribed');
});
