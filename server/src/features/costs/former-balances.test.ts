import { expect, test } from 'vitest';
import { createSyndicate, removeMember } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

/** Ben is removed while he owes Ada 33.33 EUR. */
async function createFormerDebt() {
  const syndicate = await createSyndicate(server);
  const { ada, ben, boat, buildCost } = syndicate;
  await ada.applyEntries(buildCost(ada));
  await removeMember(ada, boat, ben);
  return syndicate;
}

async function getFormerBoats(user) {
  return (await user.request('/former-balances')).body.boats;
}

test('a former member sees only their own balance', async () => {
  const { ben, boat } = await createFormerDebt();
  expect(await getFormerBoats(ben)).toEqual([
    { id: boat.entityId, name: 'Curlew', balances: [{ currency: 'EUR', amount: '-33.33' }] },
  ]);
});

test('a present member has no former balance', async () => {
  const { cy } = await createFormerDebt();
  expect(await getFormerBoats(cy)).toEqual([]);
});

test("a member can record a former member's repayment, which settles the balance", async () => {
  const { ada, ben, buildCost } = await createFormerDebt();
  const weights = [{ userId: ada.userId, weight: '1' }];
  await ada.applyEntries(
    buildCost(ada, { category: 'repayment', payerId: ben.userId, amount: '33.33', weights }),
  );
  expect(await getFormerBoats(ben)).toEqual([]);
});
