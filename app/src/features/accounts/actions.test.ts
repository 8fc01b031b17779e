import { describe, expect, test } from 'vitest';
import { generateEmail } from '../../../../server/test/api-client';
import { setUpTestPhones } from '../../../test/test-phone';
import { confirmEmail, requestEmailConfirmation, updateSettings } from './actions';

const { server, signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

test('a setting changed offline applies at once', async () => {
  const { phone } = await signUpWithBoat();
  phone.setOnline(false);

  await updateSettings(phone.account, { units: 'metric' });

  expect(await phone.getUser()).toMatchObject({ units: 'metric' });
});

test('a corrected and confirmed address shows without waiting for a pull', async () => {
  const { phone } = await signUpWithBoat();
  phone.interceptRequests('/sync/pull', () => Promise.reject(new TypeError('Network error')));
  const email = generateEmail();

  await requestEmailConfirmation(phone.account, email);
  await confirmEmail(phone.account, server.getLatestCode(email));

  expect(await phone.getUser()).toMatchObject({ email, isEmailConfirmed: true });
});

describe("the user's time zone", () => {
  async function reopenApp(phone) {
    phone.device.isForeground$.next(false);
    phone.device.isForeground$.next(true);
    await phone.runSync();
  }

  test('follows the phone', async () => {
    const { phone } = await signUpWithBoat();
    phone.device.timeZone = 'Europe/Athens';

    await reopenApp(phone);

    expect(await phone.getUser()).toMatchObject({ timezone: 'Europe/Athens' });
  });

  test('is not changed back by a phone that stayed in its zone', async () => {
    const { phone, email } = await signUpWithBoat();
    await signInOnNewPhone(email, (device) => (device.timeZone = 'Europe/Athens'));
    await phone.runSync();

    await reopenApp(phone);

    expect(await phone.getUser()).toMatchObject({ timezone: 'Europe/Athens' });
  });
});
