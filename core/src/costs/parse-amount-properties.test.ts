import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAmountError } from './cost-rules';
import { CURRENCIES } from './currencies';
import { formatMoney } from './money';
import { parseAmount } from './parse-amount';

const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'pt-BR', 'ar-EG', 'fa-IR'];

const currencyArbitrary = fc.constantFrom(...CURRENCIES);
const moneyArbitrary = fc
  .tuple(currencyArbitrary, fc.stringMatching(/^[1-9]\d{0,10}$/))
  .map(([{ code, decimalCount }, minorUnits]) => ({
    amount: new Big(minorUnits).div(10 ** decimalCount).toFixed(decimalCount),
    currency: code,
    decimalCount,
  }));
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(..."0123456789.,.,  '-€e") }),
);

test('any amount as the app shows it is read back', () => {
  fc.assert(
    fc.property(moneyArbitrary, (money) => {
      expect(parseAmount(formatMoney(money), money.currency)).toEqual({ amount: money.amount });
    }),
  );
});

test("an amount in any locale's notation is read exactly, or refused as ambiguous", () => {
  fc.assert(
    fc.property(moneyArbitrary, fc.constantFrom(...LOCALES), (money, locale) => {
      const format = new Intl.NumberFormat(locale, { minimumFractionDigits: money.decimalCount });
      const text = format.format(money.amount);
      const isAmbiguous = money.decimalCount === 3 && /^[1-9]\d{0,2},\d{3}$/.test(text);
      expect(parseAmount(text, money.currency), text).toEqual(
        isAmbiguous
          ? { error: expect.stringContaining('thousands or decimals') }
          : { amount: money.amount },
      );
    }),
  );
});

test('any text gives a message or a valid amount', () => {
  fc.assert(
    fc.property(textArbitrary, currencyArbitrary, (text, { code: currency }) => {
      const { amount, error } = parseAmount(text, currency);
      if (amount === undefined) expect(error).toMatch(/\S/);
      else expect(findAmountError({ amount, currency })).toBeNull();
    }),
  );
});
