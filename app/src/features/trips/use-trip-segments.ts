import { decodeOutline } from '@boat-logging/core/track/outline';
import { getTrackSegments } from '@boat-logging/core/track/segments';
import type { TrackSegment } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { isEqual } from 'es-toolkit/predicate';
import { useMemo } from 'react';
import { defer, distinctUntilChanged, filter, retry, switchMap } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { getTripPoints, observeTrip } from './queries';

const MAX_DRAWN_POINT_COUNT = 2000;
const DOWNLOAD_RETRY_MS = 15_000;

function observeTripPoints(account: Account, tripId: string) {
  return observeTrip(account, tripId).pipe(
    filter((trip) => trip !== null),
    distinctUntilChanged((previous, current) => isEqual(previous.ranges, current.ranges)),
    switchMap((trip) =>
      defer(() => getTripPoints(account, trip)).pipe(retry({ delay: DOWNLOAD_RETRY_MS })),
    ),
  );
}

/** The trip's outline at once, replaced by the detailed track when its points are available. */
export function useTripSegments({ id, outline }: Trip): TrackSegment[] {
  const points = useQuery(observeTripPoints, id);
  return useMemo(
    () =>
      points?.length ? getTrackSegments(points, MAX_DRAWN_POINT_COUNT) : decodeOutline(outline),
    [points, outline],
  );
}
