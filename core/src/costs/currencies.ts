import { data as isoEntries } from 'currency-codes';
import { sortBy, uniqBy } from 'es-toolkit/array';

export interface Currency {
  code: string;
  name: string;
  /** The decimal places of the minor unit: 2 for USD, 0 for JPY, 3 for JOD. */
  decimalCount: number;
}

/** ISO 4217 lists metals, bond units and test codes under placeholder countries such as "Zz08_Gold". */
const isoCurrencies = isoEntries.filter(({ countries }) => !countries[0]?.startsWith('Zz'));

/** Added to ISO 4217 after the edition that `currency-codes` carries. */
const RECENT_CURRENCIES = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

export const CURRENCIES: readonly Currency[] = sortBy(
  uniqBy([...isoCurrencies, ...RECENT_CURRENCIES], ({ code }) => code),
  ['code'],
).map(({ code, currency, digits }) => ({ code, name: currency, decimalCount: digits }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

/** A newer version of the app can sync a cost in a currency that this version does not list. */
export function getCurrency(code: string): Currency {
  return currenciesByCode.get(code) ?? { code, name: code, decimalCount: 2 };
}
