import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/server/databases';
import { signUp } from '../../../test/api-client';
import { deleteAccount } from '../../../test/full-account';
import { useTestServer } from '../../../test/use-test-server';
import { connectDatabase } from '../../database/connect';
import { getUserRow } from '../accounts/users';
import { runOperatorCommand } from '../moderation/operator-command';

const server = await useTestServer();

/** An empty database with the migrations that precede the revocations table. */
async function createEarlierDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = connectDatabase(url, server.services.logger);
  onTestFinished(() => database.destroy().then(drop));
  const modules = import.meta.glob(['../../database/migrations/*.ts', '!**/*.test.ts'], {
    eager: true,
  });
  const migrations = Object.entries(modules)
    .map(([path, module]) => [basename(path, '.ts'), Object.values(module)[0]])
    .filter(([name]) => name < '0018');
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  await new Migrator({ db: database, provider }).migrateToLatest();
  return database;
}

test('a backup with an earlier schema loses only the account that was deleted since', async () => {
  const [keptUser, deletedUser] = await Promise.all([signUp(server), signUp(server)]);
  const database = await createEarlierDatabase();
  const entryId = randomUUID();
  for (const { userId } of [keptUser, deletedUser]) {
    const userRow = await getUserRow(server.services.database, userId);
    await database.insertInto('users').values(userRow).execute();
    await database.insertInto('pushOutcomes').values({ userId, entryId }).execute();
  }
  await deleteAccount(server, deletedUser);

  await runOperatorCommand({ ...server.services, database }, ['recover-from-backup']);

  expect(await database.selectFrom('pushOutcomes').selectAll().execute()).toEqual([
    { userId: keptUser.userId, entryId, error: null },
  ]);
});
