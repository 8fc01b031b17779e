import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { observeFlags, refreshFlags } from './cached-flags';

const SERVER_FLAGS = { nearbyRadiusNm: 5, feedEnabled: false };

const { server, signUp } = await setUpTestPhones();
server.services.settings.flags = SERVER_FLAGS;

const getFlags = (phone) => firstValueFrom(observeFlags(phone.account));

test('the bundled flags apply before the server has answered', async () => {
  const { phone } = await signUp();

  expect(await getFlags(phone)).toEqual({ nearbyRadiusNm: 20, feedEnabled: true });
});

test("the server's flags survive an offline relaunch", async () => {
  const { phone } = await signUp();
  await refreshFlags(phone.account);

  const relaunched = phone.relaunchApp((device) => device.isOnline$.next(false));
  await relaunched.waitUntilLoaded();

  expect(await getFlags(relaunched)).toEqual(SERVER_FLAGS);
});

test.each([
  '<html>Marina Wi-Fi</html>',
  'null',
  '[]',
  '{"nearbyRadiusNm":-1,"feedEnabled":"yes","unknownFlag":true}',
])('a response of %s leaves the cached flags unchanged', async (body) => {
  const { phone } = await signUp();
  await refreshFlags(phone.account);
  phone.interceptRequests('/config', async () => new Response(body));

  await Promise.allSettled([refreshFlags(phone.account)]);

  expect(await getFlags(phone)).toEqual(SERVER_FLAGS);
});
