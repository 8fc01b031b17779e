import { expectDebts, fillShares, getPartRow, openCosts, waitUntilSynced } from './support/costs';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';
import { createCredentials } from './support/phone';
import { setUpSyndicate } from './support/syndicate';

test('co-owners who keep costs offline end with the same ledger', async ({ simulator }) => {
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
    await ben.getButton('Paid by: You').click();
    await checkScreen(ben, 'payer-sheet');
    await ben.getRadio('Cy').click();
    await ben.getButton('Save cost').click();
    await ben.getButton(/^Fuel.*Cy paid/).click();
    await ben.getButton('Edit').click();
    await ben.getField('Amount').fill('90');
    await expect(getPartRow(ben, 'Ada')).toContainText('30.00 GBP');
    await checkScreen(ben, 'cost-edit');
    await ben.getButton('Save cost').click();
    await expect(ben.getReadout('Paid by Cy')).toContainText('90.00');
    await checkScreen(ben, 'cost-detail');
    await ben.getButton('Back').click();
  });

  await test.step('Ada records that Ben repaid a part', async () => {
    await ada.getRadio('Balances').click();
    await ada.getButton('Ben owes you 411.50 EUR Settle up').click();
    await expect(ada.getField('Amount')).toHaveValue('411.50');
    await ada.getField('Amount').fill('400');
    await checkScreen(ada, 'settle-up');
    await ada.getButton('Save repayment').click();
    await expectDebts(ada, ['Ben owes you 11.50 EUR', 'Cy owes you 411.50 EUR']);
    await ada.getRadio('Ledger').click();
    await checkScreen(ada, 'costs-offline');
  });

  await test.step('both phones sync', async () => {
    await ada.controls.setAirplaneMode(false);
    await waitUntilSynced(ada, 'Ben paid you');
    await ada.getButton('Back').click();
    await ben.controls.setAirplaneMode(false);
    await waitUntilSynced(ben, 'Fuel');
    await ada.getButton(/^Costs/).click();
    await expectDebts(ada, [
      'Ben owes you 11.50 EUR',
      'Cy owes you 411.50 EUR',
      'You owe Cy 30.00 GBP',
      'Ben owes Cy 30.00 GBP',
    ]);
    await expectDebts(ben, [
      'You owe Ada 11.50 EUR',
      'You owe Cy 30.00 GBP',
      'Cy owes Ada 411.50 EUR',
      'Ada owes Cy 30.00 GBP',
    ]);
    await checkScreen(ada, 'costs-currencies');
  });

  await test.step('Ben records a repayment that the app did not suggest', async () => {
    await ben.getButton('Record a repayment').click();
    await ben.getField('Amount').fill('5');
    await ben.getButton('Paid by: You').click();
    await ben.getRadio('Ada').click();
    await ben.getButton('Save repayment').click();
    await expect(ben.getText('Choose someone other than the payer')).toBeVisible();
    await checkScreen(ben, 'record-repayment');
    await ben.getButton('Paid to: Ada').click();
    await ben.getRadio('You').click();
    await ben.getButton('Save repayment').click();
    await ben.getRadio('Ledger').click();
    await waitUntilSynced(ben, 'Ada paid you');
    await ben.getButton(/^Ada paid you/).click();
    await expect(ben.getButton('Delete repayment')).toBeVisible();
    await checkScreen(ben, 'repayment-detail');
  });

  const fuelCsvRow = 'Fuel,,Cy,GBP,90.00,Equally,30.00,30.00,30.00,,,Ben';
  await test.step("the ledger's export has the costs", async () => {
    await ada.getButton('Export CSV').click();
    expect(await simulator.readSharedFile(/boat-costs-.*\.csv/)).toContain(fuelCsvRow);
  });

  await test.step('Boats shows the balances', async () => {
    await ada.getButton('Back').click();
    await ada.getButton('Back').click();
    await expect(ada.getButton(/^You are owed .* EUR\sYou owe .* GBP$/)).toBeVisible();
    await checkScreen(ada, 'boats-balances');
  });

  await test.step('the month report and its export have the costs', async () => {
    await ada.openTab('Logbook');
    await ada.getRadio('Month').click();
    await expect(ada.getButton('Petrel Your part 411.50 EUR 1,234.50 EUR')).toBeVisible();
    await checkScreen(ada, 'month-spending');
    await ada.getButton('Export costs as CSV').click();
    expect(await simulator.readSharedFile(/boat-costs-\d{4}-\d{2}\.csv/)).toContain(fuelCsvRow);
  });
});

test('a member who leaves still owes their part, until it is repaid', async ({ simulator }) => {
  const { ada, ben } = await setUpSyndicate(simulator);
  await ada.getButton(/^Petrel/).click();
  await ada.getButton(/^Shares/).click();
  await fillShares(ada, { Ada: '60', Ben: '40', Cy: '0' });
  await ada.getButton('Save shares').click();
  await expect(ada.getText('You 60% · Ben 40% · Cy 0%')).toBeVisible();
  await ada.getButton(/^Costs/).click();
  await ada.getButton('Add cost').click();
  await ada.getField('Amount').fill('100');
  await ada.getRadio('By share').click();
  await ada.getButton('Save cost').click();

  await expect(ben.getButton('You owe 40.00 GBP')).toBeVisible();
  await ben.getButton(/^Petrel/).click();
  await expect(ben.getButton('Leave boat')).toBeVisible();
  await checkScreen(ben, 'shared-boat');
  await ben.getButton('Leave boat').click();
  await expect(ben.app.getByRole('dialog')).toContainText('You owe 40.00 GBP');
  await checkScreen(ben, 'leave-boat');
  await ben.getButton('Leave').click();
  await expect(ben.getHeading('Boats you no longer share')).toBeVisible();
  await expect(ben.getText('You owe 40.00 GBP')).toBeVisible();
  await checkScreen(ben, 'former-balances');

  await expect(ada.getText('The members have changed')).toBeVisible();
  await ada.getRadio('Balances').click();
  await checkScreen(ada, 'costs-former-member');
  await ada.getButton('Ben owes you 40.00 GBP Settle up Ben has left the boat').click();
  await ada.getButton('Save repayment').click();
  await expect(ada.getHeading('All settled up')).toBeVisible();
  await checkScreen(ada, 'costs-settled');
});

test('a cost is deleted after confirmation', async ({ phone }) => {
  await phone.signUp();
  await phone.saveBoat('Petrel');
  await openCosts(phone);
  await phone.getButton('Add cost').click();
  await phone.getField('Amount').fill('86,40');
  await phone.getButton('Save cost').click();
  await waitUntilSynced(phone, 'Fuel');
  await checkScreen(phone, 'costs-sole-owner');

  await phone.getButton(/^Fuel/).click();
  await phone.getButton('Delete cost').click();
  await checkScreen(phone, 'delete-cost');
  await phone.getButton('Delete').click();

  await expect(phone.getHeading('No costs yet')).toBeVisible();
});

test('the cost form warns of an invitee who has not joined', async ({ phone }) => {
  const { email } = createCredentials();
  await phone.signUp();
  await phone.getField(/^Co-owner's email/).fill(email);
  await phone.saveBoat('Petrel');
  await openCosts(phone);

  await phone.getButton('Add cost').click();

  await expect(phone.getText(`${email} has not joined yet`)).toBeVisible();
  await checkScreen(phone, 'cost-invitee-warning');
});
