import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test("a trip and its month print offline as a ship's log", async ({ phone, simulator, page }) => {
  const printJobs = simulator.panel.getByRole('link', { name: /Ship's log: / });
  await phone.setUpAccount();
  await phone.controls.setAirplaneMode(true);
  await phone.recordTrip({ distanceNm: 7, speedKn: 6 });

  await phone.getButton('Trip actions').click();
  await checkScreen(phone, 'trip-actions');
  await phone.getButton("Print ship's log").click();
  await expect(printJobs).toHaveCount(1);
  await phone.getButton('Close').click();
  await phone.getButton('Back').click();
  await phone.openTab('Logbook');
  await phone.getRadio('Month').click();
  await phone.getButton("Print ship's log").click();
  await expect(printJobs).toHaveCount(2);
  await checkScreen(phone, 'print-month');

  const [logPage] = await Promise.all([
    page.context().waitForEvent('page'),
    printJobs.first().click(),
  ]);
  await expect(
    logPage.getByRole('row', { name: /^\d\d:00 .* \d{3}° \d\.\d / }).first(),
  ).toBeVisible();
  await expect(logPage.getByRole('row', { name: / 7\.0 .*Arrived/ })).toBeVisible();
});
