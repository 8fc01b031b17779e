import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { generateEmail, PASSWORD } from '../../../server/test/api-client';
import { setUpTestPhones, silenceWarnings } from '../../test/test-phone';
import { createFixes, recordTrip } from '../../test/test-voyages';
import { NetworkError } from '../api/errors';

const { server, createPhone, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

describe('launching', () => {
  async function relaunchWithLockedSecureStore() {
    silenceWarnings();
    const { phone } = await signUpWithBoat();
    let getItem;
    const relaunched = phone.relaunchApp(({ services }) => {
      getItem = vi.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Locked'));
    });
    await relaunched.waitUntilLoaded();
    getItem.mockRestore();
    return relaunched;
  }

  test('a fresh install is signed out', async () => {
    const phone = createPhone();

    await phone.waitUntilLoaded();

    expect(phone.state).toEqual({ status: 'signedOut' });
  });

  test('a stored session opens with no network', async () => {
    const { phone, boatId } = await signUpWithBoat();

    const relaunched = phone.relaunchApp((device) => device.isOnline$.next(false));
    await relaunched.waitUntilLoaded();

    expect(await relaunched.getBoats()).toMatchObject([{ id: boatId }]);
  });

  test('a session that outlived its database in a reinstall is cleared', async () => {
    const { phone } = await signUpWithBoat();
    rmSync(join(phone.directory, `account-${phone.account.userId}.db`));

    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();

    expect(relaunched.state).toEqual({ status: 'signedOut' });
    expect(await relaunched.device.services.secureStore.getItem('session')).toBeNull();
  });

  test('a secure store read error can be retried and signs no one out', async () => {
    const phone = await relaunchWithLockedSecureStore();
    expect(phone.state.status).toBe('error');

    phone.state.retry();

    await expect.poll(() => phone.state.status).toBe('signedIn');
  });

  test('a secure store read error is retried in the foreground', async () => {
    const phone = await relaunchWithLockedSecureStore();

    phone.device.isForeground$.next(true);

    await expect.poll(() => phone.state.status).toBe('signedIn');
  });

  test('fixes while signed out turn location updates off', async () => {
    const phone = createPhone((device) => (device.isUpdatingLocation = true));

    await phone.deliverFixes(createFixes(phone.device.now));

    expect(phone.device.isUpdatingLocation).toBe(false);
  });
});

describe('signing in', () => {
  test('a new user need not wait for a pull', async () => {
    const phone = createPhone();
    phone.interceptRequests('/sync/pull', () => Promise.reject(new TypeError('Network error')));

    await phone.auth.signUp({ email: generateEmail(), password: PASSWORD });

    expect((await phone.getSyncStatus()).hasPulled).toBe(true);
  });

  test('an address and a mailed code work as people type them', async () => {
    const { email } = await signUpWithBoat();
    const phone = createPhone();
    const typedEmail = ` ${email.toUpperCase()} `;
    await phone.auth.requestSignInCode({ email: typedEmail });
    const code = await vi.waitFor(() => server.getLatestCode(email));

    await phone.auth.signInWithCode({ email: typedEmail, code: code.replace(/^.../, '$& ') });

    expect(await phone.getUser()).toMatchObject({ email });
  });

  test('with no network it fails with a NetworkError', async () => {
    const phone = createPhone((device) => device.isOnline$.next(false));

    const request = phone.auth.signIn({ email: generateEmail(), password: PASSWORD });

    await expect(request).rejects.toThrow(NetworkError);
  });

  test("another user's sign-in finishes the first user's running trip", async () => {
    const { phone, email, boatId } = await signUpWithBoat();
    await phone.account.recorder.startTrip(boatId);
    await phone.deliverFixes(createFixes(phone.device.now));

    await phone.auth.signUp({ email: generateEmail(), password: PASSWORD });
    expect(await phone.getActiveTrip()).toBeNull();

    await phone.auth.signIn({ email, password: PASSWORD });
    expect(await phone.getTrips()).toMatchObject([{ boatId }]);
  });
});

describe('signing out', () => {
  async function signOutWithUnsentTrip() {
    silenceWarnings();
    const { phone, email, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    const { trip } = await recordTrip(phone, boatId);
    await phone.auth.signOut();
    phone.setOnline(true);
    return { phone, email, trip };
  }

  test('finishes and sends a running trip', async () => {
    const { phone, email, boatId } = await signUpWithBoat();
    await phone.account.recorder.startTrip(boatId);
    await phone.deliverFixes(createFixes(phone.device.now));

    await phone.auth.signOut();

    expect(phone.device.isUpdatingLocation).toBe(false);
    expect(await (await signInOnNewPhone(email)).getTrips()).toMatchObject([{ boatId }]);
  });

  test('revokes the session on the server', async () => {
    const { phone } = await signUpWithBoat();
    const sessions = server.services.database
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', phone.account.userId);

    await phone.auth.signOut();

    await expect.poll(() => sessions.execute(), { timeout: 20_000 }).toEqual([]);
  });

  test('works offline and survives a restart', async () => {
    const { phone } = await signOutWithUnsentTrip();

    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();

    expect(relaunched.state).toEqual({ status: 'signedOut' });
  });

  test("keeps an unsent trip for the user's next sign-in", async () => {
    const { phone, email, trip } = await signOutWithUnsentTrip();

    await phone.auth.signIn({ email, password: PASSWORD });
    await phone.runSync();

    expect(await (await signInOnNewPhone(email)).getTrips()).toMatchObject([trip]);
  });

  test("another account neither sees nor sends the first user's data", async () => {
    const { phone } = await signOutWithUnsentTrip();

    await phone.auth.signUp({ email: generateEmail(), password: PASSWORD });
    await phone.runSync();

    expect(await phone.getBoats()).toEqual([]);
    expect(await phone.getTrips()).toEqual([]);
    expect(phone.getPushedEntries()).toEqual([]);
  });

  test('is refused while the running trip cannot be saved', async () => {
    const { phone, boatId } = await signUpWithBoat();
    await phone.account.recorder.startTrip(boatId);
    await phone.deliverFixes(createFixes(phone.device.now));
    phone.failWrites('trip');

    await expect(phone.auth.signOut()).rejects.toThrow('disk is full');
    expect(phone.state.status).toBe('signedIn');
  });
});
