import { envSchema } from 'env-schema';
import { Type, type Static } from 'typebox';
import { connectDatabase } from './database/connect';
import { describeError } from './describe-error';
import { createLogger } from './logger';
import { runOperatorCommand } from './operator-command';
import { createDiskFileStorage } from './storage/disk-file-storage';

const Environment = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  STORAGE_DIR: Type.Optional(Type.String()),
});

async function runCommand(): Promise<void> {
  const { DATABASE_URL, STORAGE_DIR } = envSchema<Static<typeof Environment>>({
    schema: Environment,
  });
  const database = connectDatabase(DATABASE_URL, createLogger('warn'));
  const fileStorage = STORAGE_DIR ? createDiskFileStorage(STORAGE_DIR) : null;
  const services = { database, clock: { now: Date.now }, fileStorage };
  try {
    console.log(await runOperatorCommand(services, process.argv.slice(2)));
  } finally {
    await database.destroy();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
