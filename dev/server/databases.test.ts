import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, ensureDevDatabase, PostgresUnavailableError } from './databases';

afterEach(() => vi.unstubAllEnvs());

test('the database that DATABASE_URL names is created if it is missing', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();
  onTestFinished(drop);
  vi.stubEnv('DATABASE_URL', url);

  expect(await ensureDevDatabase()).toBe(url);
  const client = new Client(url);
  await client.connect();
  await client.end();
});

test('without PostgreSQL, the error says what to do and omits the password', async () => {
  const emptyDirectory = await mkdtemp(join(tmpdir(), 'no-postgres-'));
  onTestFinished(() => rmdir(emptyDirectory));
  vi.stubEnv('DATABASE_URL', `postgres://user:s3cret@${encodeURIComponent(emptyDirectory)}/log`);

  const error = await ensureDevDatabase().catch((reason) => reason);
  expect(error).toBeInstanceOf(PostgresUnavailableError);
  expect(error.message).toContain('Start PostgreSQL');
  expect(error.message).not.toContain('s3cret');
});
