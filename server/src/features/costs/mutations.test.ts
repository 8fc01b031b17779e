import { describe, expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildEntry, copyEntry } from '../../../test/entries';
import { createSyndicate, removeMember } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';
import { getBoatCosts } from './queries';

const server = await useTestServer();
const { ada, ben, cy, boat, buildCost } = await createSyndicate(server);
const stranger = await signUp(server);

async function createCost(author, fields = {}) {
  const cost = buildCost(author, fields);
  await author.applyEntries(cost);
  return cost;
}

async function getPushError(user, entry) {
  const [outcome] = await user.pushEntries(entry);
  return outcome.error;
}

test.each([
  { amount: '86.40' },
  { amount: '999999999999.999', currency: 'JOD' },
  { split: 'hours', period: { from: '2026-08-01', to: '2026-08-31' } },
])('another member pulls a cost with %j exactly as it was entered', async (fields) => {
  const cost = await createCost(ben, fields);
  expect(await cy.pullRecord(cost.entityId)).toEqual({ ...cost.fields, id: cost.entityId });
});

test.each([
  ['amount', '0'],
  ['currency', 'ZZZ'],
  ['date', '2026-02-30'],
  ['payerId', stranger.userId],
  ['weights', [{ userId: stranger.userId, weight: '1' }]],
])('an invalid %s is refused by name', async (field, value) => {
  const error = await getPushError(ada, buildCost(ada, { [field]: value }));
  expect(error.fields).toHaveProperty(field);
});

test('an edit is validated together with the stored fields', async () => {
  const cost = await createCost(ada, { amount: '10.50' });
  const error = await getPushError(ada, buildEntry('cost.update', cost, { currency: 'JPY' }));
  expect(error.fields).toHaveProperty('amount');
});

test.each([
  ['cost.update', { note: 'Edited' }],
  ['cost.delete', {}],
])("%s is refused to the boat's owner and payer, who is not the author", async (name, fields) => {
  const cost = await createCost(ben, { payerId: ada.userId });
  expect((await getPushError(ada, buildEntry(name, cost, fields))).message).toBe('Not allowed');
});

test('a cost cannot name another author', async () => {
  expect((await getPushError(ada, buildCost(ben))).message).toBe('Not allowed');
});

test('a re-sent create does not undo an edit', async () => {
  const cost = await createCost(ada);
  await ada.applyEntries(buildEntry('cost.update', cost, { amount: '5.00' }), copyEntry(cost));
  expect(await ben.pullRecord(cost.entityId)).toMatchObject({ amount: '5.00' });
});

test('a re-sent create does not restore a deleted cost', async () => {
  const cost = await createCost(ada);
  await ada.applyEntries(buildEntry('cost.delete', cost), copyEntry(cost));
  expect(await ben.pullRecord(cost.entityId)).toBeNull();
});

test('a removed member cannot add a cost', async () => {
  const { ada, ben, boat, buildCost } = await createSyndicate(server);
  await removeMember(ada, boat, ben);
  expect((await getPushError(ben, buildCost(ben))).message).toBe('Not allowed');
});

test('costs are deleted with their boat', async () => {
  const { ada, boat, buildCost } = await createSyndicate(server);
  await ada.applyEntries(buildCost(ada), buildEntry('boat.delete', boat));
  expect(await getBoatCosts(server.services.database, boat.entityId)).toEqual([]);
});

describe('shares', () => {
  const buildShares = (...weights) =>
    [ada, ben, cy].map(({ userId }, index) => ({ userId, weight: weights[index] }));

  test('shares survive an edit of another field', async () => {
    const shares = buildShares('50', '30', '20');
    await ada.applyEntries(
      buildEntry('boat.update', boat, { shares }),
      buildEntry('boat.update', boat, { name: 'Petrel' }),
    );
    expect(await ben.pullRecord(boat.entityId)).toMatchObject({ shares });
  });

  test('shares that do not total 100 are refused', async () => {
    const entry = buildEntry('boat.update', boat, { shares: buildShares('50', '30', '19.99') });
    expect((await getPushError(ada, entry)).message).toBe('Shares must total 100%');
  });
});
