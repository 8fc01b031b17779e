import { readFile } from 'node:fs/promises';
import { getPartRow, openCosts, waitUntilSynced } from './support/costs';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';
import { setUpSyndicate } from './support/syndicate';

test('co-owners who keep costs offline end with the same ledger', async ({ simulator, page }) => {
  const { ada, ben } = await setUpSyndicate(simulator);
  for (const phone of [ben, ada]) {
    await openCosts(phone);
    await phone.controls.setAirplaneMode(true);
    await phone.getButton('Add cost').click();
  }

  await test.step('Ada adds a cost in euros', async () => {
    await ada.getField('Amount').fill('1 234,50 €');
    await ada.getRadio('Mooring').click();
    await ada.getField('Note (optional)').fill('Winter berth, Cherbourg');
    await ada.getButton('Save cost').click();
    await expect(ada.getText('You typed €, but the currency is GBP')).toBeVisible();
    await ada.getButton('Currency: GBP').click();
    await ada.getField('Search all currencies').fill('eu');
    await checkScreen(ada, 'currency-sheet');
    await ada.getRadio(/^EUR.*Euro$/).click();
    await expect(ada.getText(/^You typed/)).toBeHidden();
    await ada.getButton('Save cost').click();
    await expect(ada.getButton(/^Winter berth.*1,234\.50 EUR/)).toContainText('Waiting to sync');
  });

  await test.step('Ben adds a cost that Cy paid, and corrects it', async () => {
    await ben.getField('Amount').fill('9');
    await ben.getRadio('By hours').click();
    await expect(ben.getText('These hours may be incomplete')).toBeVisible();
    await checkScreen(ben, 'cost-hours-offline');
    await ben.getRadio('Equally').click();
    await ben.getButton('Paid by: Ben').click();
    await ben.getRadio('Cy').click();
    await ben.getButton('Save cost').click();
    await ben.getButton(/^Fuel.*Cy paid/).click();
    await ben.getButton('Edit').click();
    await ben.getField('Amount').fill('90');
    await expect(getPartRow(ben, 'Ada')).toContainText('30.00 GBP');
    await checkScreen(ben, 'cost-edit');
    await ben.getButton('Save cost').click();
    await expect(ben.getReadout('Paid by Cy')).toContainText('90.00');
    await ben.getButton('Back').click();
  });

  await test.step('Ada records that Ben repaid a part', async () => {
    await ada.getButton('Settle up: Ben owes Ada 411.50 EUR').click();
    await expect(ada.getField('Amount')).toHaveValue('411.50');
    await ada.getField('Amount').fill('400');
    await checkScreen(ada, 'settle-up');
    await ada.getButton('Save repayment').click();
    await expect(ada.getText('Ben owes Ada 11.50 EUR')).toBeVisible();
    await checkScreen(ada, 'costs-offline');
  });

  await test.step('both phones sync', async () => {
    await ada.controls.setAirplaneMode(false);
    await waitUntilSynced(ada, 'Ben paid Ada');
    await ada.getButton('Back').click();
    await ben.controls.setAirplaneMode(false);
    await waitUntilSynced(ben, 'Fuel');
    await ada.getButton(/^Costs/).click();
    for (const phone of [ben, ada]) {
      await expect(phone.getText('Ben owes Ada 11.50 EUR')).toBeVisible();
      await expect(phone.getText('Ada owes Cy 30.00 GBP')).toBeVisible();
    }
    await checkScreen(ada, 'costs-currencies');
  });

  await test.step('Ben records a repayment that the app did not suggest', async () => {
    await ben.getButton('Record a repayment').click();
    await ben.getField('Amount').fill('5');
    await ben.getButton('Paid by: Ben').click();
    await ben.getRadio('Ada').click();
    await ben.getButton('Save repayment').click();
    await expect(ben.getText('Choose someone other than the payer')).toBeVisible();
    await checkScreen(ben, 'record-repayment');
    await ben.getButton('Paid to: Ada').click();
    await ben.getRadio('Ben').click();
    await ben.getButton('Save repayment').click();
    await waitUntilSynced(ben, 'Ada paid Ben');
  });

  await test.step('the export and the month report have the costs', async () => {
    await ada.getButton('Export CSV').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      simulator.panel.getByRole('link', { name: /boat-costs-.*\.csv/ }).click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Fuel,,Cy,GBP,90.00,Equally,30.00,30.00,30.00,,,Ben',
    );
    await ada.getButton('Back').click();
    await ada.getButton('Back').click();
    await ada.openTab('Logbook');
    await ada.getRadio('Month').click();
    await expect(ada.getButton(/^Petrel.*No time under way.*1,234\.50 EUR$/)).toBeVisible();
    await checkScreen(ada, 'month-spending');
  });
});
