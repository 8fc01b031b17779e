import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  countStatuses,
  createClient,
  generateEmail,
  PASSWORD,
  requestSignInCode,
  runConcurrently,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { useTestServer } from '../../../test/use-test-server';
import { getUserRow } from './users';

const server = await useTestServer();

function requestSignUp(fields) {
  return sendRequest(server, '/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    ...fields,
  });
}

function signIn(email, password, ipAddress = '192.0.2.1') {
  return sendRequest(server, '/auth/login', { email, password }, { 'x-forwarded-for': ipAddress });
}

async function signInWithCode(email, newPassword?) {
  const code = await requestSignInCode(server, email);
  const { body } = await sendRequest(server, '/auth/otp/verify', { email, code, newPassword });
  return createClient(server, body);
}

describe('sign-up', () => {
  test('a new account is hidden, nautical and unconfirmed, with Auto-Stop at 15 min', async () => {
    const email = generateEmail();
    const { body } = await requestSignUp({ email });
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      isEmailConfirmed: false,
      createdAt: expect.any(Number),
      displayName: '',
      visibility: 'hidden',
      nightlyEmail: false,
      autoStop: true,
      autoStopMinutes: 15,
      standby: true,
      units: 'nautical',
      timezone: 'UTC',
    });
  });

  test('the optional name and time zone are stored', async () => {
    const { body } = await requestSignUp({ displayName: ' Åsa ⛵ ', timezone: 'Asia/Kathmandu' });
    expect(body.user).toMatchObject({ displayName: 'Åsa ⛵', timezone: 'Asia/Kathmandu' });
  });

  test('the creation time comes from the domain clock', async () => {
    server.services.clock.advance(1000 * HOUR_MS);
    const requestedAt = server.services.clock.now();
    expect((await signUp(server)).user.createdAt).toBeGreaterThanOrEqual(requestedAt);
  });

  test('an address that differs only in case and outer spaces is taken', async () => {
    const { email } = await signUp(server);
    expect(await requestSignUp({ email: ` ${email.toUpperCase()} ` })).toMatchObject({
      status: 409,
      body: { fields: { email: 'This email already has an account' } },
    });
  });

  test('concurrent sign-ups with one address create one account', async () => {
    const email = generateEmail();
    const responses = await runConcurrently(5, () => requestSignUp({ email }));
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
  });

  test("the password is hashed with Argon2id at OWASP's cost", async () => {
    const { userId } = await signUp(server);
    const { passwordHash } = await getUserRow(server.services.database, userId);
    expect(passwordHash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });
});

describe('password sign-in', () => {
  test('the address ignores case and outer spaces', async () => {
    const { email, user } = await signUp(server);
    expect((await signIn(` ${email.toUpperCase()} `, PASSWORD)).body.user).toEqual(user);
  });

  test('an accented password matches in either Unicode form', async () => {
    const { body } = await requestSignUp({ password: 'Île de Bréhat'.normalize('NFC') });
    expect((await signIn(body.user.email, 'Île de Bréhat'.normalize('NFD'))).status).toBe(200);
  });

  test('a wrong password and an unknown address get the same error', async () => {
    const { email } = await signUp(server);
    const wrongPassword = await signIn(email, 'wrong');
    expect(wrongPassword.status).toBe(401);
    expect((await signIn(generateEmail(), PASSWORD)).body).toEqual(wrongPassword.body);
  });

  test('one client gets 10 wrong passwords, even concurrently', async () => {
    const { email } = await signUp(server);
    const responses = await runConcurrently(30, () => signIn(email, 'wrong'));
    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 20 });
  });

  test('a limited client is told how long to wait, and can sign in after that', async () => {
    const { email } = await signUp(server);
    await runConcurrently(10, () => signIn(email, 'wrong'));
    server.services.realClock.advance(5 * MINUTE_MS);

    const limited = await signIn(email, PASSWORD);
    expect(limited.body.message).toBe('Too many tries, try again in 10 min');
    server.services.realClock.advance(Number(limited.headers.get('retry-after')) * 1000);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test("one skipper's failures do not lock out others at the same IP address", async () => {
    const [first, second] = await runConcurrently(2, () => signUp(server));
    await runConcurrently(20, () => signIn(first.email, 'wrong'));
    expect((await signIn(second.email, PASSWORD)).status).toBe(200);
  });

  test('failures from one IP address do not lock out the owner elsewhere', async () => {
    const { email } = await signUp(server);
    await runConcurrently(110, () => signIn(email, 'wrong', '192.0.2.1'));
    expect((await signIn(email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  test('an account gets 100 wrong passwords over all IP addresses', async () => {
    const { email } = await signUp(server);
    const responses = await runConcurrently(105, (index) =>
      signIn(email, 'wrong', `192.0.2.${index}`),
    );
    expect(countStatuses(responses)).toEqual({ 401: 100, 429: 5 });
  });

  test('successful sign-ins do not count against the limit', async () => {
    const { email } = await signUp(server);
    for (let index = 0; index < 12; index++) {
      expect((await signIn(email, PASSWORD)).status).toBe(200);
    }
  });
});

describe('code sign-in', () => {
  test('an address without an account gets a confirmed one', async () => {
    const email = generateEmail();
    const client = await signInWithCode(email);
    expect(await client.pullRecord(client.userId)).toMatchObject({
      email,
      isEmailConfirmed: true,
      visibility: 'hidden',
    });
  });

  test('an unconfirmed account becomes confirmed', async () => {
    const { email, userId } = await signUp(server);
    expect((await signInWithCode(email)).user).toMatchObject({
      id: userId,
      isEmailConfirmed: true,
    });
  });

  test("an unconfirmed account's password stops working", async () => {
    const { email } = await signUp(server);
    await signInWithCode(email);
    expect((await signIn(email, PASSWORD)).status).toBe(401);
  });

  test("an unconfirmed account's other sessions end", async () => {
    const firstSession = await signUp(server);
    await signInWithCode(firstSession.email);
    expect(await firstSession.isAuthenticated()).toBe(false);
  });

  test('a password sign-in that races the code sign-in keeps no session', async () => {
    const { email } = await signUp(server);
    const code = await requestSignInCode(server, email);
    const passwordSignIns = Array.from({ length: 10 }, () => signIn(email, PASSWORD));
    await Promise.race(passwordSignIns);
    const { body } = await sendRequest(server, '/auth/otp/verify', { email, code });
    await Promise.all(passwordSignIns);

    const sessions = server.services.database.selectFrom('sessions').select('id');
    expect(await sessions.where('userId', '=', body.user.id).execute()).toHaveLength(1);
  });

  test('a confirmed account keeps its password and other sessions', async () => {
    const firstSession = await signInWithCode(generateEmail(), PASSWORD);
    await signInWithCode(firstSession.email);
    expect(await firstSession.isAuthenticated()).toBe(true);
    expect((await signIn(firstSession.email, PASSWORD)).status).toBe(200);
  });

  test('a new password replaces the old one', async () => {
    const { email } = await signInWithCode(generateEmail(), PASSWORD);
    await signInWithCode(email, 'a new password');
    expect((await signIn(email, PASSWORD)).status).toBe(401);
    expect((await signIn(email, 'a new password')).status).toBe(200);
  });

  test('a new password ends the other sessions', async () => {
    const firstSession = await signInWithCode(generateEmail(), PASSWORD);
    const secondSession = await signInWithCode(firstSession.email, 'a new password');
    expect(await firstSession.isAuthenticated()).toBe(false);
    expect(await secondSession.isAuthenticated()).toBe(true);
  });
});
