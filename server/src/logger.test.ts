import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PASSWORD, requestSignInCode, sendRequest, signUp } from '../test/api-client';
import { buildBoatCreate } from '../test/entries';
import { useTestServer } from '../test/use-test-server';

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

test('a database error is logged without the position in its row', async () => {
  const client = await signUp(server);
  await sql`alter table boats add constraint injected_fault check (false)`.execute(
    server.services.database,
  );
  const boat = buildBoatCreate(client.userId);
  await client.pushEntries(boat);
  expect(getLogText()).toContain('injected_fault');
  expect(getLogText()).not.toContain(String(boat.fields.homePort.lat));
});
