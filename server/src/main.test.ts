import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { CHUNK_MAX_POINTS } from '@boat-logging/core/track/chunk-codec';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import {
  countStatuses,
  createClient,
  generateEmail,
  runConcurrently,
  sendRequest,
  signUp,
} from '../test/api-client';
import { buildRecording, buildTripCreate } from '../test/entries';
import { downloadPhoto, uploadPhoto } from '../test/photo-client';
import { connectSocket } from '../test/socket-client';
import { lockTable } from '../test/table-lock';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const LISTENING_PATTERN = /listening at (http:[^"]+)/;

beforeAll(async () => {
  await build({ root: SERVER_DIRECTORY, logLevel: 'error' });
});

async function createEnvironment(onMail?) {
  const database = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher(onMail);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'boat-logging-files-'));
  onTestFinished(() => rm(storageDirectory, { recursive: true }));
  onTestFinished(database.drop);
  onTestFinished(mailCatcher.close);
  return {
    DATABASE_URL: database.url,
    PGPASSWORD: process.env.PGPASSWORD,
    PGPORT: process.env.PGPORT,
    AUTH_SECRET: 'x'.repeat(32),
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'log@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    STORAGE_DIR: storageDirectory,
    // No test here requests the weather or sends a push.
    PUSH_URL: 'http://127.0.0.1',
    WEATHER_URL: 'http://127.0.0.1',
    MARINE_WEATHER_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

function spawnProcess(args, env) {
  const child = spawn(process.execPath, args, { cwd: SERVER_DIRECTORY, env });
  let output = '';
  child.stdout.on('data', (data) => (output += data));
  child.stderr.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode, getOutput: () => output };
}

const spawnServer = (env) => spawnProcess(['dist/main.js'], env);
const spawnOperator = (command, env) => spawnProcess(['dist/operator.js', command], env);

async function startServer(env) {
  const server = spawnServer(env);
  await expect.poll(server.getOutput, { timeout: 50_000 }).toMatch(LISTENING_PATTERN);
  return { ...server, url: server.getOutput().match(LISTENING_PATTERN)[1] };
}

test('the server names every missing setting and stops', async () => {
  const server = spawnServer({});
  expect(await server.exitCode).toBe(1);
  for (const name of [
    'DATABASE_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'STORAGE_DIR',
  ]) {
    expect(server.getOutput()).toContain(name);
  }
});

test('an invalid setting is named without its value', async () => {
  const server = spawnServer({ ...(await createEnvironment()), AUTH_SECRET: 'too-short' });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('AUTH_SECRET');
  expect(server.getOutput()).not.toContain('too-short');
});

test.each([
  ['reports', 0, 'No open reports'],
  ['recover-from-backup', 1, 'STORAGE_DIR'],
])("without STORAGE_DIR, the operator's %s exits with %i", async (command, exitCode, output) => {
  const env = await createEnvironment();
  await startServer(env);
  const operator = spawnOperator(command, { ...env, STORAGE_DIR: undefined });
  expect(await operator.exitCode).toBe(exitCode);
  expect(operator.getOutput()).toContain(output);
});

test('processes that start together on an empty database serve the same data', async () => {
  const env = await createEnvironment();
  const servers = await runConcurrently(3, () => startServer(env));
  const session = await signUp(servers[0]);
  const boat = await createClient(servers[1], session).createBoat();
  expect(await createClient(servers[2], session).pullRecord(boat.entityId)).toMatchObject(
    boat.fields,
  );
});

test('a photo uploaded to one process is served by another', async () => {
  const env = await createEnvironment();
  const servers = await runConcurrently(2, () => startServer(env));
  const user = await signUp(servers[0]);
  const photoId = randomUUID();
  await uploadPhoto(servers[0], user, photoId);
  expect((await downloadPhoto(servers[1], user, photoId)).status).toBe(200);
});

test('a rate limit holds across processes, and ignores an untrusted X-Forwarded-For', async () => {
  const env = await createEnvironment();
  const servers = await runConcurrently(2, () => startServer(env));
  const body = { email: generateEmail(), password: 'wrong' };
  const responses = await runConcurrently(14, (index) =>
    sendRequest(servers[index % 2], '/auth/login', body, { 'x-forwarded-for': `192.0.2.${index}` }),
  );
  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 4 });
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const server = await startServer(await createEnvironment(() => server.child.kill('SIGTERM')));
  expect((await sendRequest(server, '/auth/otp', { email: generateEmail() })).status).toBe(200);
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM tells open sockets to reconnect, then exits with 0', async () => {
  const server = await startServer(await createEnvironment());
  const socket = await connectSocket(server, await signUp(server));
  server.child.kill('SIGTERM');
  expect(await socket.waitForClose()).toBe(CLOSE_CODES.goingAway);
  expect(await server.exitCode).toBe(0);
});

test('SIGKILL in mid-upload loses no acknowledged write, and another process takes the rest', async () => {
  const env = await createEnvironment();
  const [killedServer, otherServer] = await runConcurrently(2, () => startServer(env));
  const client = await signUp(killedServer);
  const { userId } = client;
  const boat = await client.createBoat();
  const { entries, range } = buildRecording(userId, 6 * CHUNK_MAX_POINTS);
  const trip = buildTripCreate({ userId, boatId: boat.entityId, ranges: [range] });
  const photoId = randomUUID();
  await uploadPhoto(killedServer, client, photoId);
  await client.applyEntries(...entries.slice(0, 3));

  // The process dies with these chunks committed and the trip's transaction open.
  const unacknowledgedEntries = [...entries.slice(3), trip];
  const lock = await lockTable(env.DATABASE_URL, 'trips');
  await Promise.all([
    expect(client.pushEntries(...unacknowledgedEntries)).rejects.toThrow('fetch failed'),
    lock.waitForWriter().then(() => killedServer.child.kill('SIGKILL')),
  ]);
  await lock.release();

  const otherClient = createClient(otherServer, client);
  await otherClient.applyEntries(...unacknowledgedEntries);
  const { body } = await otherClient.request(`/trips/${trip.entityId}/track`);
  expect(body.chunks).toMatchObject(entries.map(({ fields }) => ({ data: fields.data })));
  expect((await downloadPhoto(otherServer, client, photoId)).status).toBe(200);
});
