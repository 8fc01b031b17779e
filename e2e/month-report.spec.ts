import { formatMonth } from '@boat-logging/core/format/time';
import { addMonths, getLocalMonth } from '@boat-logging/core/time/calendar';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const TWO_MILES = { distanceNm: 2, speedKn: 6 };

async function openMonthTab(phone) {
  await phone.openTab('Logbook');
  await phone.app.getByRole('radio', { name: 'Month' }).click();
}

test.beforeEach(({ phone }) => phone.setUpAccount());

test('a trip recorded offline is in the month report', async ({ phone }) => {
  await phone.controls.setAirplaneMode(true);
  await phone.recordTrip(TWO_MILES);
  await phone.getButton('Back').click();

  await openMonthTab(phone);

  await expect(phone.getReadout('Trips')).toHaveAccessibleName('Trips: 1');
  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 2.0 nm');
  await expect(
    phone.getButton(/^Petrel.* 1 trip · 0\.[34] h · 2\.0 nm.*Engine estimate 0\.3 h/),
  ).toBeVisible();
  await expect(phone.app.getByRole('img', { name: /hours per day\. .*: \d+ min/ })).toBeVisible();
  await checkScreen(phone, 'month-report');
});

test('an earlier month without trips says so', async ({ phone, simulator }) => {
  const previousMonth = addMonths(getLocalMonth(await simulator.getTime(), 'Europe/London'), -1);
  await openMonthTab(phone);
  await expect(phone.getButton('Next month')).toBeDisabled();

  await phone.getButton('Previous month').click();

  await expect(phone.getHeading(`No trips in ${formatMonth(previousMonth)}`)).toBeVisible();
  await checkScreen(phone, 'month-empty');
});

test('the export shares a UTF-8 file with the trip', async ({ phone, simulator }) => {
  await phone.recordTrip(TWO_MILES);
  await phone.getButton('Back').click();
  await openMonthTab(phone);

  await phone.getButton('Export trips as CSV').click();

  const csv = await simulator.readSharedFile(/boat-log-\d{4}-\d{2}\.csv/);
  expect(csv).toMatch(/^\uFEFFDeparture,.*,Distance \(nm\),.*\r\n.*,Petrel,.*$/);
});
