import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Row } from '../../ui/layout';
import { AddPhotoButton } from '../photos/add-photo-button';
import type { ActiveTrip } from './active-trip';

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

export function RecordingButtons({ trip: { tripId, isUnansweredLeg } }: { trip: ActiveTrip }) {
  const { recorder, services } = useAccount();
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
    <Row gap="sm" padding="md">
      {!isUnansweredLeg && (
        <>
          <AddPhotoButton tripId={tripId} label="Photo" variant="panel" style={styles.button} />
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
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 0 } });
