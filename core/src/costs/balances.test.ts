import { expect, test } from 'vitest';
import { createCost, createRepayment, getAmountsByUser } from '../../test/cost-fixtures';
import { getBalances, updateBalances } from './balances';
import { getEqualWeights } from './weights';

test('a cost keeps its split after C leaves and D joins', () => {
  const balances = getBalances([
    createCost({ amount: '90' }),
    createCost({ amount: '60', weights: getEqualWeights(['A', 'B', 'D']) }),
  ]);
  expect(getAmountsByUser(balances)).toEqual({
    A: '100.00',
    B: '-50.00',
    C: '-30.00',
    D: '-20.00',
  });
});

test('a member who repays their part owes nothing', () => {
  const balances = getBalances([createCost(), createRepayment('B', 'A', '33.33')]);
  expect(getAmountsByUser(balances)).toEqual({ A: '33.33', C: '-33.33' });
});

test('a debt in one currency does not offset a debt in another', () => {
  const weights = getEqualWeights(['A', 'B']);
  const costs = [createCost({ weights }), createCost({ weights, payerId: 'B', currency: 'EUR' })];
  expect(getBalances(costs).filter(({ userId }) => userId === 'A')).toEqual([
    { userId: 'A', currency: 'EUR', amount: '-50.00' },
    { userId: 'A', currency: 'USD', amount: '50.00' },
  ]);
});

test('an edit replaces the debts of the old cost with those of the new one', () => {
  const original = createCost();
  const edited = createCost({ amount: '1000', currency: 'JPY', payerId: 'B' });

  const balances = updateBalances(getBalances([original]), {
    removed: [original],
    added: [edited],
  });

  expect(balances).toEqual([
    { userId: 'A', currency: 'JPY', amount: '-333' },
    { userId: 'B', currency: 'JPY', amount: '666' },
    { userId: 'C', currency: 'JPY', amount: '-333' },
  ]);
});
