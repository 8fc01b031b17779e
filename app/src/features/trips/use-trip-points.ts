import type { TrackPoint } from '@boat-logging/core/track/types';
import { isEqual } from 'es-toolkit/predicate';
import { defer, distinctUntilChanged, filter, retry, switchMap } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { observeRetryTime } from '../../sync/backoff';
import { getTripPoints, observeTrip } from './queries';

function observeTripPoints(account: Account, tripId: string) {
  return observeTrip(account, tripId).pipe(
    filter((trip) => trip !== null),
    distinctUntilChanged((previous, current) => isEqual(previous.ranges, current.ranges)),
    switchMap((trip) =>
      defer(() => getTripPoints(account, trip)).pipe(
        retry({
          delay: (_error, failureCount) => observeRetryTime(account.services, failureCount),
        }),
      ),
    ),
  );
}

/** Undefined until the points are read, or downloaded if another phone recorded them. */
export function useTripPoints(tripId: string): TrackPoint[] | undefined {
  return useQuery(observeTripPoints, tripId);
}
