import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

async function chooseSamplePhoto(phone) {
  await phone.getButton('Choose from library').click();
  const sample = phone.device.getByRole('button', { name: 'Sample photo 1' });
  await expect(sample).toBeVisible();
  await checkScreen(phone, 'photo-library');
  await sample.click();
}

function getTimelineImage(phone) {
  return phone.getTimelineRows('Photo').locator('img');
}

test.beforeEach(async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.setPermissions({ camera: 'Ask' });
  await phone.recordTrip({ distanceNm: 1, speedKn: 6 });
  await phone.getButton('Add photos').click();
});

test('with the camera denied, the library is offered', async ({ phone }) => {
  await phone.getButton('Take a photo').click();

  await phone.answerPrompt("Don't allow");

  await expect(phone.getText(/^Choose from your library instead/)).toBeVisible();
  await checkScreen(phone, 'camera-denied');
  await chooseSamplePhoto(phone);
  await expect(phone.getTimelineRows('Photo')).toHaveCount(1);
});

test('a small PNG added after the trip is logged at its own size', async ({ phone, page }) => {
  const buffer = await page.screenshot({
    clip: { x: 0, y: 0, width: 300, height: 200 },
    scale: 'css',
  });

  await phone.chooseLibraryFiles({ name: 'chart.png', mimeType: 'image/png', buffer });

  await expect(getTimelineImage(phone)).toHaveJSProperty('naturalWidth', 300);
});

test('a file that is no image is refused', async ({ phone }) => {
  const buffer = Buffer.from('Tide tables');

  await phone.chooseLibraryFiles({ name: 'tides.jpg', mimeType: 'image/jpeg', buffer });

  await expect(phone.getText('That file is not a photo we can read')).toBeVisible();
  await expect(phone.getTimelineRows('Photo')).toHaveCount(0);
});

test('a photo added offline survives a reload', async ({ phone, page }) => {
  await phone.controls.setAirplaneMode(true);
  await chooseSamplePhoto(phone);
  await expect(phone.getText('Waiting to upload')).toBeVisible();
  await phone.getButton('Back').click();

  await page.reload();

  await phone.openTab('Logbook');
  await phone.getButton(/1\.0 nm/).click();
  await expect(getTimelineImage(phone)).toHaveJSProperty('naturalWidth', 2048);
});

test('a deleted photo leaves the timeline and the map', async ({ phone }) => {
  await chooseSamplePhoto(phone);
  await expect(phone.getButton(/^Photo at /)).toHaveCount(1);

  await phone.getButton('Delete photo').click();
  await phone.getButton('Delete').click();

  await expect(phone.getTimelineRows('Photo')).toHaveCount(0);
  await expect(phone.getButton(/^Photo at /)).toHaveCount(0);
});
