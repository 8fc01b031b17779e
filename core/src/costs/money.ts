import Big from 'big.js';
import { getCurrency } from './currencies';

/** `amount` is a decimal string, so that it never passes through a binary float. */
export interface Money {
  amount: string;
  currency: string;
}

export function sumDecimals(values: readonly (Big | string)[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

/** Rounds half up to the minor unit of `currency`: "86.40". */
export function toAmount(value: Big, currency: string): string {
  return value.toFixed(getCurrency(currency).decimalCount);
}

/** "1,234.50", without a sign. */
export function formatAmount({ amount, currency }: Money): string {
  const digits = toAmount(new Big(amount).abs(), currency);
  return digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1,234.50 EUR", without a sign. */
export function formatMoney(money: Money): string {
  return `${formatAmount(money)} ${money.currency}`;
}

export function isNegative({ amount }: Money): boolean {
  return new Big(amount).lt(0);
}
