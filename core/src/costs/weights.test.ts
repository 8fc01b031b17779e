import { expect, test } from 'vitest';
import { createCost, getAmountsByUser, toWeights } from '../../test/cost-fixtures';
import { createTrip } from '../../test/report-fixtures';
import { createMovingLeg } from '../../test/voyages';
import { getBalances } from './balances';
import { getHourWeights } from './weights';

function createUserTrip(userId, departure, hours) {
  return createTrip(departure, [createMovingLeg(hours * 60, 6)], { userId });
}

function getOctoberWeights(trips, timeZone = 'UTC') {
  const period = { from: '2026-10-01', to: '2026-10-31' };
  return getHourWeights({ trips, boatType: 'sail', period, timeZone });
}

test('of 300 paid by A, who logged 6 h, B owes 100 for 3 h and C nothing', () => {
  const weights = getOctoberWeights([
    createUserTrip('A', '2026-10-03T09:00Z', 6),
    createUserTrip('B', '2026-10-04T09:00Z', 3),
    createUserTrip('C', '2026-09-04T09:00Z', 3),
  ]);
  const balances = getBalances([createCost({ amount: '300', weights })]);
  expect(getAmountsByUser(balances)).toEqual({ A: '100.00', B: '-100.00' });
});

test('an outing that two members recorded counts half for each', () => {
  const trips = ['A', 'B'].map((userId) => createUserTrip(userId, '2026-10-03T09:00Z', 2));
  expect(new Set(getOctoberWeights(trips))).toEqual(new Set(toWeights({ A: '3600', B: '3600' })));
});

test("a trip counts until local midnight of the period's last date", () => {
  const trips = [createUserTrip('A', '2026-10-31T23:00+13:00', 3)];
  expect(getOctoberWeights(trips, 'Pacific/Auckland')).toEqual(toWeights({ A: '3600' }));
});
