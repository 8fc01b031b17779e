import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.setUpAccount();
  await phone.openTab('Settings');
});

test('leaving a form with a typed name asks first, and keeps the text', async ({ phone }) => {
  await phone.getButton(/^Name/).click();
  await phone.getField('Name').fill('Ada');
  await checkScreen(phone, 'display-name');

  await phone.getButton('Back').click();
  await expect(phone.getHeading('Discard your changes?')).toBeVisible();
  await checkScreen(phone, 'discard-changes');
  await phone.getButton('Keep editing').click();

  await expect(phone.getField('Name')).toHaveValue('Ada');
});

test('cancelling Sign out stays signed in', async ({ phone }) => {
  await phone.getButton('Sign out').click();
  await expect(phone.getHeading('Sign out?')).toBeVisible();
  await checkScreen(phone, 'sign-out');

  await phone.getButton('Cancel').click();

  await expect(phone.getHeading('Sign out?')).toBeHidden();
  await expect(phone.getHeading('Settings')).toBeVisible();
});

test('Settings leads to the safety notice and the credits', async ({ phone }) => {
  await expect(phone.getHeading('Settings')).toBeVisible();
  await checkScreen(phone, 'settings-defaults');

  await phone.getButton('About and credits').click();

  await expect(phone.getText('Not for navigation')).toBeVisible();
  await expect(phone.getButton(/GeoNames/)).toBeVisible();
  await checkScreen(phone, 'about');
});
