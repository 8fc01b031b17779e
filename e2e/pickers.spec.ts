import { checkScreen } from './support/check-screen';
import { openCosts } from './support/costs';
import { expect, test } from './support/fixtures';

test('the calendar picks a day in an earlier month', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.openTab('Boats');
  await openCosts(phone);
  await phone.getButton('Add cost').click();
  await phone.getButton(/^Date: /).click();
  const monthHeading = phone.getHeading(/^\w+ \d{4}$/);
  const currentMonth = await monthHeading.textContent();
  await checkScreen(phone, 'date-picker');

  await phone.getButton('Previous month').click();
  await expect(monthHeading).not.toHaveText(currentMonth);
  const expectedDay = ` 15 ${(await monthHeading.textContent()).slice(0, 3)}`;
  await phone.getRadio(/ 15 /).click();

  await expect(phone.getButton(/^Date: /)).toContainText(expectedDay);
});

test('the time grid picks an hour and a minute', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.openFloatPlanForm();
  await phone.getButton(/^Due time: /).click();

  await phone.getRadio('Hour 23').click();
  await phone.getRadio('Minute 50').click();
  await checkScreen(phone, 'time-picker');
  await phone.getButton('Done').click();

  await expect(phone.getButton('Due time: 23:50')).toBeVisible();
});
