import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTemporaryDatabase } from './databases';
import { DEV_PATHS } from './dev-api';
import { startDevServer } from './dev-server';

let database;
let storageDirectory;
let server;

const startServer = () =>
  startDevServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    tileSource: null,
    storageDirectory,
  });
const getOffsetMinutes = (clock) => Math.round(Math.abs(clock.now() - Date.now()) / MINUTE_MS);

function sendJson(method, path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
}

const putClockOffset = (offsetMs) => sendJson('PUT', DEV_PATHS.clock, { offsetMs });

beforeEach(async () => {
  database = await createTemporaryDatabase();
  storageDirectory = await mkdtemp(join(tmpdir(), 'boat-logging-files-'));
  server = await startServer();
});

afterEach(async () => {
  await server.close();
  await database.drop();
  await rm(storageDirectory, { recursive: true });
});

test('the clock never goes back', async () => {
  await putClockOffset(HOUR_MS);
  await putClockOffset(MINUTE_MS);

  expect(getOffsetMinutes(server.services.clock)).toBe(60);
});

test('the clock survives a restart', async () => {
  await putClockOffset(HOUR_MS);

  await server.close();
  server = await startServer();

  expect(getOffsetMinutes(server.services.clock)).toBe(60);
});

test('a jump leaves the clock of tokens and codes at real time', async () => {
  await putClockOffset(HOUR_MS);

  expect(getOffsetMinutes(server.services.realClock)).toBe(0);
});

test('a jump runs the periodic tasks before it is answered', async () => {
  const { database } = server.services;
  const getSessions = () => database.selectFrom('sessions').selectAll().execute();
  const signUp = await sendJson('POST', '/auth/signup', {
    email: 'a@example.com',
    password: 'long enough',
  });
  expect(signUp.status).toBe(200);
  await database.updateTable('sessions').set({ expiresAt: 0 }).execute();

  await putClockOffset(MINUTE_MS);

  expect(await getSessions()).toEqual([]);
});

test.each([-1, 'soon', 1e18])('the offset %s is refused by name', async (offsetMs) => {
  const response = await putClockOffset(offsetMs);

  expect(response.status).toBe(400);
  expect(await response.json()).toHaveProperty('fields.offsetMs');
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', null],
])('a page at %s gets the allowed origin %s for caught mail', async (origin, expectedHeader) => {
  const response = await fetch(server.url + DEV_PATHS.mail, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
});

test('the API description omits the dev routes', async () => {
  const response = await fetch(`${server.url}/openapi.json`);

  const { paths } = await response.json();
  expect(Object.keys(paths).filter((path) => path.startsWith('/dev'))).toEqual([]);
});

test('closing the server ends an open state stream', async () => {
  const stream = await fetch(server.url + DEV_PATHS.state);

  await server.close();
  server = await startServer();

  expect(await stream.text()).toBe(
    'data: {"clockOffsetMs":0,"mailCount":0,"pushCount":0,"isDemoReady":false}\n\n',
  );
});
