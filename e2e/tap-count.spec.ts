import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

/** Choosing the recipient happens in the system's share sheet, outside the app. */
const SHARE_SHEET_TAP_COUNT = 1;

/** Kills and opens the app. Returns the list that collects each tap in its new frame. */
async function relaunchApp(page: Page, phone: Phone) {
  const taps: string[] = [];
  await phone.controls.killApp();
  await page.exposeFunction('recordTap', (text: string) => taps.push(text));
  await page.addInitScript(() => {
    addEventListener('pointerdown', ({ target }) => window.recordTap(target.textContent), true);
  });
  await phone.controls.openApp();
  return taps;
}

test.beforeEach(async ({ phone }) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 0.5, speedKn: 10 });
});

test('a returning skipper starts a trip in one tap from launch', async ({ page, phone }) => {
  const taps = await relaunchApp(page, phone);

  await phone.getButton('Start').click();

  await expect(phone.getText('Logging')).toBeVisible();
  expect(taps).toHaveLength(1);
});

test('a returning skipper shares a position in three taps from launch', async ({
  page,
  phone,
  watcher,
}) => {
  const taps = await relaunchApp(page, phone);

  await phone.getButton('Track Me').click();
  await phone.getButton('Share link').click();

  await expect(phone.getText(/^Sharing your position/)).toBeVisible();
  await watcher.page.goto(await phone.controls.getLatestSharedUrl());
  await expect(watcher.getValue('Position')).toBeVisible();
  expect(taps).toHaveLength(3 - SHARE_SHEET_TAP_COUNT);
});
