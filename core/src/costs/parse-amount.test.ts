import { expect, test } from 'vitest';
import { CURRENCIES } from './currencies';
import { formatMoney } from './money';
import { parseAmount } from './parse-amount';

test.each([
  ['86,40', 'EUR', '86.40'],
  ['86.40', 'EUR', '86.40'],
  ['1 234,50', 'EUR', '1234.50'],
  ['1,234.50', 'EUR', '1234.50'],
  ['1.234,5', 'EUR', '1234.50'],
  ['1.234.567', 'EUR', '1234567.00'],
  ['1\u202f234,50\u00a0€', 'EUR', '1234.50'],
  ['1\u2009234', 'EUR', '1234.00'],
  ['١٬٢٣٤٫٥٠', 'AED', '1234.50'],
  [' eur 86 ', 'EUR', '86.00'],
  ['86,-', 'EUR', '86.00'],
  ['86.', 'EUR', '86.00'],
  [',5', 'EUR', '0.50'],
  ['0,500', 'EUR', '0.50'],
  ["1'234.50", 'CHF', '1234.50'],
  ['Fr. 1’234.–', 'CHF', '1234.00'],
  ['£.50', 'GBP', '0.50'],
  ['US$20', 'USD', '20.00'],
  ['250 kr.', 'DKK', '250.00'],
  ['₹1,23,456.70', 'INR', '123456.70'],
  ['¥1,000', 'JPY', '1000'],
  ['１０００', 'JPY', '1000'],
  ['1.000', 'JOD', '1.000'],
  ['١٢٫٥', 'JOD', '12.500'],
])('"%s" typed for %s is %s', (text, currency, amount) => {
  expect(parseAmount(text, currency)).toEqual({ amount });
});

test.each([
  ['1,234', 'EUR', 'The comma could mark thousands or decimals. Type 1234 or 1.23'],
  ['1.500', 'EUR', 'The point could mark thousands or decimals. Type 1500 or 1.50'],
  ['1,500', 'JOD', 'The comma could mark thousands or decimals. Type 1500 or 1.500'],
  ['1234.567', 'EUR', 'EUR has only 2 decimals'],
  ['10.5', 'JPY', 'JPY has no decimals'],
  ['£20', 'EUR', 'You typed £, but the currency is EUR'],
  ['20 USD', 'EUR', 'You typed USD, but the currency is EUR'],
  [' ', 'EUR', 'Enter an amount'],
  ['0,00', 'EUR', 'Amount must be more than zero'],
  ['-5', 'EUR', 'Amount must be more than zero'],
  ['1000000000000', 'EUR', 'Amount is too large'],
  ['9'.repeat(41), 'EUR', 'Amount is too long'],
])('"%s" typed for %s is refused: %s', (text, currency, error) => {
  expect(parseAmount(text, currency)).toEqual({ error });
});

test.each(['abc', '.', '€', '1e3', '1.5k', '12 50', '1,2,3', '1.234.50', '10+5', '5,-5', '(5)'])(
  '"%s" is not a number',
  (text) => {
    expect(parseAmount(text, 'EUR').error).toMatch(/^Enter the amount as a number/);
  },
);

test('an amount as the app shows it is read back in every currency', () => {
  for (const { code } of CURRENCIES) {
    const text = formatMoney({ amount: '1234', currency: code });
    expect(Number(parseAmount(text, code).amount), text).toBe(1234);
  }
});
