import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { QueryClient } from '@tanstack/react-query';

export const NEARBY_QUERY_KEY = ['nearbyVessels'];

/** The cached list has no request to repeat, so an invalidation would not change it. */
export function evictNearbyVessel(queryClient: QueryClient, userId: string): void {
  queryClient.setQueryData<Vessel[]>(NEARBY_QUERY_KEY, (vessels) =>
    vessels?.filter(({ id }) => id !== userId),
  );
}
