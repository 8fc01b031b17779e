import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium() {
  const path = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  if (!path) throw new Error('No `chromium` on PATH. Install Chromium, or set CHROMIUM_PATH.');
  return path;
}

// Playwright empties this directory, so concurrent runs need one each. Workers inherit the variable.
process.env.E2E_OUTPUT_DIR ||= join(import.meta.dirname, 'test-results', `run-${process.pid}`);

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: process.env.E2E_OUTPUT_DIR,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: [['list'], ['./support/screen-coverage-reporter.ts']],
  // Sized for two busy cores. A passing test never waits for a timeout.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 45_000,
    viewport: { width: 1280, height: 860 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
    },
  },
});
