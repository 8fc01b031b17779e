import { expect, test } from 'vitest';
import { getLocalCurrency, getUsualCurrency, searchCurrencies } from './currency-search';

test.each([
  ['Europe/London', 'GBP'],
  ['Europe/Oslo', 'NOK'],
  ['Europe/Zagreb', 'EUR'],
  ['Asia/Calcutta', 'INR'],
  ['UTC', 'USD'],
])('the local currency in %s is %s', (timeZone, expected) => {
  expect(getLocalCurrency(timeZone)).toBe(expected);
});

test.each([
  ['', 'SEK'],
  [' jod ', 'JOD'],
  ['pound', 'GBP'],
  ['norw', 'NOK'],
])('with SEK preferred, the first match for "%s" is %s', (query, expected) => {
  expect(searchCurrencies(query, ['SEK'])[0].code).toBe(expected);
});

test.each([
  [[], 'GBP'],
  [['EUR'], 'EUR'],
  [['EUR', 'GBP'], 'GBP'],
  [['GBP', 'EUR', 'EUR'], 'EUR'],
])('after costs in %j, the usual currency in Britain is %s', (usedCodes, expectedCode) => {
  expect(getUsualCurrency(usedCodes, 'GBP')).toBe(expectedCode);
});
