import { expect, test } from 'vitest';
import { getSettlements } from './settlements';

function describeSettlements(amountsByUserId) {
  const balances = Object.entries(amountsByUserId).map(([userId, amount]) => ({
    userId,
    amount,
    currency: 'JPY',
  }));
  return getSettlements(balances).map(
    ({ payerId, recipientId, amount }) => `${payerId} pays ${recipientId} ${amount}`,
  );
}

test('the largest debt is paid to the largest creditor first', () => {
  expect(describeSettlements({ A: '70', B: '30', C: '-80', D: '-20' })).toEqual([
    'C pays A 70',
    'D pays B 20',
    'C pays B 10',
  ]);
});

test('a debt that equals a credit is cleared in one payment', () => {
  expect(describeSettlements({ A: '60', B: '40', C: '-40', D: '-30', E: '-30' })).toEqual([
    'C pays B 40',
    'D pays A 30',
    'E pays A 30',
  ]);
});
