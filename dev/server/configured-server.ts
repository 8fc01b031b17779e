import { getFlags } from '@boat-logging/server/features/flags/flag-variables';
import { getTileSource } from '@boat-logging/server/features/watch/tile-source';
import { ensureDevDatabase } from './databases';
import { getWeatherProvider, type DevEnvironment } from './dev-environment';
import { startDevServer, type DevServer } from './dev-server';
import { requireFreePort } from './ports';
import { buildWatchBundle } from './watch-bundler';

/** Builds the watcher's page, and starts a dev server on the developer's own database. */
export async function startConfiguredServer(environment: DevEnvironment): Promise<DevServer> {
  await buildWatchBundle();
  return startDevServer({
    host: environment.HOST,
    port: await requireFreePort(environment.HOST, environment.PORT, 'PORT'),
    databaseUrl: await ensureDevDatabase(),
    tileSource: getTileSource(environment),
    flags: getFlags(environment),
    storageDirectory: environment.STORAGE_DIR,
    weatherProvider: getWeatherProvider(environment),
  });
}
