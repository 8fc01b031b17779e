import { startConfiguredServer } from './configured-server';
import { DEV_PATHS } from './dev-api';
import { readDevEnvironment } from './dev-environment';
import { runCommand } from './run-command';

await runCommand(async (addCleanup) => {
  const server = await startConfiguredServer(readDevEnvironment(process.env));
  addCleanup(server.close);

  console.log(`The dev server is running. Press Ctrl-C to stop it.

  API          ${server.url}
  Caught mail  ${server.url}${DEV_PATHS.mail}
`);
});
