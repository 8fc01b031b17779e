import { join } from 'node:path';
import { expect, test } from './support/fixtures';

const { REAL_DATA_DIR } = process.env;

test.skip(!REAL_DATA_DIR, 'REAL_DATA_DIR is not set');

test('a real sail from Groix becomes a trip with named ends on a second phone', async ({
  simulator,
  phone,
}) => {
  const credentials = await phone.setUpAccount();
  await phone.startTrip();
  await phone.controls.loadFixLog(join(REAL_DATA_DIR, 'tracks', 'sail-groix.csv'));
  await phone.controls.finishPlayback();
  await phone.stopTrip();
  await expect(phone.getText('Synced')).toBeVisible();

  const secondPhone = await simulator.addPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.openTab('Logbook');
  await secondPhone.getButton(/Petrel/).click();

  await expect(secondPhone.getText(/^Departed /)).toHaveText(/Groix|Tudy/);
  await expect(secondPhone.getText(/^Arrived /)).toHaveText(/Port.Louis|Gâvres/);
  await expect(secondPhone.getReadout('Distance')).toHaveAccessibleName(/: 5\.[678] nm$/);
});
