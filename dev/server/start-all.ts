import { getFlags } from '@boat-logging/server/features/flags/flag-variables';
import { getTileSource } from '@boat-logging/server/features/watch/tile-source';
import { startDemo } from '../demo/start-demo';
import { ensureDevDatabase } from './databases';
import { DEV_PATHS } from './dev-api';
import { getWeatherProvider, LOOPBACK_HOST, readDevEnvironment } from './dev-environment';
import { startDevServer } from './dev-server';
import { requireFreePort } from './ports';
import { runCommand } from './run-command';
import { buildWatchBundle } from './watch-bundler';
import { spawnMetro, waitForBundle } from './web-bundler';

await runCommand(async (addCleanup) => {
  const environment = readDevEnvironment(process.env);
  await buildWatchBundle();
  const server = await startDevServer({
    host: LOOPBACK_HOST,
    port: await requireFreePort(LOOPBACK_HOST, environment.PORT, 'PORT'),
    databaseUrl: await ensureDevDatabase(),
    tileSource: getTileSource(environment),
    flags: getFlags(environment),
    storageDirectory: environment.STORAGE_DIR,
    weatherProvider: getWeatherProvider(environment),
  });
  addCleanup(server.close);

  const webPort = await requireFreePort(LOOPBACK_HOST, environment.WEB_PORT, 'WEB_PORT');
  console.log('Building the browser app. The first build takes a minute or two.');
  const metro = spawnMetro(webPort, server.url);
  // Also runs when a second Ctrl-C skips the cleanups.
  process.on('exit', () => metro.kill());
  metro.on('exit', (exitCode, signal) => {
    // Ctrl-C reaches the whole process group, so Metro can exit before this process does.
    if (exitCode !== 0 && signal !== 'SIGINT') {
      throw new Error(`Metro exited with ${String(exitCode ?? signal)}`);
    }
  });
  // Runs while Metro builds. The app is usable without the demo, so a failure is only reported.
  await startDemo(server).then(addCleanup, (error: unknown) => {
    console.warn(`The demo did not start. Drop the database to seed it again. ${String(error)}`);
  });
  await waitForBundle(webPort);

  console.log(`
Boat Logging is running. Press Ctrl-C to stop it.

  App and Helm  http://localhost:${webPort}
  API           ${server.url}
  Caught mail   ${server.url}${DEV_PATHS.mail}
`);
});
