import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const ONE_MILE = { distanceNm: 1, speedKn: 6 };

test.beforeEach(({ phone }) => phone.setUpAccount());

test('a note made under way is in the timeline', async ({ phone }) => {
  await phone.startTrip();
  await phone.controls.sailLeg(ONE_MILE);
  await checkScreen(phone, 'track-weather');
  await phone.getButton('Note').click();
  await phone.getButton('Dolphins').click();
  await checkScreen(phone, 'note');

  await phone.getButton('Log note').click();

  await phone.stopTrip();
  await expect(phone.getTimelineRows('Note')).toContainText('Dolphins');
});

test('the weather missed while offline is one line with the barometer', async ({
  phone,
  simulator,
}) => {
  // A trip over midnight would have one line for each day.
  await simulator.skipTo('21:00');
  await phone.controls.setAirplaneMode(true);

  await phone.recordTrip({ minutes: 65, speedKn: 5 });

  const rows = phone.app.getByRole('group', { name: /weather at/i });
  await expect(rows).toHaveText([/No weather, \d\d:\d\d to \d\d:\d\d.*Barometer\s\d+\.\d/]);
});

test('typed engine hours replace the estimate', async ({ phone }) => {
  await phone.recordTrip(ONE_MILE);
  await phone.getButton('Edit trip').click();
  await phone.getField(/^Engine hours/).fill('0,25');

  await phone.getButton('Save trip').click();

  await expect(phone.getReadout('Engine')).toHaveAccessibleName('Engine: 15 min');
});

test('the first trip of an unconfirmed account offers the nightly email', async ({ phone }) => {
  await phone.recordTrip(ONE_MILE);

  await phone.getButton('Email my log').click();

  await phone.getButton('Back').click();
  await phone.openTab('Settings');
  await expect(phone.app.getByRole('switch', { name: 'Nightly email' })).toBeChecked();
});

test('a name set in Settings is shown there', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.getButton(/^Name.*Not set$/).click();
  await phone.getField('Name').fill(' Ada ');

  await phone.getButton('Save name').click();

  await expect(phone.getButton(/^Name.*Ada$/)).toBeVisible();
  await checkScreen(phone, 'settings');
});
