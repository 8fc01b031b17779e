import { formatDate, formatTimeRange } from '@boat-logging/core/format/time';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { isTinyTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import type { Synced } from '../../store/records';
import { ConfirmButton } from '../../ui/confirm-button';
import { IconButton } from '../../ui/icon-button';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { ScrollScreen } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { observeBoat } from '../boats/queries';
import { createEndpointMarkers } from '../maps/markers';
import { TrackMap } from '../maps/track-map';
import { SyncStateLabel } from '../sync-status/sync-state-label';
import { deleteTrip } from './actions';
import { DiscardOffer } from './discard-offer';
import { TripFigures } from './trip-figures';
import { TripLoader } from './trip-loader';
import { useTripSegments } from './use-trip-segments';

function TripMap({ trip }: { trip: Trip }) {
  const segments = useTripSegments(trip);
  const markers = useMemo(
    () => [
      ...createEndpointMarkers(segments, 'Departure'),
      ...createEndpointMarkers(segments, 'Arrival'),
    ],
    [segments],
  );
  return <TrackMap segments={segments} markers={markers} style={{ aspectRatio: 4 / 3 }} />;
}

function TripHeading({ trip }: { trip: Synced<Trip> }) {
  const boat = useQuery(observeBoat, trip.boatId);
  const date = formatDate(getLocalDate(trip.startedAt, trip.timezone));
  return (
    <SectionBody>
      <Column>
        <Text role="heading" variant="title">
          {getTripTitle(trip)}
        </Text>
        <Text color="textMuted">{boat ? `${date} · ${boat.name}` : date}</Text>
      </Column>
      <Row gap="md" style={{ flexWrap: 'wrap' }}>
        <SyncStateLabel syncState={trip.syncState} />
        {trip.endReason === 'autostop' && <IconLabel icon="anchor" text="Ended by Auto-Stop" />}
      </Row>
      {trip.syncError !== null && (
        <Text variant="caption" color="alert">
          {trip.syncError}
        </Text>
      )}
      {trip.notes !== '' && <Text selectable>{trip.notes}</Text>}
    </SectionBody>
  );
}

function TripLog({ trip }: { trip: Trip }) {
  const times = formatTimeRange(trip.startedAt, trip.endedAt, trip.timezone);
  const { start, end } = getTripEndpoints(trip);
  const formatDay = (t: number) => formatDate(getLocalDate(t, trip.timezone));
  return (
    <Section title="Log">
      <ListRow
        title={`Departed ${start}`}
        subtitle={formatDay(trip.startedAt)}
        trailing={<Text variant="figureSmall">{times.from}</Text>}
      />
      <ListRow
        title={`Arrived ${end}`}
        subtitle={formatDay(trip.endedAt)}
        trailing={<Text variant="figureSmall">{times.to}</Text>}
      />
    </Section>
  );
}

function TripDetail({ trip }: { trip: Synced<Trip> }) {
  const account = useAccount();
  const isAuthor = trip.userId === account.userId;
  const [handleDelete] = useAction(async () => {
    await deleteTrip(account, trip.id);
    account.services.showToast({ kind: 'success', message: 'Trip deleted' });
    navigateBack('/logbook');
  });

  return (
    <ScrollScreen
      title="Trip"
      parentPath="/logbook"
      actions={
        isAuthor && (
          <IconButton
            label="Edit trip"
            icon="pencil-outline"
            onPress={() => router.push(`/trips/${trip.id}/edit`)}
          />
        )
      }
    >
      {isAuthor && isTinyTrip(trip) && <DiscardOffer tripId={trip.id} onDiscard={handleDelete} />}
      <TripMap trip={trip} />
      <TripHeading trip={trip} />
      <TripFigures trip={trip} />
      <TripLog trip={trip} />
      {isAuthor && (
        <Column padding="lg">
          <ConfirmButton
            label="Delete trip"
            variant="destructive"
            confirmation={{
              title: 'Delete this trip?',
              message: 'This deletes the trip and its track from every phone. It cannot be undone.',
              confirmLabel: 'Delete',
            }}
            onPress={handleDelete}
          />
        </Column>
      )}
    </ScrollScreen>
  );
}

export function TripDetailScreen() {
  return <TripLoader render={(trip) => <TripDetail trip={trip} />} />;
}
