import { expect, test } from '../support/fixtures';
import { checkScreen } from '../support/check-screen';

const PIN_NAME = /^Photo at \d\d:\d\d$/;

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The pin's position along each axis: 0 at the departure marker and 1 at the arrival marker. */
async function getPinFractions(phone) {
  const pin = await getCentre(phone.getButton(PIN_NAME));
  const start = await getCentre(phone.app.getByRole('img', { name: 'Departure', exact: true }));
  const end = await getCentre(phone.app.getByRole('img', { name: 'Arrival', exact: true }));
  return { x: (pin.x - start.x) / (end.x - start.x), y: (pin.y - start.y) / (end.y - start.y) };
}

/** The track runs east and then north, and the photo is taken at the turn. */
const TURN_FRACTIONS = { x: expect.closeTo(1, 1), y: expect.closeTo(0, 1) };

async function recordTripWithPhoto(phone) {
  await phone.startTrip();
  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6, headingDeg: 90 });
  await phone.takePhoto();
  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6, headingDeg: 0 });
  await phone.stopTrip();
}

function getViewerImage(phone) {
  return phone.app.getByLabel('Photo viewer').locator('img');
}

// A trip over midnight would add the day to the pin's name.
test.beforeEach(({ simulator }) => simulator.skipTo('21:00'));

test('a photo taken under way is pinned where it was taken', async ({ phone }) => {
  await phone.setUpAccount();

  await recordTripWithPhoto(phone);

  await expect.poll(() => getPinFractions(phone)).toEqual(TURN_FRACTIONS);
  await checkScreen(phone, 'photo-pin');
  await phone.getTimelineRows('Photo').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'timeline-photo');
});

test('the pin opens the photo in the viewer', async ({ phone }) => {
  await phone.setUpAccount();
  await recordTripWithPhoto(phone);

  await phone.getButton(PIN_NAME).click();

  await expect(getViewerImage(phone)).toHaveJSProperty('naturalWidth', 2048);
  await checkScreen(phone, 'photo-viewer');
});

test('a second phone shows the same pin and photo', async ({ phone, simulator }) => {
  const credentials = await phone.setUpAccount();
  await recordTripWithPhoto(phone);
  const secondPhone = await simulator.addPhone();

  await secondPhone.signIn(credentials);
  await secondPhone.openTab('Logbook');
  await secondPhone.getButton(/2\.0 nm/).click();

  await expect.poll(() => getPinFractions(secondPhone)).toEqual(TURN_FRACTIONS);
  await secondPhone.getButton(PIN_NAME).click();
  await expect(getViewerImage(secondPhone)).toHaveJSProperty('naturalWidth', 2048);
});
