import { envSchema } from 'env-schema';
import { Type, type Static } from 'typebox';
import { connectDatabase } from './database/connect';
import { runOperatorCommand } from './features/moderation/operator-command';
import { createLogger } from './logger';

const Environment = Type.Object({ DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }) });

async function runCommand(): Promise<void> {
  const { DATABASE_URL } = envSchema<Static<typeof Environment>>({ schema: Environment });
  const database = connectDatabase(DATABASE_URL, createLogger('warn'));
  const services = { database, clock: { now: Date.now } };
  try {
    console.log(await runOperatorCommand(services, process.argv.slice(2)));
  } finally {
    await database.destroy();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
