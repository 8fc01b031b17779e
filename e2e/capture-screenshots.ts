import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { startDemo } from '@boat-logging/dev/demo/start-demo.ts';
import { startTemporaryServer } from '@boat-logging/dev/server/temporary-server.ts';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import config from './playwright.config';
import prepareWebBuild, { getWatchDirectory, getWebDirectory } from './support/global-setup';
import type { Phone } from './support/phone';
import { SimulatorPage } from './support/simulator-page';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../docs/screenshots');
/** Covers screen transitions and the loading of photos and place names. */
const RENDER_DELAY_MS = 1500;
/** A centred phone starts at half a pixel, which would put its border in the image. */
const SCREEN_ONLY_STYLE = `
  [data-sonner-toaster], .notification-banner { display: none !important }
  .phone { position: fixed; top: 0; left: 0; border-radius: 0 !important }`;

async function saveScreenshot({ device }: Phone, name: string) {
  await device.page().mouse.move(0, 0);
  await device.page().waitForTimeout(RENDER_DELAY_MS);
  const png = await device.locator('iframe').screenshot({ style: SCREEN_ONLY_STYLE });
  const path = join(OUTPUT_DIRECTORY, `${name}.png`);
  await sharp(png).png({ palette: true }).toFile(path);
  console.log(`Saved ${path}`);
}

async function captureScreens(page: Page) {
  const simulator = new SimulatorPage(page);
  const phone = simulator.getPhone('Phone 1');
  await simulator.panel.getByRole('button', { name: 'Open the demo' }).click();

  await phone.openTab('Logbook');
  await phone.getButton(/^Round the cans/).waitFor();
  await saveScreenshot(phone, 'logbook');

  await phone.getButton(/^Round the cans/).click();
  await phone.getReadout('Distance').waitFor();
  await saveScreenshot(phone, 'trip');
  await phone.getButton('Back').click();

  await phone.openTab('Community');
  await phone
    .getButton(/^Kittiwake/)
    .first()
    .waitFor();
  await saveScreenshot(phone, 'nearby');

  await phone.openTab('Track');
  await phone.getButton('Start').click();
  await phone.app.getByRole('group', { name: /^Distance: 2\./ }).waitFor();
  await simulator.panel.getByRole('radio', { name: 'Real time', exact: true }).check();
  await saveScreenshot(phone, 'track');

  await phone.openTab('Boats');
  await phone.getButton(/^Curlew/).click();
  await phone.getButton(/^Costs/).click();
  await phone.getButton(/Diesel/).waitFor();
  await saveScreenshot(phone, 'costs');
}

const { launchOptions, viewport, locale, timezoneId, actionTimeout } = config.use;
const cleanups = [await prepareWebBuild()];
try {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startTemporaryServer({
    webDirectory: getWebDirectory(),
    watchDirectory: getWatchDirectory(),
  });
  cleanups.push(server.close);
  // The demo's season ends at the clock's time, which can only go forward.
  const summerMorning = Date.UTC(new Date().getUTCFullYear() + 1, 7, 25, 9, 30);
  await server.raiseClockOffset(summerMorning - Date.now());
  cleanups.push(await startDemo(server));
  const browser = await chromium.launch(launchOptions);
  cleanups.push(() => browser.close());

  const page = await browser.newPage({ viewport, locale, timezoneId, deviceScaleFactor: 2 });
  page.setDefaultTimeout(actionTimeout);
  await page.goto(server.url);
  await captureScreens(page);
} finally {
  for (const cleanup of cleanups.toReversed()) await cleanup();
}
