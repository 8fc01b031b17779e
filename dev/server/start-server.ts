import { getFlags } from '@boat-logging/server/features/flags/flag-variables';
import { getTileSource } from '@boat-logging/server/features/watch/tile-source';
import { ensureDevDatabase } from './databases';
import { DEV_PATHS } from './dev-api';
import { getWeatherProvider, readDevEnvironment } from './dev-environment';
import { startDevServer } from './dev-server';
import { requireFreePort } from './ports';
import { runCommand } from './run-command';
import { buildWatchBundle } from './watch-bundler';

await runCommand(async (addCleanup) => {
  const environment = readDevEnvironment(process.env);
  await buildWatchBundle();
  const server = await startDevServer({
    host: environment.HOST,
    port: await requireFreePort(environment.HOST, environment.PORT, 'PORT'),
    databaseUrl: await ensureDevDatabase(),
    tileSource: getTileSource(environment),
    flags: getFlags(environment),
    storageDirectory: environment.STORAGE_DIR,
    weatherProvider: getWeatherProvider(environment),
  });
  addCleanup(server.close);

  console.log(`The dev server is running. Press Ctrl-C to stop it.

  API          ${server.url}
  Caught mail  ${server.url}${DEV_PATHS.mail}
`);
});
