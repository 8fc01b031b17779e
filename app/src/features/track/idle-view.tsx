import type { Boat } from '@boat-logging/core/boats/boat';
import { useMemo } from 'react';
import { EMPTY } from 'rxjs';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useCanWatchPosition } from '../location/use-location-access';
import { useTrackingPermissions } from '../location/use-tracking-permissions';
import { createBoatMarker, createHomePortMarker } from '../maps/markers';
import { BoatPicker } from './boat-picker';
import { PositionLine } from './position-line';
import { TrackLayout } from './track-layout';
import { TrackNotices } from './track-notices';

export function IdleView({ boat }: { boat: Boat }) {
  const { recorder, services } = useAccount();
  const requestPermissions = useTrackingPermissions();
  const canWatchPosition = useCanWatchPosition();
  const fix = useObservable(canWatchPosition ? services.location.foregroundFix$ : EMPTY);

  const markers = useMemo(() => {
    if (fix) return [createBoatMarker(fix, null)];
    return boat.homePort ? [createHomePortMarker(boat.homePort)] : [];
  }, [fix, boat.homePort]);

  const [startTrip, isStarting] = useAction(async () => {
    await requestPermissions();
    await recorder.startTrip(boat.id);
  });

  return (
    <TrackLayout
      title={<BoatPicker selectedBoat={boat} />}
      notices={<TrackNotices trip={null} />}
      segments={[]}
      markers={markers}
    >
      <Column gap="lg" padding="lg">
        <PositionLine position={fix} />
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
