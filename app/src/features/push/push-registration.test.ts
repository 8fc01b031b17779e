import { randomUUID } from 'node:crypto';
import { Subject } from 'rxjs';
import { expect, test } from 'vitest';
import { generateEmail, PASSWORD, requestSignInCode } from '../../../../server/test/api-client';
import { failRequest, setUpTestPhones } from '../../../test/test-phone';

const { server, createPhone } = await setUpTestPhones();

const pollValue = (getValue) => expect.poll(getValue, { timeout: 10_000 });

/** A signed-in phone that has no push token until `grantPermission` is called. */
async function createPushPhone() {
  const token = `ExponentPushToken[${randomUUID()}]`;
  const phone = createPhone();
  const { notifications } = phone.device.services;
  notifications.pushTokenChanged$ = new Subject();
  const email = generateEmail();
  await phone.auth.signUp({ email, password: PASSWORD });
  const tokenRows = server.services.database
    .selectFrom('pushTokens')
    .selectAll()
    .where('token', '=', token);
  return {
    phone,
    email,
    isRegistered: async () => (await tokenRows.execute()).length > 0,
    grantPermission() {
      notifications.getPushToken = async () => token;
      notifications.pushTokenChanged$.next();
    },
  };
}

async function createRegisteredPhone() {
  const pushPhone = await createPushPhone();
  pushPhone.grantPermission();
  await pollValue(pushPhone.isRegistered).toBe(true);
  return pushPhone;
}

test('a permission granted offline registers the token on reconnecting', async () => {
  const { phone, grantPermission, isRegistered } = await createPushPhone();
  phone.setOnline(false);
  grantPermission();

  phone.setOnline(true);

  await pollValue(isRegistered).toBe(true);
});

test('a failed registration is retried', async () => {
  const { phone, grantPermission, isRegistered } = await createPushPhone();
  const restoreRequests = phone.interceptRequests('/push-token', failRequest);
  grantPermission();
  await pollValue(() => phone.getRequests('/push-token')).not.toEqual([]);

  restoreRequests();

  await pollValue(isRegistered).toBe(true);
});

test('setting a new password, which revokes every session, registers the token again', async () => {
  const { phone, email, isRegistered } = await createRegisteredPhone();
  const code = await requestSignInCode(server, email);

  await phone.auth.signInWithCode({ email, code, newPassword: 'another long password' });

  await pollValue(isRegistered).toBe(true);
});

test('an offline sign-out unregisters the token on reconnecting', async () => {
  const { phone, isRegistered } = await createRegisteredPhone();
  phone.setOnline(false);
  await phone.auth.signOut();

  phone.setOnline(true);

  await pollValue(isRegistered).toBe(false);
});

test('an offline sign-out unregisters the token at the next launch', async () => {
  const { phone, isRegistered } = await createRegisteredPhone();
  phone.setOnline(false);
  await phone.auth.signOut();

  phone.relaunchApp();

  await pollValue(isRegistered).toBe(false);
});
