import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBalances } from './balances';
import { MAX_MEMBER_COUNT } from './cost';
import { CURRENCIES } from './currencies';
import { isNegative, sumDecimals } from './money';
import { getParts } from './parts';
import { buildRepayment, getSettlements } from './settlements';

const userIds = fc.integer({ min: 1, max: MAX_MEMBER_COUNT }).map((index) => `user-${index}`);

function generateDecimals(decimalCount, min) {
  return fc
    .oneof(
      fc.bigInt({ min, max: 1000n }),
      fc.bigInt({ min, max: 10n ** BigInt(12 + decimalCount) - 1n }),
    )
    .map((minorUnits) => new Big(`${minorUnits}e-${decimalCount}`).toFixed());
}

function generateCosts({ code, decimalCount }) {
  const weight = fc.record({ userId: userIds, weight: generateDecimals(4, 0n) });
  return fc.record({
    payerId: userIds,
    currency: fc.constant(code),
    amount: generateDecimals(decimalCount, 1n),
    weights: fc
      .uniqueArray(weight, {
        selector: ({ userId }) => userId,
        maxLength: MAX_MEMBER_COUNT,
        size: 'max',
      })
      .filter((weights) => weights.some((entry) => entry.weight !== '0')),
  });
}

const currencies = fc.constantFrom(...CURRENCIES);
const costs = currencies.chain(generateCosts);
const ledgers = currencies.chain((currency) => fc.array(generateCosts(currency), { maxLength: 5 }));

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), { seed: 4217, numRuns: 100 });
}

function sumAmounts(entries) {
  return sumDecimals(entries.map(({ amount }) => amount)).toFixed();
}

test('parts sum to the amount', () => {
  assertProperty(costs, (cost) => {
    expect(sumAmounts(getParts(cost))).toBe(cost.amount);
  });
});

test('no part is negative', () => {
  assertProperty(costs, (cost) => {
    expect(getParts(cost).filter(isNegative)).toEqual([]);
  });
});

test('balances sum to zero', () => {
  assertProperty(ledgers, (ledger) => {
    expect(sumAmounts(getBalances(ledger))).toBe('0');
  });
});

test('recording the settlements clears every balance', () => {
  assertProperty(ledgers, (ledger) => {
    const repayments = getSettlements(getBalances(ledger)).map((settlement) =>
      buildRepayment(settlement, '2026-10-10'),
    );
    expect(getBalances([...ledger, ...repayments])).toEqual([]);
  });
});

test('there are fewer settlements than members with a balance', () => {
  const openBalances = ledgers.map(getBalances).filter((balances) => balances.length > 0);
  assertProperty(openBalances, (balances) => {
    expect(getSettlements(balances).length).toBeLessThan(balances.length);
  });
});
