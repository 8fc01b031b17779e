import { expect, test } from '../support/fixtures';

test('signing up shows Add Boat, and Boats then lists the saved boat', async ({ phone }) => {
  await phone.signUp();
  await expect(phone.getHeading('Add Boat')).toBeVisible();

  await phone.saveBoat('Petrel');

  await expect(phone.app.getByRole('button')).toHaveCount(2);
  await expect(phone.getButton('Add boat')).toBeVisible();
  await expect(phone.getButton(/^Petrel/)).toBeVisible();
});
