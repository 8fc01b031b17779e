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
  const costs$ = observeRecords(
    account.store,
    'cost',
    Q.where('date', Q.gte(`${month}-01`)),
    Q.where('date', Q.lte(`${month}-31`)),
  );
  return combineLatest([trips$, costs$, observeBoats(account)]).pipe(
    map(([trips, costs, boats]) => buildMonthReport({ month, timeZone, trips, costs, boats })),
  );
}
