import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a trip is shared as an image, then as a link that works until it is revoked', async ({
  phone,
  simulator,
  request,
  watcher,
}) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 1.5, speedKn: 15 });
  await phone.getButton('Share trip').click();
  await checkScreen(phone, 'share-trip');

  await phone.getButton('Share image').click();
  await expect(simulator.panel.getByRole('link', { name: /\.png/ })).toBeVisible();

  await phone.getRadio(/^Link/).click();
  await phone.getButton('Share link').click();

  await expect(phone.getText('Trip, ends hidden')).toBeVisible();
  const url = await phone.controls.getLatestSharedUrl();
  const getStatus = async () => (await request.get(url)).status();
  await expect.poll(getStatus).toBe(200);
  await checkScreen(phone, 'share-trip-link');
  await watcher.page.goto(url);
  await expect(watcher.getMarker('End of the track')).toBeInViewport();
  await watcher.checkScreen('watch-trip');

  await phone.getButton('Revoke').click();
  await expect.poll(getStatus).toBe(410);
});
