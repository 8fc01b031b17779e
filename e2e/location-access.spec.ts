import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const ACCESS_PROBLEMS = [
  { title: 'Location is not allowed', permissions: { location: 'Never' } },
  { title: 'Precise location is off', permissions: { isLocationPrecise: false } },
  { title: 'Location is switched off', permissions: { isLocationEnabled: false } },
] as const;

for (const { title, permissions } of ACCESS_PROBLEMS) {
  test(`Start records nothing and offers the settings: ${title}`, async ({ phone }) => {
    await phone.setUpAccount();
    await phone.controls.setPermissions(permissions);

    await phone.getButton('Start').click();

    await expect(phone.getText('Your location is needed')).toBeVisible();
    await expect(phone.getText(title)).toBeVisible();
    await expect(phone.getButton('Start')).toBeEnabled();
    await checkScreen(phone, 'location-problem');
    await phone.getButton('Open settings').click();
    await expect(phone.device.getByRole('dialog', { name: 'Phone settings' })).toBeVisible();
  });
}

test('"while using" records, with the warning that logging stops when the app closes', async ({
  phone,
}) => {
  await phone.signUp();
  await phone.saveBoat('Petrel');
  await phone.openTab('Track');
  await checkScreen(phone, 'track-first-use');

  await phone.getButton('Start').click();
  await phone.answerPrompt('While using');
  await phone.answerPrompt('Allow notifications');

  await expect(phone.getButton('Stop')).toBeVisible();
  await expect(phone.getText('Logging stops when the app closes')).toBeVisible();
  await checkScreen(phone, 'track-while-using');
});

test('background access is requested after a disclosure, and ends the warning', async ({
  phone,
}) => {
  await phone.setUpAccount();
  await phone.controls.setPermissions({ location: 'While using' });

  await phone.getButton('Logging stops when the app closes').click();
  await checkScreen(phone, 'location-offer');
  await phone.getButton('Allow always').click();
  await expect(phone.app.getByRole('dialog')).toContainText('even when the app is closed');
  await checkScreen(phone, 'location-disclosure');
  await phone.getButton('Continue').click();
  await phone.answerPrompt('Always');

  await expect(phone.getText('Logging stops when the app closes')).toBeHidden();
});

test('a dismissed "while using" warning returns with the next trip', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setPermissions({ location: 'While using' });
  await phone.getButton('Logging stops when the app closes').click();
  await phone.getButton('Not now').click();
  await expect(phone.getText('Logging stops when the app closes')).toBeHidden();

  await phone.startTrip();

  await expect(phone.getText('Logging stops when the app closes')).toBeVisible();
});
