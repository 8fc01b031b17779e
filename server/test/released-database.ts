import { basename } from 'node:path';
import { Migrator } from 'kysely';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { connectDatabase } from '../src/database/connect';
import { createLogger } from '../src/logger';

/** An empty database with the schema of the first release: migrations 0001 to 0017. */
export async function createReleasedDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = connectDatabase(url, createLogger('silent'));
  onTestFinished(() => database.destroy().then(drop));
  const modules = import.meta.glob(['../src/database/migrations/*.ts', '!**/*.test.ts'], {
    eager: true,
  });
  const migrations = Object.entries(modules)
    .map(([path, module]) => [basename(path, '.ts'), Object.values(module)[0]])
    .filter(([name]) => name < '0018');
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
  return database;
}
