import type { Boat } from '@boat-logging/core/boats/boat';
import { useMemo, type ReactNode } from 'react';
import { EMPTY } from 'rxjs';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { getLocationProblem } from '../location/location-problem';
import { useCanWatchPosition, type LocationAccessState } from '../location/use-location-access';
import { createBoatMarker, createHomePortMarker } from '../maps/markers';
import { PositionLine } from './position-line';
import { TrackLayout } from './track-layout';

interface IdleViewProps {
  boat: Boat;
  locationAccess: LocationAccessState;
  banners: ReactNode;
}

export function IdleView({ boat, locationAccess, banners }: IdleViewProps) {
  const { recorder, services } = useAccount();
  const { requestForegroundAccess } = locationAccess;
  const canWatchPosition = useCanWatchPosition();
  const fix = useObservable(canWatchPosition ? services.location.foregroundFix$ : EMPTY);

  const markers = useMemo(() => {
    if (fix) return [createBoatMarker(fix, null)];
    return boat.homePort ? [createHomePortMarker(boat.homePort)] : [];
  }, [fix, boat.homePort]);

  const [startTrip, isStarting] = useAction(async () => {
    // `LocationBanner` explains the problem and offers the settings.
    if (getLocationProblem(await requestForegroundAccess())) return;
    await services.notifications.requestPermission();
    await recorder.startTrip(boat.id);
  });

  return (
    <TrackLayout
      segments={[]}
      markers={markers}
      banners={banners}
      instruments={<PositionLine position={fix} />}
    >
      <Column padding="lg">
        <Button
          label="Start"
          icon="play"
          variant="signal"
          isLarge
          isBusy={isStarting}
          onPress={startTrip}
        />
      </Column>
    </TrackLayout>
  );
}
