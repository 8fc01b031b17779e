import { register } from 'node:module';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { TileSource } from '@boat-logging/dev/server/dev-api.ts';
import type { DevServer } from '@boat-logging/dev/server/dev-server.ts';
import { getWatchDirectory, getWebDirectory } from './global-setup';
import type { Phone } from './phone';
import { SimulatorPage } from './simulator-page';
import { WatcherPage } from './watcher-page';

// The server runs in this process, and imports JSON files, so it loads after the hooks.
register('./json-import-hooks.ts', import.meta.url);
const { startTemporaryServer } = await import('@boat-logging/dev/server/temporary-server.ts');

const OUTSIDE_URL_PATTERN = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

interface TestFixtures {
  /** The simulator's page, with empty browser storage. */
  simulator: SimulatorPage;
  /** "Phone 1": a fresh install, signed out, with no permission granted. */
  phone: Phone;
  /** A phone-sized browser that shares no storage or session with the simulator. */
  watcher: WatcherPage;
}

interface WorkerFixtures {
  /** The tests of a worker share its server, database, clock and mail, so each signs up anew. */
  server: DevServer;
  tileSource: TileSource | null;
}

/** Returns a function that asserts that no page failed or requested an outside host. */
function monitorContext(context: BrowserContext) {
  const pageErrors: string[] = [];
  const outsideUrls: string[] = [];
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    pageErrors.push(stack || message);
  });
  // React reports an error that a boundary has caught only to the console.
  context.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
      console.error(message.text());
  });
  context.on('request', (request) => {
    if (OUTSIDE_URL_PATTERN.test(request.url())) outsideUrls.push(request.url());
  });
  return () => {
    expect(pageErrors, 'uncaught errors in a page or frame').toEqual([]);
    expect(outsideUrls, 'requests to an outside host').toEqual([]);
  };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  tileSource: [null, { scope: 'worker' }],

  server: [
    async ({ tileSource }, use) => {
      const server = await startTemporaryServer({
        tileSource,
        webDirectory: getWebDirectory(),
        watchDirectory: getWatchDirectory(),
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context }, use) => {
    const assertNoFaults = monitorContext(context);
    await use(context);
    assertNoFaults();
  },

  simulator: async ({ page }, use) => {
    await page.goto('/');
    await use(new SimulatorPage(page));
  },

  phone: ({ simulator }, use) => use(simulator.getPhone('Phone 1')),

  watcher: async ({ browser }, use) => {
    const context = await browser.newContext({ viewport: { width: 375, height: 740 } });
    const assertNoFaults = monitorContext(context);
    await use(new WatcherPage(await context.newPage()));
    await context.close();
    assertNoFaults();
  },
});

export { expect };
