import { expectDebts, getPartRow, openCosts, waitUntilSynced } from '../support/costs';
import { expect, test } from '../support/fixtures';
import { checkScreen } from '../support/check-screen';
import { setUpSyndicate } from '../support/syndicate';

test('of 100.00 that Ada paid for three, Ben and Cy owe 33.33 and Ada carries 33.34', async ({
  simulator,
}) => {
  const { ada, ben, cy } = await setUpSyndicate(simulator);
  await openCosts(ada);
  await checkScreen(ada, 'costs-empty');

  await ada.getButton('Add cost').click();
  await ada.getField('Amount').fill('100.00');
  await expect(getPartRow(ada, 'You')).toContainText('33.34 GBP');
  await checkScreen(ada, 'cost-form');
  await ada.getButton('Save cost').click();
  await waitUntilSynced(ada, 'Fuel');

  for (const phone of [ben, cy]) await openCosts(phone);
  await expectDebts(ada, ['Ben owes you 33.33 GBP', 'Cy owes you 33.33 GBP']);
  await expectDebts(ben, ['You owe Ada 33.33 GBP', 'Cy owes Ada 33.33 GBP']);
  await expectDebts(cy, ['You owe Ada 33.33 GBP', 'Ben owes Ada 33.33 GBP']);
  await ben.getRadio('Ledger').click();
  await ben.getButton(/^Fuel.*Ada paid.* 100\.00 GBP/).click();
  await expect(getPartRow(ben, 'Ada')).toContainText('33.34 GBP');
  await expect(ben.getButton(/^(Edit|Delete cost)$/)).toHaveCount(0);
  await checkScreen(ben, 'cost-read-only');
  await checkScreen(ada, 'costs-balances');
});
