import { expect, test } from '../support/fixtures';

test('a 1 h share shows position and speed in another browser until it is revoked', async ({
  phone,
  watcher,
}) => {
  await phone.setUpAccount();
  await phone.getButton('Track Me').click();
  await phone.getRadio('1 h').click();
  await phone.getButton('Share link').click();
  const url = await phone.controls.getLatestSharedUrl();
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 6 });

  await watcher.page.goto(url);
  await expect(watcher.getValue('Position')).toContainText(
    /\d\d°\d\d\.\d{3}'N \d{3}°\d\d\.\d{3}'W/,
  );
  await expect(watcher.getValue('Speed')).toHaveText(/^(5\.[89]|6\.[012]) kn$/);
  await expect(watcher.getMarker(/^Boat, heading/)).toBeInViewport();

  await phone.getButton('Revoke').click();
  await expect(phone.getHeading('Active links')).toBeHidden();
  await watcher.page.reload();
  await expect(watcher.getHeading('This share has ended')).toBeVisible();
  await expect(watcher.getValue('Position')).toBeHidden();
});
