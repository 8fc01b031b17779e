import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const CONTACT_EMAIL = 'ashore@example.com';

test('arming, extending and checking in each show as not done until the server confirms', async ({
  phone,
}) => {
  async function expectConfirmationOnReconnect(pendingTitle, confirmedTitle) {
    await expect(phone.getText(pendingTitle)).toBeVisible();
    await checkScreen(phone, pendingTitle.toLowerCase().replaceAll(' ', '-'));
    await phone.controls.setAirplaneMode(false);
    await expect(phone.getText(confirmedTitle)).toBeVisible();
    await phone.controls.setAirplaneMode(true);
  }

  await phone.setUpAccount();
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 10 });
  await phone.controls.setAirplaneMode(true);

  await phone.openFloatPlanForm();
  await phone.getField("Contact's email").fill(CONTACT_EMAIL);
  await phone.getField('Plan (optional)').fill('Round the island and back. White hull.');
  await phone.getButton('Arm float plan').click();
  await expectConfirmationOnReconnect('Float plan not armed yet', 'Float plan armed');

  await phone.getButton('Extend').click();
  await phone.getButton('Set due time').click();
  await expectConfirmationOnReconnect('Not extended yet', 'Float plan armed');

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.stopTrip();
  await checkScreen(phone, 'check-in-offer');
  await phone.getButton('Check in').click();
  await expectConfirmationOnReconnect('Not checked in yet', 'Checked in');

  await phone.getButton('Close').click();
  await phone.getButton('Back').click();
  await phone.openFloatPlanForm();
  await expect(phone.getField("Contact's email")).toHaveValue(CONTACT_EMAIL);
});

test('a plan warns that notifications are off, and outlives the last boat', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setPermissions({ notifications: 'Never' });
  await phone.openFloatPlanForm();
  await phone.getField("Contact's email").fill(CONTACT_EMAIL);
  await phone.getButton('Arm float plan').click();
  await expect(phone.getText("You won't be reminded")).toBeVisible();
  await checkScreen(phone, 'float-plan-no-reminder');

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.openTab('Boats');
  await phone.getButton(/^Petrel/).click();
  await phone.getButton('Delete boat').click();
  await phone.getButton('Delete').click();
  await phone.openTab('Track');
  await checkScreen(phone, 'float-plan-no-boat');

  await phone.getButton(/^Float plan armed/).click();
  await phone.getButton('Check in').click();
  await phone.getButton("I'm back safely").click();
  await expect(phone.getText('Checked in')).toBeVisible();
});
