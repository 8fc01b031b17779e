import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';

test('the status line follows the GPS from the first fix to its loss', async ({
  phone,
  simulator,
}) => {
  await phone.controls.setGpsSignal(false);
  await phone.setUpAccount();
  await phone.startTrip();
  await expect(phone.getText('Finding GPS')).toBeVisible();
  await checkScreen(phone, 'track-finding-gps');

  await phone.controls.setGpsSignal(true);
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 12 });
  await phone.controls.startLeg({ distanceNm: 2, speedKn: 12 });
  await expect(phone.getText('Logging')).toBeVisible();
  await checkScreen(phone, 'track-logging');

  await phone.controls.setGpsSignal(false);
  await simulator.skipTime('5 min');
  await expect(phone.getText('Paused, no GPS')).toBeVisible();
  await checkScreen(phone, 'track-paused');

  await phone.getButton('Stop').click();
  await expect(phone.getHeading('Finish this trip?')).toBeVisible();
  await checkScreen(phone, 'track-stop');
});

test('on a small phone, every readout stays in view under several notices', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setPermissions({ location: 'While using' });
  await phone.controls.setAirplaneMode(true);
  await phone.openFloatPlanForm();
  await phone.getField("Contact's email").fill('ashore@example.com');
  await phone.getButton('Arm float plan').click();
  await expect(phone.getHeading('Float Plan')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 0.5, speedKn: 10 });
  await expect(phone.getText('No weather available')).toBeVisible();
  await checkScreen(phone, 'track-notices');

  await phone.app.owner().evaluate((frame) => {
    frame.setAttribute('style', 'position: fixed; inset: 0; width: 360px; height: 660px');
  });

  await expect(phone.getText('Float plan not armed yet')).toBeInViewport({ ratio: 1 });
  await expect(phone.getText('Logging stops when the app closes')).toBeInViewport({ ratio: 1 });
  for (const label of ['Speed', 'Distance', 'Course', 'Elapsed']) {
    await expect(phone.getReadout(label)).toBeInViewport({ ratio: 1 });
  }
});
