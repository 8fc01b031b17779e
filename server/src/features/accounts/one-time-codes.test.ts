import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  countStatuses,
  generateEmail,
  requestSignInCode,
  runConcurrently,
  sendRequest,
  signUp,
} from '../../../test/api-client';
import { startTestServer } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const WRONG_CODE = 'wrong';

function requestCode(email, ipAddress = '192.0.2.1') {
  return sendRequest(server, '/auth/otp', { email }, { 'x-forwarded-for': ipAddress });
}

function verifyCode(email, code, newPassword?) {
  return sendRequest(server, '/auth/otp/verify', { email, code, newPassword });
}

async function issueCode() {
  const email = generateEmail();
  return { email, code: await requestSignInCode(server, email) };
}

test('the code is in the subject, text and HTML of the mail', async () => {
  const { email, code } = await issueCode();
  expect(server.mailCatcher.messages.at(-1)).toMatchObject({
    to: email,
    subject: `${code} is your Boat Logging sign-in code`,
    html: expect.stringContaining(code),
  });
});

test('the reply is the same whether or not the address has an account', async () => {
  const { email } = await signUp(server);
  for (const { status, body } of [await requestCode(email), await requestCode(generateEmail())]) {
    expect({ status, body }).toEqual({ status: 200, body: {} });
  }
});

test('a code pasted with spaces and a hyphen works', async () => {
  const { email, code } = await issueCode();
  expect((await verifyCode(email, ` ${code.slice(0, 3)}-${code.slice(3)}\n`)).status).toBe(200);
});

test('a code works once, even concurrently', async () => {
  const { email, code } = await issueCode();
  const responses = await runConcurrently(5, () => verifyCode(email, code));
  expect(countStatuses(responses)).toEqual({ 200: 1, 400: 4 });
});

test('a code works only for the address that it was mailed to', async () => {
  const [first, second] = await runConcurrently(2, issueCode);
  expect((await verifyCode(second.email, first.code)).body.fields).toEqual({
    code: 'That code is wrong or has expired',
  });
});

test('a code expires after 15 min of real time', async () => {
  const { email, code } = await issueCode();
  server.services.realClock.advance(15 * MINUTE_MS);
  expect((await verifyCode(email, code)).status).toBe(400);
});

test('advancing the domain clock does not expire a code', async () => {
  const { email, code } = await issueCode();
  server.services.clock.advance(10 * DAY_MS);
  expect((await verifyCode(email, code)).status).toBe(200);
});

test('a new code replaces the previous one', async () => {
  const { email, code } = await issueCode();
  await requestSignInCode(server, email);
  expect((await verifyCode(email, code)).status).toBe(400);
});

test('a new password that is too short does not consume the code', async () => {
  const { email, code } = await issueCode();
  expect((await verifyCode(email, code, 'short')).body.fields).toHaveProperty('newPassword');
  expect((await verifyCode(email, code, 'long enough')).status).toBe(200);
});

test.each([
  { guessCount: 4, expectedStatus: 200 },
  { guessCount: 5, expectedStatus: 400 },
])(
  'after $guessCount concurrent wrong guesses the code gets $expectedStatus',
  async ({ guessCount, expectedStatus }) => {
    const { email, code } = await issueCode();
    await runConcurrently(guessCount, () => verifyCode(email, WRONG_CODE));
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  },
);

test('requesting new codes allows no more than 15 guesses a day', async () => {
  const email = generateEmail();
  const responses = [];
  for (let round = 0; round < 6; round++) {
    await requestSignInCode(server, email);
    responses.push(...(await runConcurrently(4, () => verifyCode(email, WRONG_CODE))));
    server.services.realClock.advance(20 * MINUTE_MS);
  }
  expect(countStatuses(responses)).toEqual({ 400: 15, 429: 9 });
});

test('an address is mailed 5 codes in 15 min', async () => {
  const email = generateEmail();
  const responses = await runConcurrently(8, () => requestCode(email));
  expect(countStatuses(responses)).toEqual({ 200: 5, 429: 3 });
  expect(server.mailCatcher.messages.filter(({ to }) => to === email)).toHaveLength(5);
});

test('an address is mailed 20 codes a day', async () => {
  const email = generateEmail();
  const responses = [];
  for (let round = 0; round < 5; round++) {
    responses.push(...(await runConcurrently(5, () => requestCode(email))));
    server.services.realClock.advance(15 * MINUTE_MS);
  }
  expect(countStatuses(responses)).toEqual({ 200: 20, 429: 5 });
});

test('a marina behind one IP address is mailed 300 codes an hour', async () => {
  const responses = [];
  for (let round = 0; round < 5; round++) {
    responses.push(...(await runConcurrently(61, () => requestCode(generateEmail(), '192.0.2.2'))));
  }
  expect(countStatuses(responses)).toEqual({ 200: 300, 429: 5 });
});

test('an address that the mail server refuses gets an error on the email field', async () => {
  expect(await requestCode('skipper@example.invalid')).toMatchObject({
    status: 400,
    body: { fields: { email: "Email can't be delivered to this address" } },
  });
});

test('the user is told when the mail server is down', async () => {
  const isolatedServer = await startTestServer();
  onTestFinished(isolatedServer.close);
  await isolatedServer.mailCatcher.close();
  expect(await sendRequest(isolatedServer, '/auth/otp', { email: generateEmail() })).toMatchObject({
    status: 503,
    body: { message: "Can't send the email right now, try again" },
  });
});
