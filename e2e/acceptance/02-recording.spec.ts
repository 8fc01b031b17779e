import { expect, test } from '../support/fixtures';

const ABOUT_6_KN = /: (5\.[89]|6\.[012]) kn$/;

test('2 nm at 6 kn shows 2.0 nm and about 6 kn', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();

  await phone.controls.startLeg({ distanceNm: 2, speedKn: 6 });
  await expect(phone.getReadout('Speed')).toHaveAccessibleName(ABOUT_6_KN);
  await phone.controls.finishPlayback();

  // One decimal is the specified tolerance of ±0.05 nm.
  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 2.0 nm');
  await phone.stopTrip();
  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 2.0 nm');
  await expect(phone.getReadout('Average speed')).toHaveAccessibleName(ABOUT_6_KN);
});
