import { afterAll, describe, expect, test } from 'vitest';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import {
  countStatuses,
  generateEmail,
  PASSWORD,
  requestSignInCode,
  runConcurrently,
  sendRequest,
} from '../../../test/api-client';
import { signUpBoater } from '../../../test/boater';
import { LIVE_OPTIONS } from '../../../test/sharing-client';
import { getInvitations, sendInvitation } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';
import { buildServer } from '../../build-server';
import { getSignUpLimits } from '../accounts/account-limits';

const server = await useTestServer();
const secondInstance = await buildServer(server.services);
const servers = [server, { url: await secondInstance.listen({ host: '127.0.0.1', port: 0 }) }];
afterAll(() => secondInstance.close());

/** Alternates between the two servers. Every request comes from one address, as in a marina. */
function sendToServer(index, path, body, user?) {
  const headers = user ? { authorization: `Bearer ${user.accessToken}` } : {};
  return sendRequest(servers[index % 2], path, body, headers);
}

/** `prepare` returns the function that makes one attempt, with a wrong secret unless `isCorrect`. */
const limitCases = [
  {
    name: 'wrong passwords',
    limit: 10,
    status: 401,
    prepare:
      ({ email }, isCorrect) =>
      (index) =>
        sendToServer(index, '/auth/login', { email, password: isCorrect ? PASSWORD : 'wrong' }),
  },
  {
    name: 'wrong sign-in codes',
    limit: 15,
    status: 400,
    async prepare({ email }, isCorrect) {
      const code = await requestSignInCode(server, email);
      return (index) =>
        sendToServer(index, '/auth/otp/verify', { email, code: isCorrect ? code : '0' });
    },
  },
  {
    name: 'wrong group codes',
    limit: 10,
    status: 400,
    async prepare(user, isCorrect) {
      const { inviteCode } = await (await signUpBoater(server)).createGroup();
      const body = {
        code: isCorrect ? inviteCode : 'AAAAAAAA',
        boatId: null,
        isPositionShared: false,
      };
      return (index) => sendToServer(index, '/groups/join', body, user);
    },
  },
  {
    name: 'wrong invitation codes',
    limit: 15,
    status: 400,
    async prepare(user, isCorrect) {
      const owner = await signUpBoater(server);
      await sendInvitation(owner, owner.boat, user.email);
      const [{ id }] = await getInvitations(user);
      const code = isCorrect ? server.getLatestCode(user.email) : '0';
      return (index) => sendToServer(index, `/invitations/${id}/accept`, { code }, user);
    },
  },
  {
    name: 'code emails',
    limit: 5,
    status: 200,
    prepare:
      ({ email }) =>
      (index) =>
        sendToServer(index, '/auth/otp', { email }),
  },
  {
    name: 'invitation emails',
    limit: 5,
    status: 200,
    prepare: (user) => (index) =>
      sendToServer(
        index,
        `/boats/${user.boat.entityId}/invitations`,
        { email: 'crew@example.com' },
        user,
      ),
  },
  {
    name: 'float plans',
    limit: 20,
    status: 200,
    prepare: (user) => async (index) => {
      const plan = {
        graceMinutes: 60,
        contactEmail: 'shore@example.com',
        peopleAboard: 2,
        plan: '',
      };
      const dueAt = server.services.clock.now() + HOUR_MS;
      const entries = [user.buildLink({ kind: 'floatPlan', ...plan, ...LIVE_OPTIONS }, { dueAt })];
      const { body } = await sendToServer(index, '/sync/push', { entries }, user);
      return { status: body.outcomes[0].error?.statusCode ?? 200 };
    },
  },
];

describe.each(limitCases)('the limit on $name', ({ limit, status, prepare }) => {
  async function exceedLimit() {
    return runConcurrently(limit + 2, await prepare(await signUpBoater(server), false));
  }

  test('holds across two servers', async () => {
    expect(countStatuses(await exceedLimit())).toEqual({ [status]: limit, 429: 2 });
  });

  test('does not lock out another user at the same address', async () => {
    await exceedLimit();
    const sendAttempt = await prepare(await signUpBoater(server), true);
    expect((await sendAttempt(0)).status).toBe(200);
  });
});

test('the limit on sign-ups from one address holds across two servers', async () => {
  const ipAddress = '192.0.2.1';
  const signUpFromAddress = (index) =>
    sendRequest(
      servers[index % 2],
      '/auth/signup',
      { email: generateEmail(), password: PASSWORD },
      { 'x-forwarded-for': ipAddress },
    );
  // Thousands of password hashes take too long, so the counter starts 2 below the limit.
  const { database } = server.services;
  const [{ maxAttempts }] = getSignUpLimits(ipAddress);
  await database.deleteFrom('rateLimitCounters').execute();
  await signUpFromAddress(0);
  await database
    .updateTable('rateLimitCounters')
    .set({ attemptCount: maxAttempts - 2 })
    .execute();

  expect(countStatuses(await runConcurrently(4, signUpFromAddress))).toEqual({ 200: 2, 429: 2 });
});
