import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit/array';
import { toAmount, type Money } from './money';
import { getDebts, type SplitCost } from './parts';

/** The user owes a negative `amount`, and is owed a positive one. */
export interface Balance extends Money {
  userId: string;
}

/** The balances that are not zero, ordered by currency and user. Currencies are never converted. */
export function getBalances(costs: readonly SplitCost[]): Balance[] {
  const costsByCurrency = groupBy(costs, (cost) => cost.currency);
  const balances = Object.entries(costsByCurrency).flatMap(([currency, currencyCosts]) =>
    [...sumDebtsByUser(currencyCosts)]
      .filter(([, total]) => !total.eq(0))
      .map(([userId, total]) => ({ userId, currency, amount: toAmount(total, currency) })),
  );
  return sortBy(balances, ['currency', 'userId']);
}

function sumDebtsByUser(costs: readonly SplitCost[]): Map<string, Big> {
  const totals = new Map<string, Big>();
  const getTotal = (userId: string) => totals.get(userId) ?? new Big(0);
  for (const cost of costs) {
    for (const { userId, value } of getDebts(cost)) {
      totals.set(userId, getTotal(userId).minus(value));
      totals.set(cost.payerId, getTotal(cost.payerId).plus(value));
    }
  }
  return totals;
}
