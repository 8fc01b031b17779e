import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useCanWatchPosition } from '../location/use-location-access';

/** The publisher sends nothing unless the user is public or shares with a group. */
export function usePublishWhileFocused(): void {
  const { publisher } = useAccount();
  const canWatchPosition = useCanWatchPosition();
  useEffect(
    () => (canWatchPosition ? publisher.publishWhileActive() : undefined),
    [publisher, canWatchPosition],
  );
}
