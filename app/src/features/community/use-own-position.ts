import { getDistanceM, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { useEffect, useState } from 'react';
import { distinctUntilChanged } from 'rxjs';
import { useServices } from '../../hooks/use-runtime';
import { useCanWatchPosition } from '../location/use-location-access';

/**
 * The phone's position, updated once it is `minMoveM` away while the screen is focused. The last
 * one is kept while another screen is in front.
 */
export function useOwnPosition(minMoveM = 15): Coordinates | undefined {
  const { location } = useServices();
  const canWatchPosition = useCanWatchPosition();
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!canWatchPosition) return;
    const subscription = location.foregroundFix$
      .pipe(distinctUntilChanged((previous, fix) => getDistanceM(previous, fix) < minMoveM))
      .subscribe(({ lat, lon }) => setPosition({ lat, lon }));
    return () => subscription.unsubscribe();
  }, [location, canWatchPosition, minMoveM]);

  return position;
}
