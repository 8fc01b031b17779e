import Big from 'big.js';
import { xor } from 'es-toolkit/array';
import type { CostDetails, Weights } from './cost';
import { findSharesError } from './cost-rules';
import { sumDecimals } from './money';

const PERCENTAGE_PATTERN = /^(\d{1,3}[.,]?|\d{0,3}[.,]\d{1,4})\s?%?$/;

/** Percentages as typed, by user id. */
export type ShareTexts = Record<string, string>;

/** Null `shares` are equal. */
type ParsedShares = { shares: Weights | null; error?: never } | { shares?: never; error: string };

/** True if the members have changed since `shares` were set. */
export function areSharesStale(
  shares: Weights | null | undefined,
  memberIds: readonly string[],
): boolean {
  if (!shares) return false;
  const shareholderIds = shares.map(({ userId }) => userId);
  return xor(shareholderIds, memberIds).length > 0;
}

/** False for a cost that was split by share while the shares were equal. */
export function hasPercentages({
  split,
  weights,
}: Pick<CostDetails, 'split' | 'weights'>): boolean {
  return split === 'share' && findSharesError(weights) === null;
}

export function toShareTexts(shares: Weights | null | undefined): ShareTexts {
  return Object.fromEntries((shares ?? []).map(({ userId, weight }) => [userId, weight]));
}

/** Shares are equal if none is typed, because no three equal percentages total 100. */
export function parseShares(texts: ShareTexts, memberIds: readonly string[]): ParsedShares {
  const blankCount = memberIds.filter((userId) => !texts[userId]?.trim()).length;
  if (blankCount === memberIds.length) return { shares: null };

  const shares = getValidShares(texts, memberIds);
  if (shares.length + blankCount < memberIds.length) {
    return { error: 'Enter each share as a percentage, such as 25 or 12.5' };
  }
  const sharesError = findSharesError(shares);
  if (sharesError) return { error: sharesError.message };
  return blankCount > 0 ? { error: 'Enter a share for every member, even if it is 0' } : { shares };
}

export function sumShareTexts(texts: ShareTexts, memberIds: readonly string[]): string {
  return sumDecimals(getValidShares(texts, memberIds).map(({ weight }) => weight)).toFixed();
}

function getValidShares(texts: ShareTexts, memberIds: readonly string[]): Weights {
  return memberIds.flatMap((userId) => {
    const number = PERCENTAGE_PATTERN.exec(texts[userId]?.trim() ?? '')?.[1];
    return number ? { userId, weight: new Big(number.replace(',', '.')).toFixed() } : [];
  });
}
