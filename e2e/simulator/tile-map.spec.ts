import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Locator } from '@playwright/test';
import { expect, test as base } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { checkScreen } from '../support/check-screen';

const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#aad3df" stroke="#fff"/>
</svg>`;
/** Slowest first. */
const SPEED_BAND_COLORS = ['#8460E8', '#2FAAE8', '#52E08C', '#FFFA70'];

const test = base.extend({
  tileSource: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const tileServer = createServer((_request, response) => {
        response.writeHead(200, { 'content-type': 'image/svg+xml' }).end(TILE_SVG);
      });
      await once(tileServer.listen(0, '127.0.0.1'), 'listening');
      await use({
        urlTemplate: `http://127.0.0.1:${tileServer.address().port}/tiles/{z}/{x}/{y}`,
        attributionHtml: '© Test tiles',
      });
      tileServer.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
});

const getMap = (phone: Phone) => phone.app.getByRole('region', { name: 'Map' });

test('the map shows tiles with their credit', async ({ phone }) => {
  await phone.setUpAccount();

  // The tile that contains the default position, at zoom 14.
  await expect(getMap(phone).locator('img[src$="/14/8132/5501"]')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
  await expect(getMap(phone).getByText('© Test tiles')).toBeVisible();
});

test('a trip across the antimeridian is a short line from west to east', async ({ phone }) => {
  await phone.controls.moveBoat({ lat: -16.8, lon: 179.99 });
  await phone.setUpAccount();
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 1.15, speedKn: 6, headingDeg: 90 });
  await checkScreen(phone, 'track-tiles');
  await phone.stopTrip();

  const departure = getMap(phone).getByRole('img', { name: 'Departure' });
  const arrival = getMap(phone).getByRole('img', { name: 'Arrival' });
  await expect(departure).toBeInViewport();
  await expect(arrival).toBeInViewport();
  expect((await arrival.boundingBox()).x - (await departure.boundingBox()).x).toBeGreaterThan(100);
  await checkScreen(phone, 'trip-tiles');
});

async function recordAcceleratingTrip(phone: Phone) {
  await phone.setUpAccount();
  await phone.startTrip();
  for (const [speedKn, headingDeg] of [
    [2, 90],
    [5.5, 150],
    [8.5, 40],
    [12, 130],
  ]) {
    await phone.controls.sailLeg({ minutes: 6, speedKn, headingDeg });
  }
  await phone.stopTrip();
}

/** The track runs east as it speeds up, so each band's longest line is east of the last one's. */
async function expectSpeedBandsFromWestToEast(map: Locator) {
  const getColorsFromWest = () =>
    map.locator('path').evaluateAll((paths: SVGPathElement[], colors) => {
      const lines = paths
        .map((path) => ({ color: path.getAttribute('stroke'), box: path.getBoundingClientRect() }))
        .sort((first, second) => second.box.width - first.box.width);
      return colors
        .flatMap((color) => lines.find((line) => line.color === color) ?? [])
        .sort((first, second) => first.box.x - second.box.x)
        .map(({ color }) => color);
    }, SPEED_BAND_COLORS);
  await expect.poll(getColorsFromWest).toEqual(SPEED_BAND_COLORS);
}

test('the track is coloured by speed on the map and on the grid chart', async ({ phone }) => {
  await recordAcceleratingTrip(phone);

  await expectSpeedBandsFromWestToEast(getMap(phone));
  await phone.getButton('Show grid chart').click();
  await expectSpeedBandsFromWestToEast(phone.app.getByRole('group', { name: 'Grid chart' }));
});

test('touching and dragging on the speed chart moves the marker', async ({
  page,
  phone,
  simulator,
}) => {
  // A trip over midnight would add the day to the selected time.
  await simulator.skipTo('21:00');
  await recordAcceleratingTrip(phone);
  const chart = phone.app.getByRole('img', { name: /^Speed from/ });
  const marker = phone.app.getByRole('img', { name: 'Selected position' });

  await chart.click({ position: { x: 40, y: 30 } });
  await expect(phone.getText(/^\d\d:\d\d · [12]\.\d kn$/)).toBeVisible();
  const initialX = (await marker.boundingBox()).x;

  const { x, y, width } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.9, y, { steps: 5 });
  await page.mouse.up();
  await expect(phone.getText(/^\d\d:\d\d · 1[12]\.\d kn$/)).toBeVisible();
  expect((await marker.boundingBox()).x).toBeGreaterThan(initialX + 80);
  await checkScreen(phone, 'trip-speed-tiles');

  await phone.getButton('Show grid chart').click();
  await expect(marker).toBeInViewport();
  await checkScreen(phone, 'trip-speed-grid');
});

test('the grid chart replaces a map whose tiles fail', async ({ page, phone }) => {
  await page.route('**/tiles/**', (route) => route.abort());

  await phone.setUpAccount();

  await expect(phone.getButton('Show map')).toBeVisible();
  await expect(getMap(phone)).toBeHidden();
});
