import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';
import { createPublicBoat } from './support/public-boat';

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
  await viewer.getField('Boat name').fill('etoille');
  await expect(viewer.getHeading('No boat found')).toBeVisible();
  await checkScreen(viewer, 'find-boat-empty');
  await viewer.getField('Boat name').fill('etoile');
  await expect(viewer.getButton('Étoile du Sud Sail')).toBeVisible();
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

test('in a large fleet the map marks only the nearest 20 boats', async ({ server, phone }) => {
  const centre = { lat: 43.2, lon: 5.3 };
  const positions = Array.from({ length: 21 }, (_, index) => ({
    lat: centre.lat + 0.002 * (index + 3) * Math.cos(2.4 * index),
    lon: centre.lon + 0.003 * (index + 3) * Math.sin(2.4 * index),
  }));
  await Promise.all(positions.map((position) => createPublicBoat(server, 'Curlew', position)));
  await createPublicBoat(server, 'Fulmar', { ...centre, lat: 43 });
  await phone.setUpAccount();
  await phone.controls.moveBoat(centre);

  await phone.openTab('Community');

  await expect(phone.getText('22 boats, nearest 20 on the map')).toBeVisible();
  await expect(phone.getButton('Position of Curlew')).toHaveCount(20);
  await expect(phone.getButton('Position of Fulmar')).toBeHidden();
  await checkScreen(phone, 'nearby-fleet');
});
