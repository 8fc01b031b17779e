import type { Boat } from '@boat-logging/core/boats/boat';
import type { Cost, Period, Weights } from '@boat-logging/core/costs/cost';
import { getLocalCurrency } from '@boat-logging/core/costs/currency-search';
import { getHourWeights, getPeriodRange } from '@boat-logging/core/costs/weights';
import { Q } from '@nozbe/watermelondb';
import { maxBy } from 'es-toolkit/array';
import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { toLedgerTotals, type LedgerTotals } from '../../store/ledger-totals';
import { observeRecord, observeRecords, type Synced } from '../../store/records';
import { observeBoat } from '../boats/queries';
import { observeMembers, type BoatMember } from '../members/queries';

const RECENT_COST_COUNT = 20;

/** A boat with the people who share its costs. */
export interface Syndicate {
  boat: Boat;
  /** Includes former members. */
  members: BoatMember[];
  activeMemberIds: string[];
}

/** Newest first. */
export function observeCosts(
  { store }: Account,
  { boatId, limit }: { boatId: string; limit: number },
): Observable<Synced<Cost>[]> {
  const order = Q.sortBy('sort_key', Q.desc);
  return observeRecords(store, 'cost', Q.where('scope_id', boatId), order, Q.take(limit));
}

export function observeLedgerTotals({ store }: Account, boatId: string): Observable<LedgerTotals> {
  return store.observeRow('ledger_totals', boatId).pipe(map(toLedgerTotals));
}

export function observeLedgerSummary(
  account: Account,
  boatId: string,
): Observable<{ costCount: number; hasOpenBalances: boolean }> {
  return observeLedgerTotals(account, boatId).pipe(
    map(({ spendingCount, balances }) => ({
      costCount: spendingCount,
      hasOpenBalances: balances.length > 0,
    })),
  );
}

export function observeSyndicate(account: Account, boatId: string): Observable<Syndicate | null> {
  return combineLatest([observeBoat(account, boatId), observeMembers(account, boatId)]).pipe(
    map(([boat, members]) => {
      const activeMemberIds = members
        .filter(({ isActive }) => isActive)
        .map(({ userId }) => userId);
      return boat && { boat, members, activeMemberIds };
    }),
  );
}

export interface SyndicateCost {
  cost: Synced<Cost>;
  syndicate: Syndicate;
}

export function observeSyndicateCost(
  account: Account,
  id: string,
): Observable<SyndicateCost | null> {
  return observeRecord(account.store, 'cost', id).pipe(
    switchMap((cost) => {
      if (!cost) return of(null);
      return observeSyndicate(account, cost.boatId).pipe(
        map((syndicate) => syndicate && { cost, syndicate }),
      );
    }),
  );
}

/** The currency last used on the boat, else that of the country the phone is in. */
export function observeDefaultCurrency(
  { store, services }: Account,
  boatId: string,
): Observable<string> {
  const clauses = [
    Q.where('scope_id', boatId),
    Q.sortBy('date', Q.desc),
    Q.take(RECENT_COST_COUNT),
  ];
  return observeRecords(store, 'cost', ...clauses).pipe(
    map((costs) => maxBy(costs, (cost) => cost.createdAt)?.currency),
    map((currency) => currency ?? getLocalCurrency(services.clock.getTimeZone())),
  );
}

export function observeHourWeights(
  { store, services }: Account,
  boat: Boat,
  period: Period,
): Observable<Weights> {
  const timeZone = services.clock.getTimeZone();
  const { from, to } = getPeriodRange(period, timeZone);
  return observeRecords(
    store,
    'trip',
    Q.where('scope_id', boat.id),
    Q.where('started_at', Q.lt(to)),
    Q.where('ended_at', Q.gte(from)),
  ).pipe(map((trips) => getHourWeights({ trips, boatType: boat.type, period, timeZone })));
}
