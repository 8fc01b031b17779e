import { expect, test } from 'vitest';
import { createCost, createRepayment, toWeights } from '../../test/cost-fixtures';
import { findCostError } from './cost-rules';
import { getEqualWeights } from './weights';

test.each([createCost(), createRepayment('B', 'A', '10')])(
  'a valid $category has no error',
  (cost) => {
    expect(findCostError(cost)).toBeNull();
  },
);

test.each([
  ['currency', { currency: 'ABC' }],
  ['amount', { amount: '0' }],
  ['amount', { amount: '1.001' }],
  ['date', { date: '2026-02-30' }],
  ['date', { date: '0000-01-01' }],
  ['period', { split: 'hours' }],
  ['period', { split: 'hours', period: { from: '2026-10-02', to: '2026-10-01' } }],
  ['period', { period: { from: '2026-10-01', to: '2026-10-02' } }],
  ['weights', { weights: toWeights({ A: '0' }) }],
  ['weights', { weights: getEqualWeights(['B', 'B']) }],
  ['weights', { category: 'repayment' }],
  ['weights', { category: 'repayment', weights: getEqualWeights(['A']) }],
])('the error names %s for %j', (field, overrides) => {
  expect(findCostError(createCost(overrides))).toMatchObject({ field });
});
