import { createGpx, createSegment } from '../core/test/gpx-files';
import { createMovingLeg, createSilentLeg, simulateFixes } from '../core/test/voyages';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

const TRIANGLE = [90, 210, 330].map((courseDeg) => createMovingLeg(10, 6, courseDeg));
const twoOutings = simulateFixes([
  ...TRIANGLE,
  createSilentLeg(24 * 60, 0),
  createMovingLeg(20, 6),
]);
const dogleg = simulateFixes([createMovingLeg(5, 6, 0), createMovingLeg(5, 6, 70)]);

async function chooseFiles(phone, page, textsByName) {
  await phone.getButton('Import GPX').click();
  await expect(phone.getHeading('Bring in your old trips')).toBeVisible();
  await checkScreen(phone, 'gpx-start');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.getButton('Choose files').click(),
  ]);
  await chooser.setFiles(
    Object.entries(textsByName).map(([name, text]) => ({
      name,
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(text),
    })),
  );
}

test('GPX files are imported, and an export of one adds nothing', async ({
  phone,
  simulator,
  page,
}) => {
  await phone.setUpAccount();
  await phone.openTab('Logbook');

  await chooseFiles(phone, page, {
    'weekend.gpx': createGpx(createSegment(twoOutings)),
    'old-plotter.gpx': createGpx(`<name>First sail</name>${createSegment(dogleg, null)}`),
    'plan.gpx': '<gpx><rte/></gpx>',
  });
  await expect(phone.getText(/a planned route, not a recorded track/)).toBeVisible();
  await expect(phone.getButton(/^When was this trip/)).toBeVisible();
  await checkScreen(phone, 'gpx-preview');
  await phone.getButton('Import 3 trips').click();

  await expect(phone.getButton(/^First sail.*No times.* 1\.0 nm/)).toBeVisible();
  await checkScreen(phone, 'gpx-logbook');
  await phone.getButton(/^First sail/).click();
  await expect(phone.getText('Imported without times')).toBeVisible();
  await checkScreen(phone, 'trip-without-times');
  await phone.getButton('Back').click();
  await phone.getButton(/3\.0 nm/).click();
  await phone.getButton('Trip actions').click();
  await phone.getButton('Export GPX').click();
  const gpx = await simulator.readSharedFile(/2026-06-01-.*\.gpx/);
  await phone.getButton('Close').click();
  await phone.getButton('Back').click();

  await chooseFiles(phone, page, { 'export.gpx': gpx });
  await expect(phone.getText('You already have this trip')).toBeVisible();
  await expect(phone.getButton(/^Import \d/)).toBeHidden();
  await checkScreen(phone, 'gpx-duplicate');
});
