import Big from 'big.js';
import { groupBy } from 'es-toolkit/array';
import type { Balance } from './balances';
import type { CostDetails } from './cost';
import { toAmount, type Money } from './money';
import { getEqualWeights } from './weights';

export interface Settlement extends Money {
  payerId: string;
  recipientId: string;
}

interface OpenBalance {
  userId: string;
  /** The absolute amount that is not yet settled. */
  remaining: Big;
}

/** Payments that clear `balances`: in each currency, fewer than the members who have a balance. */
export function getSettlements(balances: readonly Balance[]): Settlement[] {
  return Object.entries(groupBy(balances, (balance) => balance.currency)).flatMap(
    ([currency, currencyBalances]) => settleCurrency(currency, currencyBalances),
  );
}

export function buildRepayment(
  { payerId, recipientId, amount, currency }: Settlement,
  date: string,
): CostDetails {
  const weights = getEqualWeights([recipientId]);
  return {
    payerId,
    amount,
    currency,
    category: 'repayment',
    date,
    note: '',
    split: 'equal',
    period: null,
    weights,
  };
}

function settleCurrency(currency: string, balances: Balance[]): Settlement[] {
  const debts = balances.map(({ userId, amount }) => ({
    userId,
    remaining: new Big(amount).neg(),
  }));
  const credits = balances.map(({ userId, amount }) => ({ userId, remaining: new Big(amount) }));
  const settlements: Settlement[] = [];

  for (let pair = findNextPair(debts, credits); pair; pair = findNextPair(debts, credits)) {
    const { debt, credit } = pair;
    const value = debt.remaining.lt(credit.remaining) ? debt.remaining : credit.remaining;
    debt.remaining = debt.remaining.minus(value);
    credit.remaining = credit.remaining.minus(value);
    const amount = toAmount(value, currency);
    settlements.push({ payerId: debt.userId, recipientId: credit.userId, amount, currency });
  }
  return settlements;
}

/** Equal amounts first, because one payment clears both. Otherwise the largest of each. */
function findNextPair(debts: OpenBalance[], credits: OpenBalance[]) {
  const openDebts = sortOpenBalances(debts);
  const openCredits = sortOpenBalances(credits);
  const pairs = openDebts.flatMap((debt) => openCredits.map((credit) => ({ debt, credit })));
  return pairs.find(({ debt, credit }) => debt.remaining.eq(credit.remaining)) ?? pairs[0];
}

function sortOpenBalances(balances: OpenBalance[]): OpenBalance[] {
  return balances
    .filter(({ remaining }) => remaining.gt(0))
    .sort((first, second) => second.remaining.cmp(first.remaining));
}
