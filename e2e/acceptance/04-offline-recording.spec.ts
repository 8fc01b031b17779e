import { expect, test } from '../support/fixtures';

test('a trip recorded in airplane mode reaches a second phone after reconnecting', async ({
  simulator,
  phone,
}) => {
  const credentials = await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 2, speedKn: 6 });
  await phone.stopTrip();
  await expect(phone.getText('Waiting to sync')).toBeVisible();

  await phone.controls.setAirplaneMode(false);

  await expect(phone.getText('Synced')).toBeVisible();
  const secondPhone = await simulator.addPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.openTab('Logbook');
  const tripRow = secondPhone.getButton(/Petrel.* 2\.0 nm/);
  await expect(tripRow).toBeVisible();
  await expect(tripRow).not.toContainText('sync');
});
