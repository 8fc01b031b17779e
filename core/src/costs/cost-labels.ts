import { DateTime } from 'luxon';
import { formatDate, formatDuration } from '../format/time';
import { SECOND_MS } from '../time/durations';
import type { CostDetails, Period } from './cost';
import { formatAmount, formatMoney, isNegative, sumDecimals, type Money } from './money';
import { getDebts } from './parts';
import { hasPercentages } from './shares';

export const CATEGORY_LABELS: Record<CostDetails['category'], string> = {
  fuel: 'Fuel',
  mooring: 'Mooring',
  maintenance: 'Maintenance',
  other: 'Other',
  repayment: 'Repayment',
};

export const SPLIT_LABELS: Record<CostDetails['split'], string> = {
  equal: 'Equally',
  share: 'By share',
  hours: 'By hours',
};

/** The member who received a repayment. Null for any other cost. */
export function getRecipientId({ category, weights }: CostDetails): string | null {
  return category === 'repayment' ? (weights[0]?.userId ?? null) : null;
}

/** Formats "2026-10-25" as "25 Oct", for a list that is grouped by month. */
export function formatCostDate(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat('d LLL');
}

export function describePeriod({ from, to }: Period): string {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

export function describeSplit({ split, period }: Pick<CostDetails, 'split' | 'period'>): string {
  const label = SPLIT_LABELS[split];
  return period ? `${label}, ${describePeriod(period)}` : label;
}

/** "50%" or "6 h logged". Undefined where the members weigh the same. */
export function describeWeight(
  { split, weights }: Pick<CostDetails, 'split' | 'weights'>,
  userId: string,
): string | undefined {
  const weight = weights.find((entry) => entry.userId === userId)?.weight;
  if (split === 'hours') {
    return weight ? `${formatDuration(Number(weight) * SECOND_MS)} logged` : 'No hours logged';
  }
  return hasPercentages({ split, weights }) ? `${weight ?? 0}%` : undefined;
}

export function getBalanceLabel(balance: Money): string {
  return isNegative(balance) ? 'You owe' : 'You are owed';
}

/** One line for each of the reader's `balances`: "You owe 33.33 GBP". */
export function describeBalances(balances: readonly Money[]): string {
  return balances
    .map((balance) => `${getBalanceLabel(balance)} ${formatMoney(balance)}`)
    .join('\n');
}

/** What `cost` does to the balance of `userId`, who is the reader. Null if nothing. */
export function describeEffect(cost: CostDetails, userId: string): string | null {
  const isPayer = cost.payerId === userId;
  const debts = getDebts(cost).filter((debt) => isPayer || debt.userId === userId);
  const total = sumDecimals(debts.map(({ value }) => value));
  if (cost.category === 'repayment' || total.eq(0)) return null;
  const amount = formatAmount({ amount: total.toFixed(), currency: cost.currency });
  return isPayer ? `You lent ${amount}` : `Your part ${amount}`;
}
