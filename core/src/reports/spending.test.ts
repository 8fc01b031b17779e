import { expect, test } from 'vitest';
import { createCost, createRepayment, toWeights } from '../../test/cost-fixtures';
import { buildReport, createTrip, POWER_BOAT, SAIL_BOAT } from '../../test/report-fixtures';
import { createMovingLeg, createStillLeg } from '../../test/voyages';
import { HOUR_MS } from '../time/durations';

function getOctoberSpending(costs, trips = []) {
  return buildReport(trips, { costs: costs.map((cost) => ({ ...cost, boatId: SAIL_BOAT.id })) })
    .spending;
}

test('a repayment is not spending', () => {
  const costs = [createCost(), createRepayment('B', 'A', '33.33')];
  expect(getOctoberSpending(costs)).toMatchObject([{ total: '100.00' }]);
});

test("the reader's part sums their parts, whoever paid", () => {
  const costs = [createCost(), createCost({ payerId: 'B' })];
  expect(getOctoberSpending(costs)).toMatchObject([{ total: '200.00', ownPart: '66.67' }]);
});

test("a repayment does not change the reader's part", () => {
  const costs = [createCost(), createRepayment('B', 'A', '33.33')];
  expect(getOctoberSpending(costs)).toMatchObject([{ ownPart: '33.34' }]);
});

test('spending that nobody shares has no separate part for the reader', () => {
  const costs = [createCost({ weights: toWeights({ A: '1' }) })];
  expect(getOctoberSpending(costs)).toMatchObject([{ ownPart: null }]);
});

test('categories are summed, largest first', () => {
  const costs = [
    createCost({ amount: '0.10' }),
    createCost({ amount: '0.20' }),
    createCost({ category: 'mooring' }),
  ];
  expect(getOctoberSpending(costs)[0].categories).toEqual([
    { category: 'mooring', amount: '100.00' },
    { category: 'fuel', amount: '0.30' },
  ]);
});

test('each currency has its own total', () => {
  expect(
    getOctoberSpending([createCost(), createCost({ currency: 'JPY', amount: '500' })]),
  ).toMatchObject([
    { currency: 'JPY', total: '500' },
    { currency: 'USD', total: '100.00' },
  ]);
});

test('the currency of most costs is first', () => {
  const costs = [createCost({ currency: 'EUR' }), createCost(), createCost()];
  expect(getOctoberSpending(costs).map(({ currency }) => currency)).toEqual(['USD', 'EUR']);
});

test("another month's costs are ignored", () => {
  expect(getOctoberSpending([createCost({ date: '2026-11-01' })])).toEqual([]);
});

test('the cost per hour leaves out the time at anchor', () => {
  const legs = [createMovingLeg(60, 6), createStillLeg(10), createMovingLeg(60, 6)];
  const trip = createTrip('2026-10-03T09:00Z', legs);
  const [{ costPerHour }] = getOctoberSpending([createCost()], [trip]);
  expect(trip.movingMs).toBeLessThan(trip.endedAt - trip.startedAt);
  expect(Number(costPerHour)).toBeCloseTo((100 * HOUR_MS) / trip.movingMs, 1);
});

test('a boat that did not move has no cost per hour', () => {
  const otherTrip = createTrip('2026-10-03T09:00Z', [createMovingLeg(60, 6)], {
    boatId: POWER_BOAT.id,
  });
  expect(getOctoberSpending([createCost()], [otherTrip])).toMatchObject([{ costPerHour: null }]);
});
