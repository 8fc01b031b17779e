import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { trimEnd } from 'es-toolkit/string';
import { destination } from 'pino';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { buildServer } from './build-server';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { describeError } from './describe-error';
import { getOperatorEmail, readEnvironment } from './environment';
import { getFlags } from './features/flags/flag-variables';
import { createExpoPushSender } from './features/push/expo-push-sender';
import { getTileSource } from './features/watch/tile-source';
import { createOpenMeteoSource } from './features/weather/open-meteo-source';
import { startJobs } from './jobs/start-jobs';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { Clock, ServerServices } from './services';
import { createDiskFileStorage } from './storage/disk-file-storage';

/** Under the 30 s that container platforms commonly allow before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function startServer(): Promise<void> {
  const environment = readEnvironment();
  // Lines that arrive during a write share the next one. Pino flushes them at exit.
  const logger = createLogger(environment.LOG_LEVEL, destination({ sync: false }));
  const systemClock: Clock = { now: Date.now };
  const services: ServerServices = {
    database: connectDatabase(environment.DATABASE_URL, logger),
    clock: systemClock,
    realClock: systemClock,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    pushSender: createExpoPushSender({
      origin: environment.PUSH_URL,
      accessToken: environment.EXPO_ACCESS_TOKEN,
    }),
    weather: createOpenMeteoSource({
      forecastUrl: trimEnd(environment.WEATHER_URL, '/'),
      marineUrl: trimEnd(environment.MARINE_WEATHER_URL, '/'),
      apiKey: environment.WEATHER_API_KEY,
      realClock: systemClock,
      logger,
    }),
    fileStorage: createDiskFileStorage(environment.STORAGE_DIR),
    logger,
    settings: {
      databaseUrl: environment.DATABASE_URL,
      authSecret: environment.AUTH_SECRET,
      publicUrl: trimEnd(environment.PUBLIC_URL, '/'),
      watchDirectory: fileURLToPath(
        new URL(/* @vite-ignore */ '../../watch/dist', import.meta.url),
      ),
      tileSource: getTileSource(environment),
      trustedProxies: environment.TRUSTED_PROXIES,
      flags: getFlags(environment),
      operatorEmail: getOperatorEmail(environment),
    },
  };

  await migrateDatabase(services.database);
  const server = await buildServer(services);
  const jobs = await startJobs(services);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    // close() ends only idle connections. A busy one would stay open for reuse after its response.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), jobs.stop()]);
    await services.database.destroy();
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server cannot start. ${describeError(error)}`);
  process.exit(1);
}
