import { FORMER_MEMBER_NAME } from '../members/member-names';
import { formatDate, formatDuration } from '../format/time';
import { SECOND_MS } from '../time/durations';
import type { CostDetails } from './cost';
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

export interface NamedMember {
  userId: string;
  name: string;
}

export function getMemberName(members: readonly NamedMember[], userId: string): string {
  return members.find((member) => member.userId === userId)?.name ?? FORMER_MEMBER_NAME;
}

/** The member who received a repayment. Null for any other cost. */
export function getRecipientId({ category, weights }: CostDetails): string | null {
  return category === 'repayment' ? (weights[0]?.userId ?? null) : null;
}

export function getCostTitle(cost: CostDetails, members: readonly NamedMember[]): string {
  const recipientId = getRecipientId(cost);
  if (recipientId === null) return cost.note || CATEGORY_LABELS[cost.category];
  return `${getMemberName(members, cost.payerId)} paid ${getMemberName(members, recipientId)}`;
}

export function describeSplit({ split, period }: Pick<CostDetails, 'split' | 'period'>): string {
  const label = SPLIT_LABELS[split];
  return period ? `${label}, ${formatDate(period.from)} to ${formatDate(period.to)}` : label;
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

/** "You owe 33.33 GBP · You are owed 20.00 EUR". `balances` are the reader's. */
export function describeBalances(balances: readonly Money[]): string {
  return balances
    .map((balance) => `${getBalanceLabel(balance)} ${formatMoney(balance)}`)
    .join(' · ');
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
