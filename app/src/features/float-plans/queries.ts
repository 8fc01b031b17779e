import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { maxBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { parseServerRecord, parseValue } from '../../store/entity-row';
import type { Synced } from '../../store/records';
import type { EntityRow } from '../../store/schema';

export interface FloatPlan extends Synced<ShareLink> {
  dueAt: number;
  options: Extract<ShareLink['options'], { kind: 'floatPlan' }>;
  /** The due time that the server acts on. Null until it has confirmed the plan. */
  confirmedDueAt: number | null;
}

function parseFloatPlan(row: EntityRow): FloatPlan | null {
  const { options, dueAt, ...link } = parseValue(row) as ShareLink;
  if (options.kind !== 'floatPlan' || dueAt === null) return null;
  const serverLink = parseServerRecord(row).value as ShareLink | null;
  // The server's value lags an accepted push until the next pull.
  const confirmedDueAt = row.sync_state === 'synced' ? dueAt : (serverLink?.dueAt ?? null);
  return {
    ...link,
    options,
    dueAt,
    confirmedDueAt,
    syncState: row.sync_state,
    syncError: row.sync_error,
  };
}

function isOpen({ endedAt, syncState }: FloatPlan): boolean {
  return endedAt === null || syncState === 'pending' || syncState === 'failed';
}

export function observeFloatPlan({ store }: Account, id: string): Observable<FloatPlan | null> {
  return store.observeRow('shareLink', id).pipe(map((row) => (row ? parseFloatPlan(row) : null)));
}

function observeFloatPlans({ store }: Account): Observable<FloatPlan[]> {
  return store
    .observeTables(['shareLink'], () => store.getRows('shareLink'))
    .pipe(
      map((rows) => rows.flatMap((row) => parseFloatPlan(row) ?? [])),
      distinctUntilChanged<FloatPlan[]>(isEqual),
    );
}

/** The plans without a confirmed check-in. */
export function observeOpenFloatPlans(account: Account): Observable<FloatPlan[]> {
  return observeFloatPlans(account).pipe(map((plans) => plans.filter(isOpen)));
}

/** The newest plan, open or closed. */
export function observeLatestFloatPlan(account: Account): Observable<FloatPlan | null> {
  return observeFloatPlans(account).pipe(
    map((plans) => maxBy(plans, (plan) => plan.createdAt) ?? null),
  );
}
