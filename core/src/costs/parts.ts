import Big from 'big.js';
import type { CostDetails } from './cost';
import { getCurrency } from './currencies';
import { sumDecimals, toAmount, type Money } from './money';

/** Division truncates at the smallest minor unit of ISO 4217, so a quotient is never rounded up. */
const TruncatingBig = Big();
TruncatingBig.DP = 4;
TruncatingBig.RM = Big.roundDown;

export type SplitCost = Pick<CostDetails, 'payerId' | 'amount' | 'currency' | 'weights'>;

export interface Part extends Money {
  userId: string;
}

/** What each other member owes the payer, rounded down to the currency's minor unit. */
export function getDebts({ payerId, amount, currency, weights }: SplitCost) {
  const { decimalCount } = getCurrency(currency);
  const total = new TruncatingBig(amount);
  const totalWeight = sumDecimals(weights.map(({ weight }) => weight));
  return weights
    .filter(({ userId }) => userId !== payerId)
    .map(({ userId, weight }) => ({
      userId,
      value: total.times(weight).div(totalWeight).round(decimalCount, Big.roundDown),
    }));
}

/** The payer is first and carries the remainder, even without a weight. */
export function getParts(cost: SplitCost): Part[] {
  const { payerId, amount, currency } = cost;
  const debts = getDebts(cost);
  const remainder = new Big(amount).minus(sumDecimals(debts.map(({ value }) => value)));
  return [{ userId: payerId, value: remainder }, ...debts].map(({ userId, value }) => ({
    userId,
    currency,
    amount: toAmount(value, currency),
  }));
}
