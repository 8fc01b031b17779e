import { DEFAULT_FLAGS, type Flags } from '@boat-logging/core/flags/flags';
import { buildServer } from '@boat-logging/server/build-server';
import { connectDatabase } from '@boat-logging/server/database/connect';
import { migrateDatabase } from '@boat-logging/server/database/migrate';
import { createExpoPushSender } from '@boat-logging/server/features/push/expo-push-sender';
import { createOpenMeteoSource } from '@boat-logging/server/features/weather/open-meteo-source';
import { runPeriodicTasks } from '@boat-logging/server/jobs/periodic-tasks';
import { startJobs } from '@boat-logging/server/jobs/start-jobs';
import { createLogger } from '@boat-logging/server/logger';
import { createSmtpMailer } from '@boat-logging/server/mail/smtp-mailer';
import type { ServerServices } from '@boat-logging/server/services';
import { createDiskFileStorage } from '@boat-logging/server/storage/disk-file-storage';
import { fastifyCors, type FastifyCorsOptions } from '@fastify/cors';
import { fastifyStatic } from '@fastify/static';
import { BehaviorSubject, map } from 'rxjs';
import { LocalWeatherSource } from '../weather/local-weather-source';
import type { TileSource } from './dev-api';
import type { WeatherProvider } from './dev-environment';
import { registerDevRoutes } from './dev-routes';
import { startLocalPushService } from './local-push-service';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { loadSimulatedClock } from './simulated-clock';
import { DEFAULT_WATCH_DIRECTORY } from './watch-bundler';

/** Constant, so that sessions survive a restart. */
const DEV_AUTH_SECRET = 'public-development-secret-not-for-production';
const MAIL_FROM = 'Boat Logging <log@example.com>';
const OPERATOR_EMAIL = 'operator@example.com';

/** Metro serves the page from another port. No other site may read the caught sign-in codes. */
const CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  // A phone can read every response header, Retry-After among them.
  exposedHeaders: '*',
  maxAge: 3600,
};

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  tileSource: TileSource | null;
  storageDirectory: string;
  flags?: Flags;
  /** Without one, the weather is estimated by `LocalWeatherSource`. */
  weatherProvider?: WeatherProvider;
  /** An exported web build, to be served from the API's origin. */
  webDirectory?: string;
  /** The output directory of `buildWatchBundle`. */
  watchDirectory?: string;
}

export interface DevServer {
  /** The base URL, without a trailing slash. */
  url: string;
  services: ServerServices;
  /** Oldest first. */
  mails: CaughtMail[];
  /** Resolves once the periodic tasks that became due have run. */
  raiseClockOffset: (offsetMs: number) => Promise<void>;
  /** Makes the control panel offer the demo account. */
  markDemoReady: () => void;
  close: () => Promise<void>;
}

/** Migrates the database, then runs the real server and jobs with a simulated clock, mail and push. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, port, tileSource, weatherProvider, webDirectory } = options;
  const logger = createLogger('warn');
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const stateChanged$ = new BehaviorSubject(null);
  let isDemoReady = false;
  const clock = await loadSimulatedClock(database);
  // Deferred, because the catcher adds a message to `messages` after this callback returns.
  const mailCatcher = await startMailCatcher(() => setImmediate(() => stateChanged$.next(null)));
  const pushService = await startLocalPushService(() => stateChanged$.next(null));
  const realClock = { now: Date.now };
  const services: ServerServices = {
    database,
    clock,
    realClock,
    mailer: createSmtpMailer({ url: mailCatcher.url, from: MAIL_FROM }),
    pushSender: createExpoPushSender({ origin: pushService.origin }),
    weather: weatherProvider
      ? createOpenMeteoSource({ ...weatherProvider, realClock, logger })
      : new LocalWeatherSource(),
    fileStorage: createDiskFileStorage(options.storageDirectory),
    logger,
    settings: {
      databaseUrl,
      authSecret: DEV_AUTH_SECRET,
      publicUrl: '',
      watchDirectory: options.watchDirectory ?? DEFAULT_WATCH_DIRECTORY,
      tileSource,
      flags: options.flags ?? { ...DEFAULT_FLAGS },
      operatorEmail: OPERATOR_EMAIL,
    },
  };

  async function raiseClockOffset(offsetMs: number) {
    await clock.raiseOffset(offsetMs);
    stateChanged$.next(null);
    // The job runner keeps real time, so it would notice the jump up to a minute late.
    await runPeriodicTasks(services);
  }

  const server = await buildServer(services);
  await server.register(fastifyCors, CORS_OPTIONS);
  if (webDirectory) await server.register(fastifyStatic, { root: webDirectory });
  registerDevRoutes(server, {
    config: { tileSource },
    messages: mailCatcher.messages,
    pushes: pushService.pushes,
    state$: stateChanged$.pipe(
      map(() => ({
        clockOffsetMs: clock.getOffsetMs(),
        mailCount: mailCatcher.messages.length,
        pushCount: pushService.pushes.length,
        isDemoReady,
      })),
    ),
    raiseClockOffset,
  });

  const url = await server.listen({ host, port });
  // With port 0, the URL is known only now. Only the jobs' mail contains it.
  services.settings.publicUrl = url;
  const jobs = await startJobs(services);

  return {
    url,
    services,
    mails: mailCatcher.messages,
    raiseClockOffset,
    markDemoReady() {
      isDemoReady = true;
      stateChanged$.next(null);
    },
    async close() {
      await Promise.all([server.close(), jobs.stop()]);
      await Promise.all([database.destroy(), mailCatcher.close(), pushService.close()]);
    },
  };
}
