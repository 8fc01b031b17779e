import { expect, test } from 'vitest';
import { createCost, getAmountsByUser, toWeights } from '../../test/cost-fixtures';
import { getParts } from './parts';

test.each([
  ['100.00', 'USD', '33.34', '33.33'],
  ['200.00', 'USD', '66.68', '66.66'],
  ['1000', 'JPY', '334', '333'],
  ['1.000', 'JOD', '0.334', '0.333'],
])(
  'of %s %s among three, the payer carries %s and the others %s',
  (amount, currency, payerPart, otherPart) => {
    const parts = getParts(createCost({ amount, currency }));
    expect(getAmountsByUser(parts)).toEqual({ A: payerPart, B: otherPart, C: otherPart });
  },
);

test('parts follow the shares', () => {
  const parts = getParts(
    createCost({ amount: '86.40', weights: toWeights({ A: '50', B: '37.5', C: '12.5' }) }),
  );
  expect(getAmountsByUser(parts)).toEqual({ A: '43.20', B: '32.40', C: '10.80' });
});

test('a payer without a weight carries only the remainder', () => {
  const parts = getParts(createCost({ payerId: 'D' }));
  expect(getAmountsByUser(parts)).toEqual({ A: '33.33', B: '33.33', C: '33.33', D: '0.01' });
});
