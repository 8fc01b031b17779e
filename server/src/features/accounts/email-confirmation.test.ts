import { expect, test } from 'vitest';
import {
  countStatuses,
  generateEmail,
  requestSignInCode,
  runConcurrently,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { buildUserUpdate } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function requestCode(client, email = client.email) {
  expect((await client.request('/account/email', { email })).status).toBe(200);
  return server.getLatestCode(email);
}

function submitCode(client, code) {
  return client.request('/account/email/confirm', { code });
}

async function confirmEmail(client) {
  return (await submitCode(client, await requestCode(client))).body;
}

test('the mailed code confirms the address', async () => {
  expect((await confirmEmail(await signUp(server))).isEmailConfirmed).toBe(true);
});

test('a wrong code is a 400 on the code field, since a 401 would start a token refresh', async () => {
  const client = await signUp(server);
  await requestCode(client);
  expect(await submitCode(client, 'wrong')).toMatchObject({
    status: 400,
    body: { fields: { code: 'That code is wrong or has expired' } },
  });
});

test('a confirmation that is retried after a lost reply succeeds', async () => {
  const client = await signUp(server);
  const code = await requestCode(client);
  await submitCode(client, code);
  expect((await submitCode(client, code)).status).toBe(200);
});

test('a corrected address reaches other phones', async () => {
  const client = await signUp(server);
  const page = await client.pullPage();
  const email = generateEmail();
  await requestCode(client, email);
  expect((await client.pullPage(page)).changes).toMatchObject([{ data: { email } }]);
});

test('a confirmation reaches other phones', async () => {
  const client = await signUp(server);
  const page = await client.pullPage();
  await confirmEmail(client);
  expect((await client.pullPage(page)).changes).toMatchObject([
    { data: { isEmailConfirmed: true } },
  ]);
});

test('a code mailed to the previous address does not confirm the new one', async () => {
  const client = await signUp(server);
  const previousCode = await requestCode(client);
  await requestCode(client, generateEmail());
  expect((await submitCode(client, previousCode)).status).toBe(400);
});

test('a sign-in code mailed to the previous address does not open the account', async () => {
  const client = await signUp(server);
  const code = await requestSignInCode(server, client.email);
  await requestCode(client, generateEmail());
  const { body } = await sendRequest(server, '/auth/otp/verify', { email: client.email, code });
  expect(body.user.id).not.toBe(client.userId);
});

test('a confirmation code does not sign in', async () => {
  const client = await signUp(server);
  const body = { email: client.email, code: await requestCode(client) };
  expect((await sendRequest(server, '/auth/otp/verify', body)).status).toBe(400);
});

test("another account's address is refused", async () => {
  const [client, other] = await runConcurrently(2, () => signUp(server));
  expect(await client.request('/account/email', { email: other.email })).toMatchObject({
    status: 409,
    body: { fields: { email: 'This email already has an account' } },
  });
});

test('a confirmed address cannot be changed', async () => {
  const client = await signUp(server);
  await confirmEmail(client);
  const { body } = await client.request('/account/email', { email: generateEmail() });
  expect(body.fields).toEqual({ email: "Email can't be changed once it is confirmed" });
});

test('one account can have codes mailed to 20 addresses a day', async () => {
  const client = await signUp(server);
  const responses = await runConcurrently(22, () =>
    client.request('/account/email', { email: generateEmail() }),
  );
  expect(countStatuses(responses)).toEqual({ 200: 20, 429: 2 });
});

test('address corrections and concurrent pushes do not deadlock', async () => {
  const client = await signUp(server);
  await runConcurrently(10, () =>
    Promise.all([
      requestCode(client, generateEmail()),
      client.applyEntries(
        ...Array.from({ length: 5 }, () => buildUserUpdate(client.userId, { units: 'metric' })),
      ),
    ]),
  );
});

test('the nightly email comes on at confirmation', async () => {
  expect((await confirmEmail(await signUp(server))).nightlyEmail).toBe(true);
});

test('the nightly email stays off at confirmation if the user turned it off', async () => {
  const client = await signUp(server);
  await client.applyEntries(buildUserUpdate(client.userId, { nightlyEmail: false }));
  expect((await confirmEmail(client)).nightlyEmail).toBe(false);
});

test('the nightly email can be turned on before confirmation', async () => {
  const client = await signUp(server);
  await client.applyEntries(buildUserUpdate(client.userId, { nightlyEmail: true }));
  expect((await client.pullRecord(client.userId)).nightlyEmail).toBe(true);
});
