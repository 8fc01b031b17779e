import { getCountryForTimezone } from 'countries-and-timezones';
import currenciesByCountry from 'country-to-currency';
import { countBy, maxBy, partition, uniq } from 'es-toolkit/array';
import { CURRENCIES, getCurrency, isCurrencyCode, type Currency } from './currencies';

const DEFAULT_CODE = 'USD';
const COMMON_CODES = ['EUR', 'USD', 'GBP', 'AUD', 'CAD', 'NZD'];

/** The currency of the country that `timeZone` is in. */
export function getLocalCurrency(timeZone: string): string {
  const codesByCountry: Record<string, string> = currenciesByCountry;
  const country = getCountryForTimezone(timeZone);
  const code = country && codesByCountry[country.id];
  return code && isCurrencyCode(code) ? code : DEFAULT_CODE;
}

/** The most frequent of `usedCodes`, so that one cost abroad changes nothing. `localCode` wins a tie. */
export function getUsualCurrency(usedCodes: readonly string[], localCode: string): string {
  const counts = countBy(usedCodes, (code) => code);
  return maxBy([localCode, ...usedCodes], (code) => counts[code] ?? 0);
}

/** Matches by code come before matches by name. In each, `preferredCodes` and common codes lead. */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const text = query.trim().toUpperCase();
  const codes = uniq([...preferredCodes, ...COMMON_CODES, ...CURRENCIES.map(({ code }) => code)]);
  const [codeMatches, others] = partition(codes.map(getCurrency), ({ code }) =>
    code.startsWith(text),
  );
  return [...codeMatches, ...others.filter(({ name }) => name.toUpperCase().includes(text))];
}
