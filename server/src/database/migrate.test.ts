import { describe, expect, test } from 'vitest';
import { createFullAccount } from '../../test/full-account';
import { createReleasedDatabase } from '../../test/released-database';
import { buildRestoreStatements, dumpTables, getTableNames } from '../../test/table-dumps';
import { useTestServer } from '../../test/use-test-server';
import { pullChanges } from '../features/sync/pull';
import { migrateDatabase } from './migrate';

const server = await useTestServer();
const { user } = await createFullAccount(server);

async function createFilledDatabase() {
  const database = await createReleasedDatabase();
  const dumps = await dumpTables(server.services.database, await getTableNames(database));
  await buildRestoreStatements(dumps).execute(database);
  return database;
}

async function getRowsByTable(database) {
  const dumps = await dumpTables(database, await getTableNames(database));
  return Object.fromEntries(dumps.map(({ name, json }) => [name, JSON.parse(json)]));
}

describe("a migration of the first release's database", () => {
  test('keeps every row of every table', async () => {
    const database = await createFilledDatabase();
    const expected = await getRowsByTable(database);
    expect(Object.keys(expected).filter((name) => expected[name] === null)).toEqual([]);

    await migrateDatabase(database);

    expect(await getRowsByTable(database)).toMatchObject(expected);
  });

  test('gives a phone the same records, cursors and epoch', async () => {
    const database = await createFilledDatabase();
    const request = { userId: user.userId, body: { epoch: null, cursors: [] } };
    const expected = await pullChanges(server.services.database, request);

    await migrateDatabase(database);

    expect(await pullChanges(database, request)).toEqual(expected);
  });
});
