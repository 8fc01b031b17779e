import Big from 'big.js';
import { sortBy } from 'es-toolkit/array';
import { toAmount, type Money } from './money';
import { getDebts, type SplitCost } from './parts';

/** The user owes a negative `amount`, and is owed a positive one. */
export interface Balance extends Money {
  userId: string;
}

/** The balances that are not zero, ordered by currency and user. Currencies are never converted. */
export function getBalances(costs: readonly SplitCost[]): Balance[] {
  return updateBalances([], { removed: [], added: costs });
}

/** Debts are whole minor units, so repeated updates give exactly what `getBalances` would. */
export function updateBalances(
  balances: readonly Balance[],
  { removed, added }: { removed: readonly SplitCost[]; added: readonly SplitCost[] },
): Balance[] {
  const totals = new Map<string, { userId: string; currency: string; value: Big }>();

  function addValue(userId: string, currency: string, value: Big) {
    const key = `${currency} ${userId}`;
    totals.set(key, { userId, currency, value: value.plus(totals.get(key)?.value ?? 0) });
  }

  function addCost(cost: SplitCost, sign: 1 | -1) {
    for (const { userId, value } of getDebts(cost)) {
      addValue(userId, cost.currency, value.times(-sign));
      addValue(cost.payerId, cost.currency, value.times(sign));
    }
  }

  for (const { userId, currency, amount } of balances) addValue(userId, currency, new Big(amount));
  for (const cost of removed) addCost(cost, -1);
  for (const cost of added) addCost(cost, 1);
  return sortBy([...totals.values()], ['currency', 'userId'])
    .filter(({ value }) => !value.eq(0))
    .map(({ userId, currency, value }) => ({
      userId,
      currency,
      amount: toAmount(value, currency),
    }));
}
