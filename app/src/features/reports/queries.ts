import {
  buildMonthReport,
  getMonthRange,
  type MonthReport,
} from '@boat-logging/core/reports/month-report';
import { Q } from '@nozbe/watermelondb';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRecords } from '../../store/records';
import { observeBoats } from '../boats/queries';
import { matchCostMonth } from '../costs/queries';

export function observeMonthReport(
  account: Account,
  { month, timeZone }: { month: string; timeZone: string },
): Observable<MonthReport> {
  const { from, to } = getMonthRange(month, timeZone);
  const trips$ = observeRecords(
    account.store,
    'trip',
    Q.where('started_at', Q.lt(to)),
    Q.where('ended_at', Q.gte(from)),
  );
  const costs$ = observeRecords(account.store, 'cost', matchCostMonth(month));
  return combineLatest([trips$, costs$, observeBoats(account)]).pipe(
    map(([trips, costs, boats]) =>
      buildMonthReport({ readerId: account.userId, month, timeZone, trips, costs, boats }),
    ),
  );
}
