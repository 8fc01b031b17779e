import { getRecorderReadout } from '@boat-logging/core/track/recorder';
import { router } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Row } from '../../ui/layout';
import { createBoatMarker, createEndpointMarkers } from '../maps/markers';
import { AddPhotoButton } from '../photos/add-photo-button';
import { CurrentWeather } from '../weather/current-weather';
import { LiveReadouts } from './live-readouts';
import type { ActiveTrip } from './active-trip';
import { TrackLayout } from './track-layout';

function createMarkers({ state, segments, startedAt }: ActiveTrip) {
  const { lastFix, cogDeg } = getRecorderReadout(state, startedAt);
  const departureMarkers = createEndpointMarkers(segments, 'Departure');
  return lastFix ? [...departureMarkers, createBoatMarker(lastFix, cogDeg)] : departureMarkers;
}

export function RecordingView({ trip, banners }: { trip: ActiveTrip; banners: ReactNode }) {
  const { recorder, services } = useAccount();
  const markers = useMemo(() => createMarkers(trip), [trip]);
  useEffect(() => services.acquireWakeLock(), [services]);

  const [stopTrip, isStopping] = useAction(async () => {
    const finishedTrip = await recorder.stopTrip();
    if (finishedTrip) router.push(`/trips/${finishedTrip.id}`);
    else
      services.showToast({
        kind: 'error',
        message: 'No GPS, so nothing logged. Any photos and notes go into your next trip.',
      });
  });

  return (
    <TrackLayout
      segments={trip.segments}
      markers={markers}
      banners={banners}
      instruments={
        <>
          <LiveReadouts trip={trip} />
          <CurrentWeather />
        </>
      }
    >
      <Row gap="sm" padding="md" style={styles.buttons}>
        <AddPhotoButton tripId={trip.tripId} label="Photo" variant="panel" style={styles.button} />
        <Button
          label="Note"
          icon="pencil-outline"
          variant="panel"
          style={styles.button}
          onPress={() => router.push('/note')}
        />
        <ConfirmButton
          label="Stop"
          icon="stop"
          variant="panel"
          style={styles.button}
          isBusy={isStopping}
          confirmation={{
            title: 'Finish this trip?',
            message: 'Logging stops and the trip goes into your logbook.',
            confirmLabel: 'Finish trip',
            cancelLabel: 'Keep logging',
          }}
          onPress={stopTrip}
        />
      </Row>
    </TrackLayout>
  );
}

const styles = StyleSheet.create({ buttons: { flexWrap: 'wrap' }, button: { flexGrow: 1 } });
