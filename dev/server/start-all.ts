import { startDemo } from '../demo/start-demo';
import { startConfiguredServer } from './configured-server';
import { DEV_PATHS } from './dev-api';
import { LOOPBACK_HOST, readDevEnvironment } from './dev-environment';
import { requireFreePort } from './ports';
import { runCommand } from './run-command';
import { spawnMetro, waitForBundle } from './web-bundler';

await runCommand(async (addCleanup) => {
  const environment = readDevEnvironment(process.env);
  const server = await startConfiguredServer({ ...environment, HOST: LOOPBACK_HOST });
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
