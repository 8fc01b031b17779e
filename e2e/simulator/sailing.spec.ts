import { expect, test } from '../support/fixtures';

test('a sample voyage becomes a trip between its two places', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();

  await phone.controls.loadVoyage('Cowes to Yarmouth');
  await phone.controls.finishPlayback();
  await phone.stopTrip();

  await expect(phone.getHeading('Cowes to Yarmouth')).toBeVisible();
  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 9.6 nm');
});

test('Cancel stops the boat', async ({ phone }) => {
  await phone.controls.startLeg({ distanceNm: 50, speedKn: 6 });
  await expect(phone.controls.getBoatStatus().getByRole('progressbar')).toBeVisible();

  await phone.controls.cancelPlayback();

  await expect(phone.controls.getBoatStatus()).toContainText('The boat is lying still');
});

test('a distance at 0 kn is refused', async ({ simulator, phone }) => {
  await phone.controls.startLeg({ distanceNm: 2, speedKn: 0 });

  await expect(simulator.panel.getByRole('alert')).toContainText(
    'At 0 kn the boat covers no distance',
  );
});
