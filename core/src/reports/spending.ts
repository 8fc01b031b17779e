import { groupBy, orderBy } from 'es-toolkit/array';
import { SPENDING_CATEGORIES, type CostDetails, type SpendingCategory } from '../costs/cost';
import { sumDecimals, toAmount } from '../costs/money';
import { getParts } from '../costs/parts';
import { HOUR_MS } from '../time/durations';

/** What was spent on one boat in one currency. */
export interface Spending {
  currency: string;
  total: string;
  /** The reader's part of `total`, whoever paid. Null if no other member has a part. */
  ownPart: string | null;
  /** The categories that have a cost, largest first. */
  categories: { category: SpendingCategory; amount: string }[];
  /** Per hour under way. Null if the boat did not move. */
  costPerHour: string | null;
}

interface SpendingContext {
  readerId: string;
  /** The boat's time under way in the period of the costs. */
  movingMs: number;
}

/** `costs` belong to one boat. Repayments are not spending. The most used currency is first. */
export function getSpending(costs: readonly CostDetails[], context: SpendingContext): Spending[] {
  const expenses = costs.filter((cost) => cost.category !== 'repayment');
  const groups = Object.entries(groupBy(expenses, (cost) => cost.currency)).map(
    ([currency, currencyCosts]) => ({ currency, currencyCosts, costCount: currencyCosts.length }),
  );
  return orderBy(groups, ['costCount', 'currency'], ['desc', 'asc']).map(
    ({ currency, currencyCosts }) => getCurrencySpending(currency, currencyCosts, context),
  );
}

function getCurrencySpending(
  currency: string,
  costs: CostDetails[],
  { readerId, movingMs }: SpendingContext,
): Spending {
  const subtotals = SPENDING_CATEGORIES.map((category) => {
    const categoryCosts = costs.filter((cost) => cost.category === category);
    return { category, value: sumDecimals(categoryCosts.map((cost) => cost.amount)) };
  });
  const total = sumDecimals(subtotals.map(({ value }) => value));
  const ownParts = costs.flatMap(getParts).filter(({ userId }) => userId === readerId);
  const ownPart = sumDecimals(ownParts.map(({ amount }) => amount));
  return {
    currency,
    total: toAmount(total, currency),
    ownPart: ownPart.eq(total) ? null : toAmount(ownPart, currency),
    categories: subtotals
      .filter(({ value }) => value.gt(0))
      .sort((first, second) => second.value.cmp(first.value))
      .map(({ category, value }) => ({ category, amount: toAmount(value, currency) })),
    costPerHour: movingMs > 0 ? toAmount(total.times(HOUR_MS).div(movingMs), currency) : null,
  };
}
