import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a link revoked offline shows as not revoked until the phone reconnects', async ({
  phone,
  simulator,
}) => {
  await phone.setUpAccount();
  await phone.getButton('Track Me').click();
  await phone.getRadio('48 h').click();
  await checkScreen(phone, 'track-me');
  await phone.getButton('Share link').click();
  await expect(phone.getText('Sharing your position, last sent just now')).toBeVisible();
  await checkScreen(phone, 'track-me-active');

  await phone.controls.setAirplaneMode(true);
  await simulator.skipTime('5 min');
  await expect(phone.getText('Offline, last sent 5 min ago')).toBeVisible();
  await checkScreen(phone, 'track-me-offline');
  await phone.getButton('Revoke').click();
  await expect(phone.getText(/^Not revoked yet/)).toBeVisible();
  await checkScreen(phone, 'track-me-revoking');

  await phone.controls.setAirplaneMode(false);
  await expect(phone.getHeading('Active links')).toBeHidden();
});
