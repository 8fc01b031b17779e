import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const ONE_MILE = { distanceNm: 1, speedKn: 6 };

test.beforeEach(({ phone }) => phone.setUpAccount());

test('Stop does nothing unless it is confirmed', async ({ phone }) => {
  await expect(phone.getText(/^Near /)).toBeVisible();
  await checkScreen(phone, 'track-idle');
  await phone.startTrip();

  await phone.getButton('Stop').click();
  await phone.getButton('Keep logging').click();

  await expect(phone.getReadout('Elapsed')).toBeVisible();
});

test('the same trip goes on after the app is killed under way', async ({ phone }) => {
  await phone.startTrip();
  await phone.controls.sailLeg(ONE_MILE);
  await checkScreen(phone, 'track-recording');
  await phone.controls.killApp();
  await phone.controls.sailLeg({ minutes: 20, speedKn: 6, headingDeg: 200 });

  await phone.controls.openApp();
  await expect(phone.getText(/^(Logging|Still)/)).toBeVisible();
  await phone.controls.sailLeg({ ...ONE_MILE, headingDeg: 270 });
  await phone.stopTrip();

  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 4.0 nm');
  await checkScreen(phone, 'trip-with-gap');
});

test('losing GPS for more than 2 min pauses the trip', async ({ phone }) => {
  await phone.startTrip();
  await phone.controls.sailLeg({ minutes: 2, speedKn: 6 });

  await phone.controls.setGpsSignal(false);
  await phone.controls.sailLeg({ minutes: 3, speedKn: 6 });

  await expect(phone.getText('Paused, no GPS')).toBeVisible();
});

test('a tiny trip can be discarded', async ({ phone }) => {
  await phone.recordTrip({ distanceNm: 0.05, speedKn: 3 });
  await checkScreen(phone, 'trip-tiny');

  await phone.getButton('Discard').click();

  await phone.openTab('Logbook');
  await expect(phone.getHeading('No trips yet')).toBeVisible();
});

test('a tiny trip that is kept is not offered for discarding again', async ({ phone }) => {
  await phone.recordTrip({ distanceNm: 0.05, speedKn: 3 });

  await phone.getButton('Keep').click();

  await expect(phone.getButton('Discard')).toBeHidden();
  await expect(phone.getReadout('Distance')).toBeVisible();
});

test('an edited title and notes show on the trip and in the logbook', async ({ phone }) => {
  await phone.recordTrip(ONE_MILE);
  await phone.getButton('Edit trip').click();
  await phone.getField('Title').fill('Shakedown');
  await phone.getField('Notes').fill('New jib sets well.');
  await checkScreen(phone, 'edit-trip');

  await phone.getButton('Save trip').click();

  await expect(phone.getHeading('Shakedown')).toBeVisible();
  await expect(phone.getText('New jib sets well.')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Logbook');
  await expect(phone.getButton(/^Shakedown/)).toBeVisible();
  await checkScreen(phone, 'logbook');
});

test('a deleted trip leaves the logbook', async ({ phone }) => {
  await phone.recordTrip(ONE_MILE);

  await phone.getButton('Delete trip').click();
  await checkScreen(phone, 'delete-trip');
  await phone.getButton('Delete').click();

  await phone.openTab('Logbook');
  await expect(phone.getHeading('No trips yet')).toBeVisible();
  await checkScreen(phone, 'logbook-empty');
});

test('the empty logbook says that a first trip is under way', async ({ phone }) => {
  await phone.controls.setAirplaneMode(true);
  await phone.startTrip();

  await phone.openTab('Logbook');

  await expect(phone.getHeading('Your first trip is under way')).toBeVisible();
  await checkScreen(phone, 'logbook-offline');
});

test('metric units show kilometres', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.app.getByRole('radio', { name: /^Metric/ }).click();
  await phone.openTab('Track');

  await phone.recordTrip({ distanceNm: 2, speedKn: 6 });

  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 3.7 km');
});

test('a trip with no place within 5 nm shows coordinates', async ({ phone }) => {
  await phone.controls.moveBoat({ lat: 45.5, lon: -20.5 });

  await phone.recordTrip(ONE_MILE);

  await expect(phone.getText(/^Departed 45°(29|30)\.\d{3}'N 020°(29|30)\.\d{3}'W$/)).toBeVisible();
});
