import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

async function recordMileWithPhoto(phone, headingDeg) {
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 6, headingDeg });
  await phone.takePhoto();
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 6, headingDeg });
  await phone.stopTrip();
}

async function chooseTripAction(phone, name) {
  await phone.getButton('Trip actions').click();
  await phone.app.getByRole('dialog').getByRole('button', { name }).click();
}

async function expectDistance(phone, distance) {
  await expect(phone.getReadout('Distance')).toHaveAccessibleName(`Distance: ${distance}`);
}

async function expectTrip(phone, { distance, photoCount }) {
  await expect(phone.getHeading('Trip')).toBeVisible();
  await expectDistance(phone, distance);
  await expect(phone.getButton(/^Photo at /)).toHaveCount(photoCount);
}

test('two trips merge with their photos and split back, on a second phone too', async ({
  phone,
  simulator,
}) => {
  const credentials = await phone.setUpAccount();
  await recordMileWithPhoto(phone, 90);
  await phone.getButton('Back').click();
  await recordMileWithPhoto(phone, 150);

  await chooseTripAction(phone, /^Merge/);
  await expect(phone.getRadio(/1\.0 nm/)).toBeChecked();
  await checkScreen(phone, 'merge');
  await phone.getButton('Merge trips').click();

  await expectTrip(phone, { distance: '2.0 nm', photoCount: 2 });
  await expect(phone.getText('Synced')).toBeVisible();
  await checkScreen(phone, 'merged');
  const secondPhone = await simulator.addPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.openTab('Logbook');
  await secondPhone.getButton(/2\.0 nm/).click();
  await expectTrip(secondPhone, { distance: '2.0 nm', photoCount: 2 });
  await secondPhone.getButton('Back').click();
  await secondPhone.controls.sendAppToBackground();

  await chooseTripAction(phone, /^Split/);
  await expect(phone.getReadout('First trip')).toHaveAccessibleName('First trip: 1.0 nm');
  await checkScreen(phone, 'split');
  await phone.getButton('Split trip').click();

  await expectTrip(phone, { distance: '1.0 nm', photoCount: 1 });
  await expect(phone.getText('Synced')).toBeVisible();
  await secondPhone.controls.openApp();
  const tripRows = secondPhone.getButton(/1\.0 nm/);
  await expect(tripRows).toHaveCount(2);
  for (const tripRow of await tripRows.all()) {
    await tripRow.click();
    await expectTrip(secondPhone, { distance: '1.0 nm', photoCount: 1 });
    await secondPhone.getButton('Back').click();
  }
});

test('the drive home is trimmed offline, and the trim is undone', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 2, speedKn: 6, headingDeg: 90 });
  await phone.controls.sailLeg({ distanceNm: 4, speedKn: 40, headingDeg: 20 });
  await phone.stopTrip();
  await expect(phone.getText('Trim the drive home?')).toBeVisible();
  await checkScreen(phone, 'tail-offer');

  await phone.getButton('Review trim').click();
  await expectDistance(phone, '2.0 nm');
  await phone.getButton('Start later').click();
  await expectDistance(phone, '1.9 nm');
  await checkScreen(phone, 'trim');
  await phone.getButton('Trim trip').click();

  await expect(phone.getText('Trip trimmed')).toBeVisible();
  await expectDistance(phone, '1.9 nm');

  await chooseTripAction(phone, 'Undo trim');

  await expectDistance(phone, '6.0 nm');

  await phone.getButton('Keep it all').click();
  await chooseTripAction(phone, /^Trim/);
  await phone.getButton('Start later').click();
  await phone.getButton('Trim trip').click();

  await expect(phone.getText('Trip trimmed')).toBeVisible();
});

test('a trip moves to a boat that is added on the way', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 1, speedKn: 6 });
  await chooseTripAction(phone, /^Move/);
  await phone.getButton('Add a boat').click();
  await phone.getField('Name').fill('Curlew');
  await phone.getButton('Save boat').click();
  await phone.getRadio(/^Curlew/).click();
  await checkScreen(phone, 'move');

  await phone.getButton('Move trip').click();

  await expect(phone.getText('Trip moved')).toBeVisible();
  await expect(phone.getText(/ · Curlew$/)).toBeVisible();
});

test('an only trip has nothing to merge with', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 1, speedKn: 6 });

  await chooseTripAction(phone, /^Merge/);

  await expect(phone.getHeading('No trip to merge with')).toBeVisible();
  await checkScreen(phone, 'merge-empty');
});
