import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a user exports their data and deletes their account', async ({ phone, simulator }) => {
  const credentials = await phone.setUpAccount();
  await phone.openTab('Settings');
  await phone.getButton('Delete account').click();
  await phone.getButton('Export my data first').click();
  await phone.getButton('Export').click();
  const archive = await simulator.readSharedFile(/boat-logging-export\.zip/);
  // The archive is not compressed.
  expect(archive).toMatch(/^PK.*"name": "Petrel"/s);
  await checkScreen(phone, 'account-export');
  await phone.getButton('Back').click();

  await phone.getField('Password').fill('not my password');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();
  await expect(phone.getText('Wrong password')).toBeVisible();
  await checkScreen(phone, 'account-deletion');
  await phone.getButton('Email me a code instead').click();
  await phone.getField('Code').fill(await simulator.getLatestCode(credentials.email));
  await checkScreen(phone, 'account-deletion-code');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  // Sign-up ends on Add Boat, so the address is free and the boat is gone.
  await phone.signUp(credentials);
});
