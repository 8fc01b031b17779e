import Big from 'big.js';
import { findAmountError } from './cost-rules';
import { getCurrency, isCurrencyCode } from './currencies';
import { toAmount } from './money';

const MAX_TEXT_LENGTH = 40;
const NOT_A_NUMBER = 'Enter the amount as a number, such as 86.40';

/** Arabic-Indic, Persian and full-width digits. Each code point modulo 16 is the digit's value. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** Spaces, apostrophes and the Arabic thousands separator. */
const GROUP_SEPARATORS = /[\s'\u2018\u2019\u02bc\u066c]+/g;

/** The text before and after the number. A dot after a letter belongs to the prefix: "Fr. 20". */
const AFFIXES_PATTERN = /^([^\d.,]*[a-z]\.|[^\d.,]*)(.*\d)[.,]?(\D*)$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([ .,])(\d{2,3}\1)*\d{3}$/;
const CURRENCY_SYMBOL_PATTERN =
  /^([a-z]{0,2}[$£¥฿\u20a0-\u20c0]|kr|s?fr|zł|kč|ft|lei|r[smp]?)\.?$/i;
const CURRENCY_NAMES_BY_SYMBOL: Record<string, RegExp> = {
  '€': /euro/i,
  '£': /pound/i,
  '¥': /yen|yuan/i,
  $: /dollar|peso|real|cordoba|escudo|pataca|tala|anga/i,
};

type ParsedAmount = { amount: string; error?: never } | { amount?: never; error: string };

/** Reads an amount typed with a decimal point or a decimal comma. `error` is shown to the user. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'Amount is too long' };
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'Enter an amount' };
  if (/^\D*[-−]/.test(normalizedText)) return { error: 'Amount must be more than zero' };

  const [, prefix = '', number = '', suffix = ''] = AFFIXES_PATTERN.exec(normalizedText) ?? [];
  const affixError =
    findAffixError(prefix.trim(), currency) ?? findAffixError(suffix.trim(), currency);
  if (affixError) return { error: affixError };

  const { amount, error } = parseNumber(number.trim(), currency);
  if (amount === undefined) return { error };
  const amountError = findAmountError({ amount, currency });
  return amountError ? { error: amountError } : { amount: toAmount(new Big(amount), currency) };
}

function normalizeText(text: string): string {
  return (
    text
      .replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
      .replace(GROUP_SEPARATORS, ' ')
      // "86,-" is a whole amount.
      .replace(/(\d)[.,][-–—]+(?=\D*$)/, '$1')
      .trim()
  );
}

function findAffixError(affix: string, currency: string): string | null {
  const code = affix.toUpperCase();
  if (affix === '' || code === currency) return null;
  const mismatchError = `You typed ${affix}, but the currency is ${currency}`;
  if (isCurrencyCode(code)) return mismatchError;
  if (!CURRENCY_SYMBOL_PATTERN.test(affix)) return NOT_A_NUMBER;
  const namePattern = CURRENCY_NAMES_BY_SYMBOL[affix.slice(-1)];
  return namePattern && !namePattern.test(getCurrency(currency).name) ? mismatchError : null;
}

function parseNumber(text: string, currency: string): ParsedAmount {
  const pointValue = parseDecimal(text, '.');
  const commaValue = parseDecimal(text, ',');
  if (pointValue && commaValue && !pointValue.eq(commaValue)) {
    return resolveAmbiguity(text, currency);
  }
  const value = pointValue ?? commaValue;
  return value ? { amount: value.toFixed() } : { error: NOT_A_NUMBER };
}

function parseDecimal(text: string, decimalSeparator: '.' | ','): Big | null {
  const [integer = '', fraction = '', ...rest] = text.split(decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (text === '' || rest.length > 0 || !isIntegerValid || /\D/.test(fraction)) return null;
  return new Big(`${integer.replace(/\D/g, '')}.${fraction}`);
}

/** `text` has one separator followed by three digits: "1,234" or "1.234". */
function resolveAmbiguity(text: string, currency: string): ParsedAmount {
  const { decimalCount } = getCurrency(currency);
  const isPoint = text.includes('.');
  const integer = text.replace(/\D/, '');
  if (decimalCount === 0) return { amount: integer };
  if (decimalCount >= 3 && isPoint) return { amount: text };

  const decimal = new Big(text.replace(',', '.')).toFixed(decimalCount, Big.roundDown);
  const separatorName = isPoint ? 'point' : 'comma';
  return {
    error: `The ${separatorName} could mark thousands or decimals. Type ${integer} or ${decimal}`,
  };
}
