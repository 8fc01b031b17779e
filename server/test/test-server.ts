import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_FLAGS } from '@boat-logging/core/flags/flags';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { startLocalPushService } from '../../dev/server/local-push-service';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { buildServer } from '../src/build-server';
import { connectDatabase } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import { createExpoPushSender } from '../src/features/push/expo-push-sender';
import { createLogger } from '../src/logger';
import { createSmtpMailer } from '../src/mail/smtp-mailer';
import { createDiskFileStorage } from '../src/storage/disk-file-storage';
import { createTestWeatherSource } from './test-weather-source';

/** Runs at real speed, and jumps on `advance` and `setTime`. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
    setTime(t: number) {
      offsetMs = t - Date.now();
    },
  };
}

/** Starts the real server on a free port, with a database and an SMTP catcher of its own. */
export async function startTestServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const pushService = await startLocalPushService();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'boat-logging-files-'));
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const services = {
    database: connectDatabase(temporaryDatabase.url, logger),
    clock: createTestClock(),
    realClock: createTestClock(),
    mailer: createSmtpMailer({ url: mailCatcher.url, from: 'Boat Logging <log@example.com>' }),
    pushSender: createExpoPushSender({ origin: pushService.origin }),
    weather: createTestWeatherSource(),
    fileStorage: createDiskFileStorage(storageDirectory),
    logger,
    settings: {
      publicUrl: '',
      databaseUrl: temporaryDatabase.url,
      authSecret: 'test-secret-of-at-least-32-characters',
      watchDirectory: join(import.meta.dirname, '../../watch/dist'),
      tileSource: null,
      flags: { ...DEFAULT_FLAGS },
      operatorEmail: 'operator@example.com',
      // Lets a test choose its client address with X-Forwarded-For.
      trustedProxies: '127.0.0.1',
    },
  };
  await migrateDatabase(services.database);
  const server = await buildServer(services);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  services.settings.publicUrl = url;

  return {
    /** The base URL, without a trailing slash. */
    url,
    /** `services.realClock.advance(ms)` expires tokens, codes and rate limits. */
    services,
    mailCatcher,
    pushService,
    logLines,
    storageDirectory,
    /** The one-time code in the latest message to `email`. */
    getLatestCode(email: string) {
      const mail = mailCatcher.messages.findLast(({ to }) => to === email);
      const code = mail?.text.match(/\b\d{6}\b/)?.[0];
      if (code === undefined) throw new Error(`No one-time code was mailed to ${email}`);
      return code;
    },
    async close() {
      await server.close();
      await services.database.destroy();
      await mailCatcher.close();
      await pushService.close();
      await temporaryDatabase.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
