import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { signUp } from '../../../test/api-client';
import { deleteAccount } from '../../../test/full-account';
import { useTestServer } from '../../../test/use-test-server';
import { runPeriodicTasks } from '../../jobs/periodic-tasks';
import { readRevocations } from './revocation-files';

const server = await useTestServer();
const { services } = server;
const { fileStorage } = services;

async function isDeletionStored({ userId }) {
  return (await readRevocations(fileStorage)).some(({ target }) => target.id === userId);
}

test('a request succeeds while the storage fails, and the periodic task exports it', async () => {
  const user = await signUp(server);
  vi.spyOn(fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  expect((await deleteAccount(server, user)).status).toBe(200);
  expect(await isDeletionStored(user)).toBe(false);

  await runPeriodicTasks(services);

  expect(await isDeletionStored(user)).toBe(true);
});

test.each([
  [34, true],
  [36, false],
])('after %i days, a revocation is stored: %s', async (dayCount, expected) => {
  const user = await signUp(server);
  await deleteAccount(server, user);
  await runPeriodicTasks({ ...services, realClock: { now: () => Date.now() + dayCount * DAY_MS } });
  expect(await isDeletionStored(user)).toBe(expected);
});

test('the file of an interrupted write is ignored', async () => {
  const user = await signUp(server);
  await deleteAccount(server, user);
  await writeFile(join(server.storageDirectory, 'revocations/interrupted.json.tmp'), '{"id":');
  expect(await isDeletionStored(user)).toBe(true);
});

test('a corrupt file is named in the error', async () => {
  const key = 'revocations/corrupt.json';
  await fileStorage.writeFile(key, Buffer.from('{"id":'));
  onTestFinished(() => fileStorage.deleteFile(key));
  await expect(readRevocations(fileStorage)).rejects.toThrow(key);
});
