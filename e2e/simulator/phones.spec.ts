import { expect, test } from '../support/fixtures';
import { SimulatorPage } from '../support/simulator-page';

test('a reload keeps what a phone has not synced', async ({ page, phone }) => {
  await phone.signUp();
  await phone.controls.setAirplaneMode(true);
  await phone.saveBoat('Petrel');
  await phone.openTab('Track');

  await page.reload();

  await phone.openTab('Boats');
  await expect(phone.getButton(/^Petrel/)).toBeVisible();
});

test('going back on one phone leaves another where it is', async ({ simulator, phone }) => {
  const secondPhone = await simulator.addPhone();
  await phone.getButton('Create an account').click();
  await secondPhone.getButton('Create an account').click();
  await expect(secondPhone.getButton('Sign up')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.signUp();

  await expect(secondPhone.getButton('Sign up')).toBeVisible();
});

test('touching a phone directs the control panel at it', async ({ simulator, phone }) => {
  await simulator.addPhone();

  await phone.getField('Email').click();

  await expect(phone.device).toHaveAttribute('aria-current', 'true');
});

test('removing the only phone leaves a fresh install', async ({ page, simulator, phone }) => {
  await phone.signUp();
  page.once('dialog', (dialog) => dialog.accept());

  await simulator.panel.getByRole('button', { name: 'Remove phone' }).click();

  await expect(simulator.getPhone('Phone 2').getButton('Sign in')).toBeVisible();
  await expect(phone.device).toBeHidden();
});

test('a second tab waits until the first is closed', async ({ context, simulator }) => {
  await expect(simulator.panel).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('The Helm is open in another tab')).toBeVisible();

  await simulator.page.close();

  await expect(new SimulatorPage(secondTab).panel).toBeVisible();
});

test('a trip records while the app is in the background', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();

  await phone.controls.sendAppToBackground();
  await phone.controls.sailLeg({ distanceNm: 2, speedKn: 12 });
  await phone.controls.openApp();

  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 2.0 nm');
});

test('tapping a notification launches a killed app on its screen', async ({ simulator, phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();
  await simulator.skipTime('1 h');
  const notifications = await phone.controls.getNotifications();
  await expect(notifications).toHaveCount(1);
  await phone.controls.killApp();

  await notifications.click();

  await expect(phone.getText('Ended by Auto-Stop')).toBeVisible();
});
