import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PRODUCTION_PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app');
export const DEVELOPMENT_PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/phone');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

// Keeps the tools off the network and independent of the developer's own settings.
const BASE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DOTENV: '1',
  SERVER_URL: 'https://server.invalid',
  GOOGLE_MAPS_API_KEY: '',
};

/** Runs an executable of the `expo` package and returns its standard output. */
export async function runExpoTool(
  tool: 'cli' | 'autolinking',
  args: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<string> {
  const scriptPath = createRequire(import.meta.url).resolve(`expo/bin/${tool}`);
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}
