import type { CostDetails, Period, Weights } from '@boat-logging/core/costs/cost';
import { areSharesStale, parseShares, type ShareTexts } from '@boat-logging/core/costs/shares';
import { getEqualWeights } from '@boat-logging/core/costs/weights';
import { of, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeHourWeights, type Syndicate } from './queries';

/** The cost form's split. Each method's input is kept while another method is selected. */
export interface SplitValues {
  method: CostDetails['split'];
  shareTexts: ShareTexts;
  period: Period;
  /** An edited cost's weights, which apply until the user chooses to change the split. */
  savedWeights: Weights | null;
}

/** Empty if the typed shares are invalid or no hours were logged. */
export function observeSplitWeights(
  account: Account,
  { split, syndicate }: { split: SplitValues; syndicate: Syndicate },
): Observable<Weights> {
  if (split.savedWeights) return of(split.savedWeights);
  const equalWeights = getEqualWeights(syndicate.activeMemberIds);
  switch (split.method) {
    case 'equal':
      return of(equalWeights);
    case 'share': {
      const { shares, error } = parseShares(split.shareTexts, syndicate.activeMemberIds);
      return of(error ? [] : (shares ?? equalWeights));
    }
    case 'hours':
      return observeHourWeights(account, syndicate.boat, split.period);
  }
}

/** If not, the shares typed for a cost also become the boat's. */
export function hasCurrentShares({ boat, activeMemberIds }: Syndicate): boolean {
  return Boolean(boat.shares) && !areSharesStale(boat.shares, activeMemberIds);
}

/** The shares to store on the boat when a cost is saved. Undefined leaves the boat unchanged. */
export function getNewBoatShares(
  split: SplitValues,
  syndicate: Syndicate,
): Weights | null | undefined {
  if (split.savedWeights || split.method !== 'share' || hasCurrentShares(syndicate))
    return undefined;
  return parseShares(split.shareTexts, syndicate.activeMemberIds).shares;
}
