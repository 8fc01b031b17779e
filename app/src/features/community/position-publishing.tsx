import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import { space } from '../../ui/theme';
import { useCanWatchPosition } from '../location/use-location-access';
import { PublishingStatus } from '../sharing/publishing-status';

/**
 * Publishes the position while its screen is focused, and says so. Nothing is sent unless the user
 * is public or shares with a group.
 */
export function PositionPublishing() {
  const { publisher } = useAccount();
  const canWatchPosition = useCanWatchPosition();
  useEffect(
    () => (canWatchPosition ? publisher.publishWhileActive() : undefined),
    [publisher, canWatchPosition],
  );
  return <PublishingStatus style={{ paddingTop: space.sm }} />;
}
