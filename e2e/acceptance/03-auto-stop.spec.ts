import { expect, test } from '../support/fixtures';

test('5 min at 0 kn ends the trip by Auto-Stop, with a notification', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.openTab('Settings');
  for (const expectedWait of ['10 min', '5 min']) {
    await phone.getButton('Decrease Auto-Stop minutes').click();
    await expect(phone.getText(expectedWait)).toBeVisible();
  }
  await phone.openTab('Track');
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6 });
  await expect(phone.getButton('Stop')).toBeVisible();

  await phone.controls.sailLeg({ minutes: 5, speedKn: 0 });

  await expect(phone.getButton('Start')).toBeVisible();
  const notifications = await phone.controls.getNotifications();
  await expect(notifications).toHaveText([/Trip ended by Auto-Stop/]);
  await notifications.click();
  await expect(phone.getText('Ended by Auto-Stop')).toBeVisible();
});
