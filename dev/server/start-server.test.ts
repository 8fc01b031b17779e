import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from './databases';
import { requireFreePort } from './ports';

function spawnCommand(variables) {
  const scriptPath = join(import.meta.dirname, 'start-server.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  onTestFinished(() => child.kill());
  let errorOutput = '';
  child.stderr.on('data', (data) => (errorOutput += data));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, errorOutput }));
  return { child, result };
}

test('the command prints a working address, and exits cleanly on Ctrl-C', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const { child, result } = spawnCommand({ DATABASE_URL: database.url });

  const [output] = await once(child.stdout, 'data');
  const [url] = String(output).match(/http:\S+/);
  expect((await fetch(`${url}/health`)).status).toBe(200);

  child.kill('SIGINT');
  expect(await result).toMatchObject({ exitCode: 0 });
});

test('a busy port is reported with the variable that changes it', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');

  const { result } = spawnCommand({ PORT: String(listener.address().port) });

  expect(await result).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/is in use.*set PORT/),
  });
});

test('a missing PostgreSQL is reported with what to do', async () => {
  const closedPort = await requireFreePort('127.0.0.1', 0, 'PORT');

  const { result } = spawnCommand({ DATABASE_URL: `postgres://user@127.0.0.1:${closedPort}/dev` });

  expect(await result).toEqual({
    exitCode: 1,
    errorOutput: expect.stringContaining('Start PostgreSQL'),
  });
});
