import type { Vessel } from '@boat-logging/core/positions/vessel';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useOwnPosition } from '../community/use-own-position';

/** Each new centre costs the server a query. */
const RECENTRE_DISTANCE_M = 400;

/** Undefined until the first snapshot. The list is kept while a new subscription starts. */
export function useNearbyVessels(): Vessel[] | undefined {
  const { realtime } = useAccount();
  const isFocused = useIsFocused();
  const centre = useOwnPosition(RECENTRE_DISTANCE_M);
  const [vessels, setVessels] = useState<Vessel[]>();

  useEffect(() => {
    if (!isFocused || !centre) return;
    const subscription = realtime
      .observeVessels({ channel: 'nearby', centre })
      .subscribe(setVessels);
    return () => subscription.unsubscribe();
  }, [realtime, isFocused, centre]);

  return vessels;
}
