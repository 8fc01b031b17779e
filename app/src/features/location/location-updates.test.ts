import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { startTimedLink } from '../../../test/test-sharing';
import { createFixes } from '../../../test/test-voyages';
import { endShareLink } from '../sharing/actions';

const { signUpWithBoat, signUpAndStartTrip } = await setUpTestPhones();

// RxJS schedules with setInterval, so a tick runs only when a test advances the time.
beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());

function setLocationEnabled(device, isEnabled) {
  device.access = { ...device.access, isEnabled };
}

function waitUntilSeenDisabled({ account }) {
  return expect
    .poll(() => firstValueFrom(account.locationUpdates.access$))
    .toMatchObject({ isEnabled: false });
}

test('Auto-Stop does not interrupt the updates of a timed link', async () => {
  const { phone, boatId, startedAt } = await signUpAndStartTrip();
  await startTimedLink(phone, boatId);
  const stopUpdates = vi.spyOn(phone.device.services.location, 'stopBackgroundUpdates');

  await phone.deliverFixes(createFixes(startedAt, { stillMinutes: 16 }));

  expect(await phone.getActiveTrip()).toBeNull();
  expect(stopUpdates).not.toHaveBeenCalled();
});

test("revoking a link leaves a trip's updates running", async () => {
  const { phone, boatId } = await signUpAndStartTrip();
  const { id } = await startTimedLink(phone, boatId);

  await endShareLink(phone.account, id);

  expect(phone.device.isUpdatingLocation).toBe(true);
});

test('without a trip, updates run until the server confirms the revocation', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { id } = await startTimedLink(phone, boatId);
  expect(phone.device.isUpdatingLocation).toBe(true);

  await endShareLink(phone.account, id);
  await phone.runSync();
  vi.advanceTimersByTime(MINUTE_MS);

  await expect.poll(() => phone.device.isUpdatingLocation).toBe(false);
});

test('updates stop in the background when the link expires', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { createdAt } = await startTimedLink(phone, boatId);
  phone.device.isForeground$.next(false);

  await phone.deliverFixes(createFixes(createdAt + HOUR_MS).slice(0, 1));

  expect(phone.device.isUpdatingLocation).toBe(false);
});

test('opening the app while location is switched off does not cancel the updates', async () => {
  const { phone } = await signUpAndStartTrip();
  setLocationEnabled(phone.device, false);

  phone.device.isForeground$.next(true);
  await waitUntilSeenDisabled(phone);

  expect(phone.device.isUpdatingLocation).toBe(true);
});

test('updates restart when location is switched on with the app in the foreground', async () => {
  const { phone } = await signUpAndStartTrip();
  const relaunched = phone.relaunchApp((device) => setLocationEnabled(device, false));
  await relaunched.waitUntilLoaded();
  await waitUntilSeenDisabled(relaunched);

  setLocationEnabled(relaunched.device, true);
  vi.advanceTimersByTime(MINUTE_MS);

  await expect.poll(() => relaunched.device.isUpdatingLocation).toBe(true);
});
