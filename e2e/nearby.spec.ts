import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

test('a boat across the antimeridian is seen from going public until its hiding syncs', async ({
  simulator,
  phone: viewer,
}) => {
  await viewer.signUp();
  await viewer.saveBoat('Petrel');
  await viewer.controls.moveBoat({ lat: -16.8, lon: 179.99 });
  await viewer.openTab('Community');
  await viewer.answerPrompt('Allow notifications');
  await checkScreen(viewer, 'nearby-permission');
  await viewer.getButton('Allow location').click();
  await viewer.answerPrompt('While using');
  await expect(viewer.getText('No public boats nearby')).toBeVisible();
  await checkScreen(viewer, 'nearby-empty');

  const skipper = await simulator.addPhone();
  await skipper.setUpAccount('Étoile du Sud');
  await skipper.controls.moveBoat({ lat: -16.8, lon: -179.99 });
  await skipper.openTab('Community');
  await skipper.getButton('Go public').click();
  await expect(skipper.getText(/^Sharing your position, last sent/)).toBeVisible();
  const row = viewer.getButton(/^Étoile du Sud.*Sail.* 1\.[12] nm.* 090°/);
  await expect(row).toBeVisible();
  await checkScreen(viewer, 'nearby');
  await checkScreen(skipper, 'nearby-public');

  await viewer.getButton('Find a boat').click();
  await viewer.getField('Boat name').fill('etoile');
  await expect(viewer.getButton('Étoile du Sud, Sail')).toBeVisible();
  await checkScreen(viewer, 'find-boat');
  await viewer.getButton('Back').click();

  await skipper.controls.setAirplaneMode(true);
  await skipper.getButton('Hide me').click();
  await expect(skipper.getText('Not hidden yet')).toBeVisible();
  await expect(row).toBeVisible();
  await checkScreen(skipper, 'nearby-offline');
  await skipper.controls.setAirplaneMode(false);
  await expect(skipper.getText('You are hidden')).toBeVisible();
  await expect(row).toBeHidden();
});
