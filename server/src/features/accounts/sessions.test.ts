import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  createClient,
  PASSWORD,
  runConcurrently,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

function refreshSession({ refreshToken }) {
  return sendRequest(server, '/auth/refresh', { refreshToken });
}

function signOut({ refreshToken }) {
  return sendRequest(server, '/auth/logout', { refreshToken });
}

describe('access token', () => {
  test('its subject is the user id', async () => {
    const { accessToken, userId } = await signUp(server);
    expect(decodeJwt(accessToken).sub).toBe(userId);
  });

  test('it expires after 15 min of real time', async () => {
    const client = await signUp(server);
    server.services.realClock.advance(15 * MINUTE_MS);
    expect(await client.isAuthenticated()).toBe(false);
  });

  test('it expires even if it has been verified before', async () => {
    const client = await signUp(server);
    expect(await client.isAuthenticated()).toBe(true);
    server.services.realClock.advance(15 * MINUTE_MS);
    expect(await client.isAuthenticated()).toBe(false);
  });

  test('advancing the domain clock does not expire it', async () => {
    const client = await signUp(server);
    server.services.clock.advance(5000 * DAY_MS);
    expect(await client.isAuthenticated()).toBe(true);
  });

  test.each([
    [
      'signed with another key',
      (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
    ],
    ['unsigned', (claims) => new UnsecuredJWT(claims).encode()],
    ['not a JWT', () => 'not.a.jwt'],
  ])('it is refused if %s', async (_description, createToken) => {
    const session = await signUp(server);
    const accessToken = await createToken(decodeJwt(session.accessToken));
    expect(await createClient(server, { ...session, accessToken }).isAuthenticated()).toBe(false);
  });
});

describe('refresh', () => {
  test('a session that is used once a year never expires', async () => {
    let client = await signUp(server);
    for (let year = 0; year < 3; year++) {
      server.services.realClock.advance(365 * DAY_MS);
      client = createClient(server, (await refreshSession(client)).body);
    }
    expect(await client.isAuthenticated()).toBe(true);
  });

  test('a session expires after 400 days without use', async () => {
    const client = await signUp(server);
    server.services.realClock.advance(400 * DAY_MS);
    expect((await refreshSession(client)).status).toBe(401);
  });

  test('a lost reply signs no one out, however late the retry', async () => {
    const client = await signUp(server);
    await refreshSession(client);
    server.services.realClock.advance(200 * DAY_MS);
    expect((await refreshSession(client)).status).toBe(200);
  });

  test('concurrent requests return the same new refresh token', async () => {
    const client = await signUp(server);
    const [first, second] = await runConcurrently(2, () => refreshSession(client));
    expect(first.status).toBe(200);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const client = await signUp(server);
    await refreshSession((await refreshSession(client)).body);
    expect((await refreshSession(client)).status).toBe(401);
  });

  test('the stored value cannot be used as a refresh token', async () => {
    const { userId } = await signUp(server);
    const { tokenHash } = await server.services.database
      .selectFrom('sessions')
      .select('tokenHash')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    for (const encoding of ['utf8', 'base64url']) {
      expect(
        (await refreshSession({ refreshToken: tokenHash.toString(encoding) })).status,
      ).not.toBe(200);
    }
  });
});

describe('sign-out', () => {
  test('both tokens stop working at once', async () => {
    const client = await signUp(server);
    await signOut(client);
    expect(await client.isAuthenticated()).toBe(false);
    expect((await refreshSession(client)).status).toBe(401);
  });

  test('it ends the session after a lost refresh reply', async () => {
    const client = await signUp(server);
    const lostReply = await refreshSession(client);
    await signOut(client);
    expect((await refreshSession(lostReply.body)).status).toBe(401);
  });

  test("the user's other phones stay signed in", async () => {
    const client = await signUp(server);
    const { body } = await sendRequest(server, '/auth/login', {
      email: client.email,
      password: PASSWORD,
    });
    await signOut(body);
    expect(await client.isAuthenticated()).toBe(true);
  });

  test('repeating it succeeds', async () => {
    const client = await signUp(server);
    await signOut(client);
    expect((await signOut(client)).status).toBe(200);
  });
});
