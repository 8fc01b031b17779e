import { groupBy, orderBy, uniq } from 'es-toolkit/array';
import type { TripShare } from './trip-shares';
import { sumUsage, type ReportTotals } from './usage';

export interface SkipperUsage extends ReportTotals {
  userId: string;
}

/** Most hours first. Everything but `tripCount` sums to the boat's usage. */
export function getSkipperUsage(shares: readonly TripShare[]): SkipperUsage[] {
  const skippers = Object.entries(groupBy(shares, ({ trip }) => trip.userId)).map(
    ([userId, userShares]) => ({
      userId,
      tripCount: uniq(userShares.map(({ trip }) => trip.id)).length,
      ...sumUsage(userShares),
    }),
  );
  return orderBy(skippers, ['durationMs'], ['desc']);
}
