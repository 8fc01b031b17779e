import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { deleteAccount } from '../../../test/full-account';
import { createReleasedDatabase } from '../../../test/released-database';
import { useTestServer } from '../../../test/use-test-server';
import { runOperatorCommand } from '../../operator-command';
import { getUserRow } from '../accounts/users';

const server = await useTestServer();

test('a backup with an earlier schema loses only the account that was deleted since', async () => {
  const [keptUser, deletedUser] = await Promise.all([signUp(server), signUp(server)]);
  const database = await createReleasedDatabase();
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
