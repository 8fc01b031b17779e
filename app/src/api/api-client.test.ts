import { syncRoutes } from '@boat-logging/core/sync/routes';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../../../server/test/api-client';
import { loseResponse, setUpTestPhones } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';

const { server, signUpWithBoat } = await setUpTestPhones();

const expireAccessTokens = () => server.services.realClock.advance(DAY_MS);
const isSessionExpired = (phone) => firstValueFrom(phone.account.isSessionExpired$);
const sendEmptyPush = (phone) =>
  phone.account.api.sendRequest(syncRoutes.push, { body: { entries: [] } });

test('concurrent requests with an expired access token share one refresh', async () => {
  const { phone } = await signUpWithBoat();
  expireAccessTokens();

  await Promise.all([sendEmptyPush(phone), sendEmptyPush(phone), sendEmptyPush(phone)]);

  expect(phone.getRequests('/auth/refresh')).toHaveLength(1);
});

test('concurrent requests also share a refresh that fails', async () => {
  const { phone } = await signUpWithBoat();
  const body = { statusCode: 401, code: 'invalid_token', message: 'Sign in to continue' };
  phone.interceptRequests('/sync/push', async () => Response.json(body, { status: 401 }));
  phone.interceptRequests('/auth/refresh', loseResponse);

  await Promise.allSettled([sendEmptyPush(phone), sendEmptyPush(phone), sendEmptyPush(phone)]);

  expect(phone.getRequests('/auth/refresh')).toHaveLength(1);
});

test('refreshed tokens survive a restart', async () => {
  const { phone } = await signUpWithBoat();
  // The second refresh invalidates the refresh token of the sign-up.
  for (let refreshCount = 0; refreshCount < 2; refreshCount++) {
    expireAccessTokens();
    await sendEmptyPush(phone);
  }

  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();

  expect(await sendEmptyPush(relaunched)).toEqual({ outcomes: [], receipts: [] });
});

test.each([
  ['a lost response', loseResponse],
  ["a captive portal's 401", async () => new Response('<html>Log in</html>', { status: 401 })],
  [
    'a server error',
    async () => Response.json({ statusCode: 500, code: 'internal', message: '' }, { status: 500 }),
  ],
])('%s to a refresh does not end the session', async (_name, interceptor) => {
  const { phone } = await signUpWithBoat();
  const restoreLink = phone.interceptRequests('/auth/refresh', interceptor);
  expireAccessTokens();
  await expect(sendEmptyPush(phone)).rejects.toThrow();

  restoreLink();

  expect(await sendEmptyPush(phone)).toEqual({ outcomes: [], receipts: [] });
});

describe('a session whose refresh token is refused', () => {
  async function expireSession() {
    const { phone, email, boatId } = await signUpWithBoat();
    server.services.realClock.advance(1000 * DAY_MS);
    await phone.runSync();
    phone.device.requests.length = 0;
    return { phone, email, boatId };
  }

  test('is reported as expired', async () => {
    const { phone } = await expireSession();

    expect(await isSessionExpired(phone)).toBe(true);
  });

  test('sends no more requests', async () => {
    const { phone } = await expireSession();

    await phone.runSync();

    expect(phone.device.requests).toEqual([]);
  });

  test('still records trips after a restart', async () => {
    const { phone, boatId } = await expireSession();
    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();

    await recordTrip(relaunched, boatId);

    expect(await relaunched.getTrips()).toMatchObject([{ syncState: 'pending' }]);
  });

  test('sends what it recorded once the user signs in again', async () => {
    const { phone, email, boatId } = await expireSession();
    await recordTrip(phone, boatId);

    await phone.auth.signIn({ email, password: PASSWORD });
    await phone.runSync();

    expect(await isSessionExpired(phone)).toBe(false);
    expect(await phone.getTrips()).toMatchObject([{ syncState: 'synced' }]);
  });

  test('keeps its running trip when the user signs in again', async () => {
    const { phone, email, boatId } = await expireSession();
    await phone.account.recorder.startTrip(boatId);

    await phone.auth.signIn({ email, password: PASSWORD });

    expect(await phone.getActiveTrip()).toMatchObject({ boatId });
  });
});
