import type { Boat } from '@boat-logging/core/boats/boat';
import type { Balance } from '@boat-logging/core/costs/balances';
import type { Cost, Period, Weights } from '@boat-logging/core/costs/cost';
import { getLocalCurrency, getUsualCurrency } from '@boat-logging/core/costs/currency-search';
import { getHourWeights, getPeriodRange } from '@boat-logging/core/costs/weights';
import { Q } from '@nozbe/watermelondb';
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

export function observeOwnBalances(account: Account, boatId: string): Observable<Balance[]> {
  return observeLedgerTotals(account, boatId).pipe(
    map(({ balances }) => balances.filter(({ userId }) => userId === account.userId)),
  );
}

/** Selects the costs that are dated in `month`, such as "2026-10". */
export function matchCostMonth(month: string) {
  return Q.and(Q.where('date', Q.gte(`${month}-01`)), Q.where('date', Q.lte(`${month}-31`)));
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

export function observeDefaultCurrency(account: Account, boatId: string): Observable<string> {
  const localCode = getLocalCurrency(account.services.clock.getTimeZone());
  return observeCosts(account, { boatId, limit: RECENT_COST_COUNT }).pipe(
    map((costs) => {
      const expenses = costs.filter(({ category }) => category !== 'repayment');
      const usedCodes = expenses.map(({ currency }) => currency);
      return getUsualCurrency(usedCodes, localCode);
    }),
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
