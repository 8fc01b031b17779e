import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a passage without signal is logged day by day in its own time zone', async ({
  phone,
  simulator,
}) => {
  await simulator.skipTo('21:00');
  await phone.controls.moveBoat({ lat: 50.145, lon: -5.035 });
  await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);
  await phone.startTrip();
  for (const [speedKn, headingDeg] of [
    [5, 190],
    [7, 215],
  ]) {
    await phone.controls.startLeg({ minutes: 24 * 60, speedKn, headingDeg });
    await simulator.skipTime('24 h');
    await phone.controls.finishPlayback();
  }
  await phone.controls.setTimeZone('Europe/Madrid');

  await phone.stopTrip();

  await expect(phone.getText(/^Times in (GMT|BST)$/)).toBeVisible();
  await expect(phone.app.getByRole('img', { name: /^Speed from \w+ \d+ \w+, 21:/ })).toBeVisible();
  await expect(phone.getText(/^Day's run [\d.]+ nm$/)).toHaveCount(3);
  await expect(phone.getText(/^No weather, /)).toHaveCount(3);
  await checkScreen(phone, 'trip-passage');
});

test("another phone's trip opens offline, and gets its speed chart with a signal", async ({
  phone,
  simulator,
}) => {
  const credentials = await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 1, speedKn: 6 });
  const secondPhone = await simulator.addPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.openTab('Logbook');
  await secondPhone.getButton(/1\.0 nm/).waitFor();
  await secondPhone.controls.setAirplaneMode(true);
  await secondPhone.getButton(/1\.0 nm/).click();
  await expect(secondPhone.getText(/needs a signal the first time/)).toBeVisible();
  await checkScreen(secondPhone, 'trip-without-track');

  await secondPhone.controls.setAirplaneMode(false);

  await expect(secondPhone.app.getByRole('img', { name: /^Speed from/ })).toBeVisible();
});
