import { groupBy, sortBy } from 'es-toolkit/array';
import { SPENDING_CATEGORIES, type CostDetails, type SpendingCategory } from '../costs/cost';
import { sumDecimals, toAmount } from '../costs/money';
import { HOUR_MS } from '../time/durations';

/** What was spent on one boat in one currency. */
export interface Spending {
  currency: string;
  total: string;
  /** The categories that have a cost, largest first. */
  categories: { category: SpendingCategory; amount: string }[];
  /** Per hour under way. Null if the boat did not move. */
  costPerHour: string | null;
}

/** `costs` and `movingMs` belong to one boat. Repayments are not spending. */
export function getSpending(costs: readonly CostDetails[], movingMs: number): Spending[] {
  const expenses = costs.filter((cost) => cost.category !== 'repayment');
  const spending = Object.entries(groupBy(expenses, (cost) => cost.currency)).map(
    ([currency, currencyCosts]) => getCurrencySpending(currency, currencyCosts, movingMs),
  );
  return sortBy(spending, ['currency']);
}

function getCurrencySpending(currency: string, costs: CostDetails[], movingMs: number): Spending {
  const subtotals = SPENDING_CATEGORIES.map((category) => {
    const categoryCosts = costs.filter((cost) => cost.category === category);
    return { category, value: sumDecimals(categoryCosts.map((cost) => cost.amount)) };
  });
  const total = sumDecimals(subtotals.map(({ value }) => value));
  return {
    currency,
    total: toAmount(total, currency),
    categories: subtotals
      .filter(({ value }) => value.gt(0))
      .sort((first, second) => second.value.cmp(first.value))
      .map(({ category, value }) => ({ category, amount: toAmount(value, currency) })),
    costPerHour: movingMs > 0 ? toAmount(total.times(HOUR_MS).div(movingMs), currency) : null,
  };
}
