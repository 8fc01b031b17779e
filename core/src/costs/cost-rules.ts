import Big from 'big.js';
import { DateTime } from 'luxon';
import type { CostDetails, Weights } from './cost';
import { getCurrency, isCurrencyCode } from './currencies';
import { sumDecimals, type Money } from './money';

const AMOUNT_LIMIT = '1e12';

interface FieldError {
  field: string;
  message: string;
}

export function findAmountError({ amount, currency }: Money): string | null {
  const value = new Big(amount);
  const { decimalCount } = getCurrency(currency);
  if (value.lte(0)) return 'Amount must be more than zero';
  if (value.gte(AMOUNT_LIMIT)) return 'Amount is too large';
  if (value.round(decimalCount).eq(value)) return null;
  return decimalCount === 0
    ? `${currency} has no decimals`
    : `${currency} has only ${decimalCount} decimals`;
}

/** Checks what the `CostDetails` schema cannot express. `details` must already match it. */
export function findCostError(details: CostDetails): FieldError | null {
  if (!isCurrencyCode(details.currency)) {
    return { field: 'currency', message: 'Choose a currency from the list' };
  }
  const amountError = findAmountError(details);
  if (amountError) return { field: 'amount', message: amountError };
  if (!isCalendarDate(details.date)) return { field: 'date', message: 'Choose a valid date' };
  const periodError = findPeriodError(details);
  if (periodError) return { field: 'period', message: periodError };
  const weightsError = findWeightsError(details);
  return weightsError ? { field: 'weights', message: weightsError } : null;
}

/** `shares` are percentages. */
export function findSharesError(shares: Weights): FieldError | null {
  if (hasDuplicateUser(shares)) return { field: 'shares', message: 'A member is listed twice' };
  return sumWeights(shares).eq(100) ? null : { field: 'shares', message: 'Shares must total 100%' };
}

function findPeriodError({ split, period }: CostDetails): string | null {
  if (split !== 'hours') return period ? 'Only a split by hours has dates' : null;
  if (!period || !isCalendarDate(period.from) || !isCalendarDate(period.to)) {
    return 'Choose the dates whose hours count';
  }
  return period.from > period.to ? 'The first date must not be after the last' : null;
}

function findWeightsError({ category, payerId, weights }: CostDetails): string | null {
  if (hasDuplicateUser(weights)) return 'A member is listed twice';
  if (sumWeights(weights).eq(0)) return 'At least one member must have a part';
  const hasOneRecipient = weights.length === 1 && weights[0]?.userId !== payerId;
  if (category === 'repayment' && !hasOneRecipient) return 'A repayment goes to one other member';
  return null;
}

function sumWeights(weights: Weights): Big {
  return sumDecimals(weights.map(({ weight }) => weight));
}

function hasDuplicateUser(weights: Weights): boolean {
  return new Set(weights.map(({ userId }) => userId)).size < weights.length;
}

function isCalendarDate(date: string): boolean {
  const dateTime = DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
  // PostgreSQL has no year 0.
  return dateTime.isValid && dateTime.year > 0;
}
