import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setUpTestPhones } from '../../test/test-phone';
import { updateBoat } from '../features/boats/actions';

const POLL_OPTIONS = { timeout: 20_000 };
const RENAMED_BOATS = [{ name: 'Petrel', syncState: 'synced' }];

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

// RxJS schedules with setInterval, so polls and retries run only when a test advances the time.
beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());

async function renameBoatOnSecondPhone() {
  const { phone, email, boatId } = await signUpWithBoat();
  const secondPhone = await signInOnNewPhone(email);
  await updateBoat(secondPhone.account, boatId, { name: 'Petrel' });
  await secondPhone.runSync();
  return phone;
}

async function renameBoatOffline() {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  await updateBoat(phone.account, boatId, { name: 'Petrel' });
  await phone.account.sync.requestSync();
  return phone;
}

test('a local write starts a sync', async () => {
  const { phone, boatId } = await signUpWithBoat();

  await updateBoat(phone.account, boatId, { name: 'Petrel' });

  await expect.poll(phone.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
});

test('reconnecting starts a sync', async () => {
  const phone = await renameBoatOffline();

  phone.setOnline(true);

  await expect.poll(phone.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
});

test('a background launch sends what is queued', async () => {
  const phone = await renameBoatOffline();

  const relaunched = phone.relaunchApp((device) => device.isForeground$.next(false));

  await expect.poll(relaunched.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
});

test('returning to the foreground starts a sync', async () => {
  const phone = await renameBoatOnSecondPhone();

  phone.device.isForeground$.next(false);
  phone.device.isForeground$.next(true);

  await expect.poll(phone.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
});

test('the app polls in the foreground', async () => {
  const phone = await renameBoatOnSecondPhone();

  vi.advanceTimersByTime(MINUTE_MS);

  await expect.poll(phone.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
});

test('the app does not poll in the background', async () => {
  const phone = await renameBoatOnSecondPhone();
  phone.device.isForeground$.next(false);
  phone.device.requests.length = 0;

  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(phone.device.requests).toEqual([]);
});

test.each([429, 503])(
  'a push refused with status %i many times is still retried',
  async (status) => {
    const phone = await renameBoatOffline();
    const restoreServer = phone.interceptRequests('/sync/push', async () =>
      Response.json({ statusCode: status, code: 'busy', message: 'Try later' }, { status }),
    );
    for (let attempt = 0; attempt < 20; attempt++) await phone.runSync();

    restoreServer();
    vi.advanceTimersByTime(2 * MINUTE_MS);

    await expect.poll(phone.getBoats, POLL_OPTIONS).toMatchObject(RENAMED_BOATS);
  },
);

test('a bounded wait ends although the server never responds', async () => {
  const { phone } = await signUpWithBoat();
  phone.interceptRequests('/sync/pull', () => new Promise(() => {}));

  const attempt = phone.account.sync.requestSyncWithin(1000);
  await vi.advanceTimersByTimeAsync(1000);
  await attempt;

  expect((await phone.getSyncStatus()).isSyncing).toBe(true);
});

test('the status reports unsent changes while offline', async () => {
  const phone = await renameBoatOffline();

  expect(await phone.getSyncStatus()).toMatchObject({ isOnline: false, pendingCount: 1 });
});
