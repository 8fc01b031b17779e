import { expectDebts, fillShares, getPartRow, openCosts, waitUntilSynced } from '../support/costs';
import { expect, test } from '../support/fixtures';
import { checkScreen } from '../support/check-screen';
import { setUpSyndicate } from '../support/syndicate';

test('shares of 50/30/10 are blocked until they total 100%', async ({ simulator }) => {
  const { ada, ben } = await setUpSyndicate(simulator);

  await openCosts(ada);
  await ada.getButton('Shares').click();
  await fillShares(ada, { Ada: '50', Ben: '30', Cy: '10' });
  await ada.getButton('Save shares').click();
  await expect(ada.getText('Shares must total 100%')).toBeVisible();
  await checkScreen(ada, 'shares-blocked');
  await ada.getButton('Make equal').click();
  await expect(ada.getField("Cy's share")).toHaveValue('');
  await ada.getButton('Save shares').click();
  await expect(ada.getButton('Add cost')).toBeVisible();
  await ada.getButton('Back').click();

  await openCosts(ben);
  await ben.getButton('Add cost').click();
  await ben.getField('Amount').fill('200');
  await ben.getRadio('By share').click();
  await fillShares(ben, { Ada: '50', Ben: '30', Cy: '10' });
  await ben.getButton('Save cost').click();
  await expect(ben.getText('Shares must total 100%')).toBeVisible();

  await fillShares(ben, { Cy: '20' });
  await expect(getPartRow(ben, 'Cy')).toContainText('40.00 GBP');
  await checkScreen(ben, 'cost-form-shares');
  await ben.getButton('Save cost').click();
  await waitUntilSynced(ben, 'Fuel');

  await ada.getButton(/^Costs/).click();
  await expectDebts(ada, ['You owe Ben 100.00 GBP', 'Cy owes Ben 40.00 GBP']);
  await ada.getButton('Shares').click();
  await expect(ada.getField("Cy's share")).toHaveValue('20');
});
