import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a user exports their data, deletes their account, and deletes a second one on the web', async ({
  phone,
  simulator,
  page,
  browser,
  server,
}) => {
  const credentials = await phone.setUpAccount();
  await phone.openTab('Settings');
  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'account-settings');
  await phone.getButton('Delete account').click();
  await phone.getButton('Export my data first').click();
  await phone.getButton('Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    simulator.panel.getByRole('link', { name: /boat-logging-export\.zip/ }).click(),
  ]);
  // The archive is not compressed.
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*"name": "Petrel"/s);
  await checkScreen(phone, 'account-export');
  await phone.getButton('Back').click();

  await phone.getField('Password').fill('not my password');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();
  await expect(phone.getText('Wrong email or password')).toBeVisible();
  await checkScreen(phone, 'account-deletion');
  await phone.getButton('Email me a code instead').click();
  await phone.getField('Code').fill(await simulator.getLatestCode(credentials.email));
  await checkScreen(phone, 'account-deletion-code');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  // Sign-up ends on Add Boat, so the address is free and the boat is gone.
  await phone.signUp(credentials);

  const webPage = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 390, height: 844 },
  });
  const webScreen = { device: webPage.locator('html') };
  await webPage.goto(`${server.url}/delete-account`);
  await webPage.getByLabel('Email').fill(credentials.email);
  await checkScreen(webScreen, 'account-web-email');
  await webPage.getByRole('button', { name: 'Email me a code' }).click();
  await expect(webPage.getByLabel('Code')).toBeVisible();
  await webPage.getByLabel('Code').fill(await simulator.getLatestCode(credentials.email));
  await checkScreen(webScreen, 'account-web-code');
  await webPage.getByRole('button', { name: 'Delete my account' }).click();
  await expect(webPage.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await checkScreen(webScreen, 'account-web-deleted');
  await webPage.close();
});
