import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useGrowingQuery } from '../../hooks/use-growing-query';
import type { Account } from '../../runtime/account';
import { observeTrips } from './queries';

const PAGE_SIZE = 30;

const observeNewestTrips = (account: Account, limit: number) => observeTrips(account, { limit });

/** The newest trips grouped by local departure date. `days` is undefined while loading. */
export function useLogbook() {
  const { items: trips, loadNextPage } = useGrowingQuery(observeNewestTrips, PAGE_SIZE);

  const days = useMemo(() => {
    if (!trips) return undefined;
    const tripsByDate = groupBy(trips, (trip) => getLocalDate(trip.startedAt, trip.timezone));
    return Object.entries(tripsByDate).map(([date, data]) => ({ key: date, data }));
  }, [trips]);

  return { days, loadNextPage };
}
