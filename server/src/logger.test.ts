import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { levels } from 'pino';
import { expect, test } from 'vitest';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import {
  generateEmail,
  PASSWORD,
  requestSignInCode,
  sendRequest,
  signUp,
} from '../test/api-client';
import { buildBoatCreate } from '../test/entries';
import { signUpRealtimeUser } from '../test/realtime-user';
import { getShare, LIVE_OPTIONS, POSITION, signUpSharer } from '../test/sharing-client';
import { connectSocket } from '../test/socket-client';
import { useTestServer } from '../test/use-test-server';
import { runPeriodicTasks } from './jobs/periodic-tasks';

const server = await useTestServer();

/** The log without its numeric fields, whose digits could match a code by chance. */
function getLogText() {
  const entries = server.logLines.map((line) => JSON.parse(line));
  return JSON.stringify(entries, (_key, value) => (typeof value === 'number' ? undefined : value));
}

test('the log holds no address, password, token or code', async () => {
  const client = await signUp(server);
  const { email, accessToken, refreshToken } = client;
  await client.pullPage();
  await sendRequest(server, '/auth/refresh', { refreshToken });
  await sendRequest(server, '/auth/login', `{"password": "${PASSWORD}`);
  const code = await requestSignInCode(server, email);
  await sendRequest(server, '/auth/otp/verify', { email, code });

  expect(getLogText()).toContain('/auth/otp/verify');
  for (const secret of [email, PASSWORD, accessToken, refreshToken, code]) {
    expect(getLogText()).not.toContain(secret);
  }
});

test('the log holds route patterns instead of URLs', async () => {
  await sendRequest(server, '/trips/secret-value/track?lat=secret-value');
  await sendRequest(server, '/unknown/secret-value');
  expect(getLogText()).toContain('/trips/:id/track');
  expect(getLogText()).not.toContain('secret-value');
});

test('a poll is logged at debug level unless it is refused', async () => {
  const skipper = await signUpSharer(server);
  await getShare(server, await skipper.createLink());
  await sendRequest(server, '/share/unknown');

  const polls = server.logLines
    .map((line) => JSON.parse(line))
    .filter(({ req, res }) => req?.route === '/share/:token' && res);
  expect(polls.slice(-2)).toMatchObject([
    { res: { statusCode: 200 }, level: levels.values.debug },
    { res: { statusCode: 410 }, level: levels.values.info },
  ]);
});

test('a watched float plan whose mail fails logs no link token or position', async () => {
  const skipper = await signUpSharer(server);
  const contactEmail = `${generateEmail()}.invalid`;
  const link = await skipper.createLink(
    {
      kind: 'floatPlan',
      graceMinutes: 60,
      contactEmail,
      peopleAboard: 2,
      plan: '',
      ...LIVE_OPTIONS,
    },
    { dueAt: server.services.clock.now() + HOUR_MS },
  );
  await skipper.publishPosition();
  await getShare(server, link);
  await fetch(`${server.url}/w/${link.fields.token}`);
  await runPeriodicTasks(server.services);

  expect(getLogText()).toContain('Queued mail failed');
  expect(getLogText()).not.toContain(link.fields.token);
  expect(getLogText()).not.toContain(String(POSITION.lat));
});

test('a chat logs no socket token, push token or text', async () => {
  const sender = await signUpRealtimeUser(server);
  const recipient = await signUpRealtimeUser(server);
  const token = `ExponentPushToken[${randomUUID()}]`;
  await recipient.request('/push-token', { token }, 'PUT');
  await connectSocket(server, sender);
  await sender.sendText(await sender.openThread(recipient), 'Sundowners');
  await expect.poll(() => server.pushService.pushes, { timeout: 10_000 }).toHaveLength(1);

  for (const secret of [sender.accessToken, token, 'Sundowners']) {
    expect(getLogText()).not.toContain(secret);
  }
});

test('a database error is logged without the position in its row', async () => {
  const client = await signUp(server);
  await sql`alter table boats add constraint injected_fault check (false) not valid`.execute(
    server.services.database,
  );
  const boat = buildBoatCreate(client.userId);
  await client.pushEntries(boat);
  expect(getLogText()).toContain('injected_fault');
  expect(getLogText()).not.toContain(String(boat.fields.homePort.lat));
});
