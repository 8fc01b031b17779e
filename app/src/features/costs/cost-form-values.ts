import type { Boat } from '@boat-logging/core/boats/boat';
import type { CostDetails, Period, SpendingCategory } from '@boat-logging/core/costs/cost';
import type { Money } from '@boat-logging/core/costs/money';
import { parseAmount } from '@boat-logging/core/costs/parse-amount';
import { hasPercentages, toShareTexts } from '@boat-logging/core/costs/shares';
import { firstValueFrom } from 'rxjs';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import type { CostFormValues } from './form-schemas';
import type { Syndicate } from './queries';
import { observeSplitWeights } from './split-values';
import { getToday } from './today';

const NO_HOURS_MESSAGE = 'Choose dates with logged hours, or another split';

function getMonthToDate(date: string): Period {
  return { from: date.replace(/\d{2}$/, '01'), to: date };
}

export function createCostFormValues(
  { userId, services }: Account,
  boat: Boat,
  currency: string,
): CostFormValues {
  const date = getToday(services.clock);
  return {
    amount: '',
    currency,
    category: 'fuel',
    date,
    payerId: userId,
    note: '',
    split: {
      method: 'equal',
      shareTexts: toShareTexts(boat.shares),
      period: getMonthToDate(date),
      savedWeights: null,
    },
  };
}

export function toCostFormValues(
  cost: CostDetails & { category: SpendingCategory },
  boat: Boat,
): CostFormValues {
  const { amount, currency, category, date, payerId, note, weights } = cost;
  const split = {
    method: cost.split,
    shareTexts: toShareTexts(hasPercentages(cost) ? weights : boat.shares),
    period: cost.period ?? getMonthToDate(date),
    savedWeights: weights,
  };
  return { amount, currency, category, date, payerId, note, split };
}

/** `typed.amount` is the text of an amount field. */
export function toMoney(typed: Money): Money {
  const { amount, error } = parseAmount(typed.amount, typed.currency);
  if (amount === undefined) throw new UserFacingError(error);
  return { amount, currency: typed.currency };
}

export async function toCostDetails(
  account: Account,
  syndicate: Syndicate,
  { split, ...values }: CostFormValues,
): Promise<CostDetails> {
  const weights = await firstValueFrom(observeSplitWeights(account, { split, syndicate }));
  const isByHours = split.method === 'hours';
  if (isByHours && weights.length === 0) throw new UserFacingError(NO_HOURS_MESSAGE);
  return {
    ...values,
    ...toMoney(values),
    split: split.method,
    period: isByHours ? split.period : null,
    weights,
  };
}
