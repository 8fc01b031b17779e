import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { groupBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { BehaviorSubject, switchMap } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { observeTrips } from './queries';

const PAGE_SIZE = 30;

// One subscription across limits keeps the loaded trips on screen while the next page loads.
function observeTripPages(account: Account, limit$: BehaviorSubject<number>) {
  return limit$.pipe(switchMap((limit) => observeTrips(account, { limit })));
}

/** The newest trips grouped by local departure date. `days` is undefined while loading. */
export function useLogbook() {
  const [limit$] = useState(() => new BehaviorSubject(PAGE_SIZE));
  const trips = useQuery(observeTripPages, limit$);

  const days = useMemo(() => {
    if (!trips) return undefined;
    const tripsByDate = groupBy(trips, (trip) => getLocalDate(trip.startedAt, trip.timezone));
    return Object.entries(tripsByDate).map(([date, data]) => ({ key: date, data }));
  }, [trips]);

  function loadNextPage() {
    if (trips?.length === limit$.value) limit$.next(limit$.value + PAGE_SIZE);
  }

  return { days, loadNextPage };
}
