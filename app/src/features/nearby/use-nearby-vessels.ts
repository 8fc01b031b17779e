import type { Vessel } from '@boat-logging/core/positions/vessel';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useOwnPosition } from '../community/use-own-position';
import { NEARBY_QUERY_KEY } from './nearby-cache';

/** Each new centre costs the server a query. */
const RECENTRE_DISTANCE_M = 400;

/** Undefined until the first snapshot. The last list is cached, so it outlasts the signal. */
export function useNearbyVessels(): Vessel[] | undefined {
  const { realtime, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const centre = useOwnPosition(RECENTRE_DISTANCE_M);

  useEffect(() => {
    if (!isFocused || !centre) return;
    const subscription = realtime
      .observeVessels({ channel: 'nearby', centre })
      .subscribe((vessels) => queryClient.setQueryData(NEARBY_QUERY_KEY, vessels));
    return () => subscription.unsubscribe();
  }, [realtime, queryClient, isFocused, centre]);

  return useQuery<Vessel[]>({ queryKey: NEARBY_QUERY_KEY, queryFn: skipToken }).data;
}
