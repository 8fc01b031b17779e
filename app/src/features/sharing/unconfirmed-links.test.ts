import { expect, test, vi } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { getSentPositions, getShareLinks, startFloatPlan } from '../../../test/test-sharing';
import { createFixes } from '../../../test/test-voyages';
import { endShareLink } from './actions';

const { signUpWithBoat } = await setUpTestPhones();

async function checkInWithoutSignal() {
  const { phone, boatId } = await signUpWithBoat();
  const { id } = await startFloatPlan(phone, boatId);
  await phone.runSync();
  const restorePush = phone.interceptRequests('/sync/push', () => Promise.reject(new TypeError()));
  await endShareLink(phone.account, id);
  await phone.account.sync.requestSync();
  phone.device.isForeground$.next(false);
  return { phone, restorePush, fixes: createFixes(phone.device.now, { movingMinutes: 2 }) };
}

test('an unconfirmed check-in keeps location running and publishes nothing', async () => {
  const { phone, fixes } = await checkInWithoutSignal();

  await phone.deliverFixes(fixes);

  expect(phone.device.isUpdatingLocation).toBe(true);
  expect(getSentPositions(phone)).toEqual([]);
});

test('a fix sends the check-in, and location then stops', async () => {
  const { phone, restorePush, fixes } = await checkInWithoutSignal();
  restorePush();

  await phone.deliverFixes([fixes[0]]);

  expect(await getShareLinks(phone)).toEqual([]);
  expect(phone.device.isUpdatingLocation).toBe(false);
});

test('a minute of fixes prompts two syncs', async () => {
  const { phone, fixes } = await checkInWithoutSignal();
  const requestSync = vi.spyOn(phone.account.sync, 'requestSync');

  for (const fix of fixes.slice(0, 12)) await phone.deliverFixes([fix]);

  expect(requestSync).toHaveBeenCalledTimes(2);
});
