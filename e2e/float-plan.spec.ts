import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';
import { createCredentials } from './support/phone';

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
  await phone.getButton('Arm float plan').click();
  await expect(phone.getText("Enter your contact's email")).toBeVisible();
  await checkScreen(phone, 'float-plan-form');
  await phone.getField("Contact's email").fill(CONTACT_EMAIL);
  await phone.getField('Plan (optional)').fill('Round the island and back. White hull.');
  await phone.getButton('Arm float plan').click();
  await expectConfirmationOnReconnect('Float plan not armed yet', 'Float plan armed');

  await phone.getButton('Extend').click();
  await expect(phone.getHeading('Extend Float Plan')).toBeVisible();
  await checkScreen(phone, 'float-plan-extend');
  await phone.getButton('Set due time').click();
  await expectConfirmationOnReconnect('Not extended yet', 'Float plan armed');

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

test('a late skipper and their contact see the same state at each step', async ({
  phone,
  simulator,
  watcher,
}) => {
  const contactEmail = createCredentials().email;
  const getSubjects = async () =>
    (await simulator.getMessages(contactEmail)).map(({ subject }) => subject);

  async function skipHours(hourCount: number) {
    for (let hour = 0; hour < hourCount; hour++) await simulator.skipTime('1 h');
    await watcher.page.goto(await phone.controls.getLatestSharedUrl());
  }

  await test.step('a plan is due in 4 to 4.5 h, with 2 h of grace', async () => {
    await phone.setUpAccount();
    await phone.openFloatPlanForm();
    await phone.getField("Contact's email").fill(contactEmail);
    await phone.getRadio('2 h').click();
    await phone.getField('Plan (optional)').fill('Newtown Creek and back. Yellow hull.');
    await phone.getButton('Arm float plan').click();
    await expect(phone.getText(/^Sharing your position/)).toBeVisible();
    await checkScreen(phone, 'float-plan-armed');
    await phone.getButton('Send link').click();
    await phone.controls.setGpsSignal(false);
  });

  await test.step('within the grace period', async () => {
    await skipHours(5);
    await expect(phone.getText('You are due back')).toBeVisible();
    await expect(watcher.getHeading('Not checked in yet')).toBeVisible();
    await watcher.checkScreen('watch-late');
  });

  await test.step('after the grace period', async () => {
    await skipHours(2);
    await expect(phone.getText('You are overdue')).toBeVisible();
    await expect(watcher.getHeading('Overdue')).toBeVisible();
    await expect.poll(getSubjects).toContain('Overdue: Petrel has not checked in');
    await checkScreen(phone, 'float-plan-overdue');
    await watcher.checkScreen('watch-overdue');
  });

  await test.step('after the check-in', async () => {
    await phone.getButton('Check in').click();
    await checkScreen(phone, 'float-plan-check-in');
    await phone.getButton("I'm back safely").click();
    await expect(phone.getText('Checked in')).toBeVisible();
    await checkScreen(phone, 'float-plan-closed');
    await skipHours(1);
    await expect(watcher.getHeading('This share has ended')).toBeVisible();
    await expect.poll(getSubjects).toContain('All clear: Petrel has checked in');
  });
});
