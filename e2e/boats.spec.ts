import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a boat is saved with its type, a decimal-comma length and a home port', async ({ phone }) => {
  await phone.signUp();
  await phone.app.getByRole('radio', { name: 'Power' }).click();
  await phone.getField(/^Length/).fill('9,5');
  await phone.getButton(/^Home port/).click();
  await phone.getField('Town or harbour').fill('MARSTR');
  await checkScreen(phone, 'home-port-search');
  await phone.getButton(/^Marstrand/).click();
  await checkScreen(phone, 'add-boat');

  await phone.saveBoat('  Måsen ');

  await expect(phone.getButton(/^Måsen.*Power · 9\.5 m · Marstrand$/)).toBeVisible();
  await checkScreen(phone, 'boats');
});

test('a name and a length past their limits are named, and kept', async ({ phone }) => {
  await phone.signUp();
  await phone.getField('Name').fill('x'.repeat(41));
  await phone.getField(/^Length/).fill('101');

  await phone.getButton('Save boat').click();

  await expect(phone.getText('Name can have at most 40 characters')).toBeVisible();
  await expect(phone.getText('Length must be a number from 1 to 100 m')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('x'.repeat(41));
  await checkScreen(phone, 'add-boat-errors');
});

test('leaving a form with typed text asks first', async ({ phone }) => {
  await phone.signUp();
  await phone.getField('Name').fill('Petrel');

  await phone.getButton('Back').click();
  await phone.getButton('Keep editing').click();
  await expect(phone.getField('Name')).toHaveValue('Petrel');

  await phone.getButton('Back').click();
  await phone.getButton('Discard changes').click();
  await expect(phone.getHeading('Add your first boat')).toBeVisible();
});

test('a renamed boat shows its new name in the list', async ({ phone }) => {
  await phone.signUp();
  await phone.saveBoat('Petrel');
  await phone.getButton(/^Petrel/).click();
  await phone.getButton('Edit boat').click();
  await phone.getField('Name').fill('Storm Petrel');
  await checkScreen(phone, 'edit-boat');

  await phone.getButton('Save boat').click();

  await expect(phone.getHeading('Storm Petrel')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Storm Petrel/)).toBeVisible();
});

test('a trip is logged to the boat chosen in the picker', async ({ phone }) => {
  await phone.setUpAccount('Petrel');
  await phone.getButton(/Change boat$/).click();
  await phone.getButton('Add a boat').click();
  await phone.getField('Name').fill('The Unsinkable Molly Brown of Lymington');
  await phone.getButton('Save boat').click();
  await phone.getButton(/Change boat$/).click();
  await expect(phone.getRadio(/^The Unsinkable/)).toBeChecked();
  await checkScreen(phone, 'boat-picker');
  await phone.getRadio(/^Petrel/).click();

  await phone.recordTrip({ distanceNm: 0.5, speedKn: 6 });

  await expect(phone.getText(/ · Petrel$/)).toBeVisible();
});

test('deleting a boat deletes its trips, after confirmation', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 0.5, speedKn: 6 });
  await phone.getButton('Back').click();
  await phone.openTab('Boats');
  await phone.getButton(/^Petrel/).click();
  await checkScreen(phone, 'boat-detail');

  await phone.getButton('Delete boat').click();
  await expect(phone.app.getByRole('dialog')).toContainText('1 trip');
  await checkScreen(phone, 'delete-boat');
  await phone.getButton('Delete').click();

  await expect(phone.getHeading('Add your first boat')).toBeVisible();
  await phone.openTab('Logbook');
  await expect(phone.getHeading('No trips yet')).toBeVisible();
});
