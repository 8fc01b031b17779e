import type { Request } from '@playwright/test';
import { expect, test } from './support/fixtures';

const BOAT_NAME = '<img src=x onerror=alert(1)>';

async function getTransferredBytes(requests: Request[]) {
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
}

test('a watcher on a poor connection follows a boat until the share ends', async ({
  phone,
  watcher,
}) => {
  const { page } = watcher;
  await phone.setUpAccount(BOAT_NAME);
  await phone.getButton('Track Me').click();
  await phone.getButton('Share link').click();
  await expect(phone.getText(/^Sharing your position, last sent/)).toBeVisible();
  await page.clock.install();

  await test.step('the page is at most 70 KB in 5 requests', async () => {
    const requests: Request[] = [];
    page.on('request', (request) => requests.push(request));
    await page.goto(await phone.controls.getLatestSharedUrl());
    await expect(watcher.getMarker('Boat')).toBeInViewport();
    expect(requests.length).toBeLessThanOrEqual(5);
    expect(await getTransferredBytes(requests)).toBeLessThanOrEqual(70_000);
  });

  await test.step('a map that fails to download appears later', async () => {
    await page.route(/scene-map.*\.js/, (route) => route.abort());
    await page.reload({ waitUntil: 'networkidle' });
    await expect(watcher.getMarker('Boat')).toBeHidden();
    await page.unrouteAll();
    await page.clock.fastForward('00:30');
    await expect(watcher.getMarker('Boat')).toBeInViewport();
  });

  await test.step("the boat's name is only text", async () => {
    await expect(watcher.getHeading(BOAT_NAME)).toBeVisible();
  });

  await test.step('on a desktop, the text and the boat are in view together', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(watcher.getValue('Shared until')).toBeInViewport();
    await expect(watcher.getMarker('Boat')).toBeInViewport();
    await watcher.checkScreen('watch-desktop');
  });

  await test.step('without a connection, the position stays and the speed goes', async () => {
    await page.context().setOffline(true);
    await expect(watcher.getHeading('This page is offline')).toBeVisible();
    await expect(watcher.getValue('Position')).toBeVisible();
    await expect(watcher.getValue('Speed')).toBeHidden();
    await watcher.checkScreen('watch-offline');

    await page.context().setOffline(false);
    await expect(watcher.getValue('Speed')).toBeVisible();
  });

  await test.step('the page ends without a reload', async () => {
    await phone.getButton('Revoke').click();
    await expect(phone.getHeading('Active links')).toBeHidden();
    await page.clock.fastForward('00:30');
    await expect(watcher.getHeading('This share has ended')).toBeVisible();
    await expect(watcher.map).toBeHidden();
    await expect(watcher.getValue('Position')).toBeHidden();
    await watcher.checkScreen('watch-ended');
  });
});

test('an open page tells waiting, moving, stopped and no signal apart', async ({
  phone,
  simulator,
  watcher,
}) => {
  async function expectStatus(heading: string) {
    await expect(async () => {
      await watcher.page.clock.fastForward('00:20');
      await expect(watcher.getHeading(heading)).toBeVisible({ timeout: 1000 });
    }).toPass();
    await watcher.checkScreen(`watch-${heading.toLowerCase().replaceAll(' ', '-')}`);
  }

  await phone.setUpAccount();
  await phone.controls.setGpsSignal(false);
  await phone.getButton('Track Me').click();
  await phone.getButton('Share link').click();
  await expect(phone.getHeading('Active links')).toBeVisible();
  await expect(phone.getText(/^Not live yet/)).toBeHidden();
  await watcher.page.clock.install();
  await watcher.page.goto(await phone.controls.getLatestSharedUrl());
  await expectStatus('Waiting for a position');
  await expect(watcher.map).toBeHidden();

  await phone.controls.setGpsSignal(true);
  await phone.controls.startLeg({ minutes: 10, speedKn: 6 });
  await simulator.skipTime('5 min');
  await expectStatus('Moving');
  await expect(watcher.getMarker(/^Boat, heading/)).toBeInViewport();

  await simulator.skipTime('15 min');
  await expectStatus('Stopped');

  await phone.controls.setAirplaneMode(true);
  await simulator.skipTime('5 min');
  await expectStatus('No signal from the boat');
  await expect(watcher.getValue('Speed')).toBeHidden();
});
