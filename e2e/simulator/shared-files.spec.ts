import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';

test('a shared file can be downloaded from the Helm', async ({ phone, simulator, page }) => {
  await phone.setUpAccount();
  await phone.recordTrip({ distanceNm: 1, speedKn: 6 });
  await phone.getButton('Back').click();
  await phone.openTab('Logbook');
  await phone.app.getByRole('radio', { name: 'Month' }).click();
  await phone.getButton(/CSV/).click();
  const downloadEvent = page.waitForEvent('download');

  await simulator.panel.getByRole('link', { name: /\.csv/ }).click();

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toContain('Petrel');
});
