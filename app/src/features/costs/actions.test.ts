import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { setUpSharedBoats } from '../../../test/test-members';
import { recordTrip } from '../../../test/test-voyages';
import { createCost, deleteCost, exportLedgerCsv, setShares, updateCost } from './actions';
import { createCostFormValues, toCostDetails, toCostFormValues } from './cost-form-values';
import { createCostFormSchema } from './form-schemas';
import {
  observeCosts,
  observeDefaultCurrency,
  observeLedgerTotals,
  observeSyndicate,
} from './queries';
import { getNewBoatShares } from './split-values';

const { addCoOwner, createSharedBoat, signUp } = await setUpSharedBoats();

const getTotals = (phone, boatId) => firstValueFrom(observeLedgerTotals(phone.account, boatId));
const getCosts = (phone, boatId, limit = 10) =>
  firstValueFrom(observeCosts(phone.account, { boatId, limit }));
const getSyndicate = (phone, boatId) => firstValueFrom(observeSyndicate(phone.account, boatId));

async function getOwnBalance(phone, boatId) {
  const { balances } = await getTotals(phone, boatId);
  return balances.find(({ userId }) => userId === phone.account.userId)?.amount;
}

/** The Add Cost form with 90 EUR typed. */
async function fillForm(phone, boatId, split = {}) {
  const syndicate = await getSyndicate(phone, boatId);
  const defaults = createCostFormValues(phone.account, syndicate.boat, 'EUR');
  return {
    syndicate,
    values: { ...defaults, amount: '90', split: { ...defaults.split, ...split } },
  };
}

async function addCost(phone, boatId, split) {
  const { syndicate, values } = await fillForm(phone, boatId, split);
  return createCost(phone.account, boatId, await toCostDetails(phone.account, syndicate, values));
}

async function editLatestCost(phone, boatId, { amount, split }) {
  const syndicate = await getSyndicate(phone, boatId);
  const [cost] = await getCosts(phone, boatId);
  const saved = toCostFormValues(cost, syndicate.boat);
  const values = { ...saved, amount, split: { ...saved.split, ...split } };
  await updateCost(phone.account, cost.id, await toCostDetails(phone.account, syndicate, values));
}

async function addThirdMember(owner, boatId) {
  await addCoOwner(owner, boatId, (await signUp('Cy')).phone);
}

async function createBoatWithShares() {
  const { ada, ben, boatId } = await createSharedBoat();
  await setShares(ada.account, boatId, [
    { userId: ada.account.userId, weight: '60' },
    { userId: ben.account.userId, weight: '40' },
  ]);
  return { ada, ben, boatId };
}

test('an edit keeps the original split after a member has joined', async () => {
  const { ada, ben, boatId } = await createSharedBoat();
  await addCost(ada, boatId);
  await addThirdMember(ada, boatId);

  await editLatestCost(ada, boatId, { amount: '120' });
  await ada.runSync();
  await ben.runSync();

  expect(await getOwnBalance(ben, boatId)).toBe('-60.00');
});

test('changing the split includes a member who has joined', async () => {
  const { ada, boatId } = await createSharedBoat();
  await addCost(ada, boatId);
  await addThirdMember(ada, boatId);

  await editLatestCost(ada, boatId, { amount: '120', split: { savedWeights: null } });

  expect(await getOwnBalance(ada, boatId)).toBe('80.00');
});

test('a cost deleted offline leaves the balances at once', async () => {
  const { ada, boatId } = await createSharedBoat();
  const costId = await addCost(ada, boatId);
  await ada.runSync();
  ada.setOnline(false);

  await deleteCost(ada.account, costId);

  expect(await getCosts(ada, boatId)).toEqual([]);
  expect(await getTotals(ada, boatId)).toEqual({ entryCount: 0, spendingCount: 0, balances: [] });
});

test('a cost counts once after the server has returned it', async () => {
  const { ada, boatId } = await createSharedBoat();
  await addCost(ada, boatId);

  await ada.runSync();

  expect(await getTotals(ada, boatId)).toMatchObject({ entryCount: 1, spendingCount: 1 });
  expect(await getOwnBalance(ada, boatId)).toBe('45.00');
});

test("a page of one day's costs holds those entered last", async () => {
  const { ada, boatId } = await createSharedBoat();
  const ids = [];
  for (let index = 0; index < 5; index++) {
    ada.device.now += 1000;
    ids.push(await addCost(ada, boatId));
  }

  const costs = await getCosts(ada, boatId, 2);

  expect(costs.map((cost) => cost.id)).toEqual([ids[4], ids[3]]);
});

test("a split by hours counts a co-owner's trips", async () => {
  const { ada, ben, boatId } = await createSharedBoat();
  ben.device.now = Date.parse('2026-10-20T10:00Z');
  await recordTrip(ben, boatId);
  await ben.runSync();
  await ada.runSync();

  await addCost(ada, boatId, { method: 'hours', period: { from: '2026-10-20', to: '2026-10-20' } });

  expect(await getOwnBalance(ada, boatId)).toBe('90.00');
});

test('a split by hours is refused when no hours are logged', async () => {
  const { ada, boatId } = await createSharedBoat();

  await expect(addCost(ada, boatId, { method: 'hours' })).rejects.toThrow(
    'Choose dates with logged hours',
  );
});

test('shares are asked for again after a member has joined', async () => {
  const { ada, boatId } = await createBoatWithShares();
  await addThirdMember(ada, boatId);

  const { syndicate, values } = await fillForm(ada, boatId, { method: 'share' });

  await expect(createCostFormSchema(syndicate.activeMemberIds).validate(values)).rejects.toThrow(
    'Enter a share for every member',
  );
});

test("shares typed for one cost do not replace the boat's current shares", async () => {
  const { ada, ben, boatId } = await createBoatWithShares();
  const shareTexts = { [ada.account.userId]: '0', [ben.account.userId]: '100' };

  const { syndicate, values } = await fillForm(ada, boatId, { method: 'share', shareTexts });

  expect(getNewBoatShares(values.split, syndicate)).toBeUndefined();
});

test("the default currency is that of the boat's recent costs", async () => {
  const { ada, boatId } = await createSharedBoat();

  await addCost(ada, boatId);

  expect(await firstValueFrom(observeDefaultCurrency(ada.account, boatId))).toBe('EUR');
});

test("a month's export leaves out the costs of other months", async () => {
  const { ada, boatId } = await createSharedBoat();
  const { syndicate, values } = await fillForm(ada, boatId);
  for (const date of ['2026-09-30', '2026-10-01', '2026-10-31', '2026-11-01']) {
    const details = await toCostDetails(ada.account, syndicate, { ...values, date });
    await createCost(ada.account, boatId, details);
  }

  await exportLedgerCsv(ada.account, boatId, '2026-10');

  const [{ content }] = ada.device.sharedFiles;
  expect(content.match(/^[\d-]{10}/gm)).toEqual(['2026-10-01', '2026-10-31']);
});
