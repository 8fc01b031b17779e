import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { retry } from 'es-toolkit';
import { LOOPBACK_HOST } from './dev-environment';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = dirname(import.meta.dirname);

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Stops the CLI from rewriting tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

function spawnExpoCli(args: string[], variables: NodeJS.Dict<string> = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
    // Without a terminal on stdout the CLI shows no menu and does not intercept Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Serves the browser app on a loopback `port`, with Fast Refresh. */
export function spawnMetro(port: number, serverUrl: string): ChildProcess {
  const metro = spawnExpoCli(['start', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
    // A single bundle, so that `waitForBundle` leaves nothing to compile later.
    EXPO_NO_METRO_LAZY: '1',
  });
  metro.stdout?.pipe(process.stdout);
  return metro;
}

/** Resolves once Metro has compiled the page's script. Metro itself prints any compile error. */
export async function waitForBundle(port: number): Promise<void> {
  const pageUrl = `http://${LOOPBACK_HOST}:${port}`;
  const page = await retry(() => fetch(pageUrl), { delay: SECOND_MS / 4 });
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (scriptPath === undefined) throw new Error(`The page at ${pageUrl} has no script element`);

  // A cold build on a slow machine can outlast the header timeout of fetch.
  const script = await retry(() => fetch(new URL(scriptPath, pageUrl)), { delay: SECOND_MS });
  await script.arrayBuffer();
}

/** Writes a production build of the browser app, which expects the API on its own origin. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpoCli([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
  expo.stdout?.resume();
  await once(expo, 'close');
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with ${String(expo.exitCode ?? expo.signalCode)}`);
  }
}
