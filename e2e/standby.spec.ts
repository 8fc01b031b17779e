import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const UPLOAD_URL_PATTERN = /\/(sync\/push|positions|weather)\b/;

test('a leg after lunch stays on the phone until one tap adds it', async ({ page, phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6 });
  await phone.controls.sailLeg({ minutes: 60, speedKn: 0 });
  await expect(phone.getText('Auto-Stop finished your trip')).toBeVisible();
  await expect(phone.getText(/^On standby until/)).toBeVisible();
  await checkScreen(phone, 'standby');

  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (UPLOAD_URL_PATTERN.test(request.url())) uploadUrls.push(request.url());
  });
  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6 });
  await expect(phone.getText('Your boat moved on')).toBeVisible();
  await checkScreen(phone, 'standby-running-leg');
  await phone.getButton('Stop').click();
  await phone.getButton('Finish leg').click();
  await expect(phone.getText(/^1\.0 nm at/)).toBeVisible();
  await checkScreen(phone, 'standby-finished-leg');
  await phone.getButton('Discard').click();
  await checkScreen(phone, 'standby-discard');
  await phone.getButton('Cancel').click();
  expect(uploadUrls).toEqual([]);

  await phone.getButton('Add to trip').click();

  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 2.0 nm');
  await expect(phone.getReadout('Average speed')).toHaveAccessibleName('Average speed: 6.0 kn');
  await expect.poll(() => uploadUrls).not.toEqual([]);
  await checkScreen(phone, 'standby-added');
});
