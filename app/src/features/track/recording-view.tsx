import { decodeOutline } from '@boat-logging/core/track/outline';
import { getRecorderReadout } from '@boat-logging/core/track/recorder';
import { router } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { of } from 'rxjs';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Row } from '../../ui/layout';
import { createBoatMarker, createEndpointMarkers } from '../maps/markers';
import { AddPhotoButton } from '../photos/add-photo-button';
import { observeTrip } from '../trips/queries';
import { CurrentWeather } from '../weather/current-weather';
import { LiveReadouts } from './live-readouts';
import type { ActiveTrip } from './active-trip';
import { TrackLayout } from './track-layout';

const TRIP_CONFIRMATION = {
  title: 'Finish this trip?',
  message: 'Logging stops and the trip goes into your logbook.',
  confirmLabel: 'Finish trip',
  cancelLabel: 'Keep logging',
};
const LEG_CONFIRMATION = {
  title: 'Finish this leg?',
  message: 'Logging stops. The leg stays on your phone until you choose what to do with it.',
  confirmLabel: 'Finish leg',
  cancelLabel: 'Keep logging',
};

function observeMergeTarget(account: Account, tripId: string | null) {
  return tripId === null ? of(null) : observeTrip(account, tripId);
}

function createMarkers({ state, segments, startedAt }: ActiveTrip) {
  const { lastFix, cogDeg } = getRecorderReadout(state, startedAt);
  const departureMarkers = createEndpointMarkers(segments, 'Departure');
  return lastFix ? [...departureMarkers, createBoatMarker(lastFix, cogDeg)] : departureMarkers;
}

export function RecordingView({ trip, banners }: { trip: ActiveTrip; banners: ReactNode }) {
  const { recorder, services } = useAccount();
  const { isUnansweredLeg } = trip;
  const mergeTarget = useQuery(observeMergeTarget, trip.mergeTargetId);
  const segments = useMemo(
    () => (mergeTarget ? decodeOutline(mergeTarget.outline).concat(trip.segments) : trip.segments),
    [mergeTarget, trip.segments],
  );
  const markers = useMemo(() => createMarkers({ ...trip, segments }), [trip, segments]);
  useEffect(() => services.acquireWakeLock(), [services]);

  const [stopTrip, isStopping] = useAction(async () => {
    const finishedTrip = await recorder.stopTrip();
    if (finishedTrip) router.push(`/trips/${finishedTrip.id}`);
    else if (!isUnansweredLeg)
      services.showToast({
        kind: 'error',
        message: 'No GPS, so nothing logged. Any photos and notes go into your next trip.',
      });
  });

  return (
    <TrackLayout
      segments={segments}
      markers={markers}
      banners={banners}
      instruments={
        <>
          <LiveReadouts trip={trip} mergeTarget={mergeTarget} />
          {!isUnansweredLeg && <CurrentWeather />}
        </>
      }
    >
      <Row gap="sm" padding="md" style={styles.buttons}>
        {!isUnansweredLeg && (
          <>
            <AddPhotoButton
              tripId={trip.tripId}
              label="Photo"
              variant="panel"
              style={styles.button}
            />
            <Button
              label="Note"
              icon="pencil-outline"
              variant="panel"
              style={styles.button}
              onPress={() => router.push('/note')}
            />
          </>
        )}
        <ConfirmButton
          label="Stop"
          icon="stop"
          variant="panel"
          style={styles.button}
          isBusy={isStopping}
          confirmation={isUnansweredLeg ? LEG_CONFIRMATION : TRIP_CONFIRMATION}
          onPress={stopTrip}
        />
      </Row>
    </TrackLayout>
  );
}

const styles = StyleSheet.create({ buttons: { flexWrap: 'wrap' }, button: { flexGrow: 1 } });
