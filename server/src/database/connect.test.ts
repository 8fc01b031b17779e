import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { sendRequest } from '../../test/api-client';
import { useTestServer } from '../../test/use-test-server';
import { connectDatabase } from './connect';
import { migrateDatabase } from './migrate';

const server = await useTestServer();
const { database } = server.services;

async function getBackendPid(connection) {
  return (await sql`select pg_backend_pid() as pid`.execute(connection)).rows[0].pid;
}

async function terminateBackend(connection, pid) {
  const lineCount = server.logLines.length;
  await sql`select pg_terminate_backend(${pid})`.execute(connection);
  await expect
    .poll(() => server.logLines.slice(lineCount).join(), { timeout: 10_000 })
    .toContain('connection lost');
}

test('the server survives the loss of an idle connection', async () => {
  await database.connection().execute(async (connection) => {
    await terminateBackend(connection, await getBackendPid(database));
  });
  expect((await sendRequest(server, '/health')).status).toBe(200);
});

test('the server survives the loss of a connection in mid-transaction', async () => {
  const commit = database.transaction().execute(async (transaction) => {
    await terminateBackend(database, await getBackendPid(transaction));
  });
  await expect(commit).rejects.toThrow('not queryable');
  expect((await sendRequest(server, '/health')).status).toBe(200);
});

test('statements have a timeout, also on the connection that migrated', async () => {
  const migratedDatabase = connectDatabase(
    server.services.settings.databaseUrl,
    server.services.logger,
  );
  onTestFinished(() => migratedDatabase.destroy());
  await migrateDatabase(migratedDatabase);
  const { rows } = await sql`show statement_timeout`.execute(migratedDatabase);
  expect(rows).toEqual([{ statementTimeout: '20s' }]);
});
