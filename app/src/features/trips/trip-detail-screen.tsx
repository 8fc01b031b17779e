import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { buildTimeline, decimateWeather } from '@boat-logging/core/trips/timeline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripTime } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import type { Synced } from '../../store/records';
import { IconButton } from '../../ui/icon-button';
import { SwitchRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SectionBody, SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { observeTripEntries } from '../log-entries/queries';
import { AddPhotoButton } from '../photos/add-photo-button';
import { PhotoViewer } from '../photos/photo-viewer';
import { DeleteTripButton } from './delete-trip-button';
import { RejectedTripBanner } from './rejected-trip-banner';
import { TimelineItemView } from './timeline-item-view';
import { TripActionsSheet } from './trip-actions-sheet';
import { DetailedFigures, MainFigures } from './trip-figures';
import { TripLoader } from './trip-loader';
import { TripMap } from './trip-map';
import { EmailOffer, TripOffer } from './trip-offers';
import { TripSummary } from './trip-summary';
import { useTripPoints } from './use-trip-points';

/** A photo's position comes from its time, so a trip without times has no pins. */
const NO_PHOTOS: never[] = [];

function getPhotos(entries: LogEntry[], trip: Trip) {
  const formatCaption = (t: number) =>
    trip.hasTimes === false ? 'Photo' : `Photo at ${formatTripTime(t, trip)}`;
  return entries.flatMap(({ t, content }) =>
    content.kind === 'photo' ? { id: content.photo.id, t, caption: formatCaption(t) } : [],
  );
}

function TripDetail({ trip }: { trip: Synced<Trip> }) {
  const insets = useSafeAreaInsets();
  const isAuthor = trip.userId === useAccount().userId;
  const isRejected = trip.syncState === 'rejected';
  const actionsSheet = useDisclosure();
  const points = useTripPoints(trip.id);
  const entries = useQuery(observeTripEntries, trip.id);
  const timeline = useMemo(() => buildTimeline(trip, entries ?? []), [trip, entries]);
  const shortTimeline = useMemo(() => decimateWeather(timeline), [timeline]);
  const [showsAllWeather, setShowsAllWeather] = useState(false);
  const photos = useMemo(() => getPhotos(entries ?? [], trip), [entries, trip]);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openSharing = () => router.push(`/trips/${trip.id}/share`);
  const openEditor = () => router.push(`/trips/${trip.id}/edit`);

  return (
    <Screen
      title="Trip"
      parentPath="/logbook"
      actions={
        <>
          {isAuthor && !isRejected && (
            <IconButton label="Share trip" icon="share-variant-outline" onPress={openSharing} />
          )}
          {isAuthor && <IconButton label="Edit trip" icon="pencil-outline" onPress={openEditor} />}
          <IconButton label="Trip actions" icon="dots-vertical" onPress={actionsSheet.open} />
        </>
      }
    >
      <FlatList
        focusable
        data={showsAllWeather ? timeline : shortTimeline}
        renderItem={({ item }) => (
          <TimelineItemView item={item} trip={trip} onOpenPhoto={setOpenPhotoId} />
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <>
            {isRejected && <RejectedTripBanner trip={trip} />}
            {isAuthor && <TripOffer trip={trip} points={points} />}
            <TripSummary trip={trip} />
            <TripMap
              trip={trip}
              points={points}
              photos={trip.hasTimes === false ? NO_PHOTOS : photos}
              onOpenPhoto={setOpenPhotoId}
            >
              <MainFigures trip={trip} />
            </TripMap>
            <DetailedFigures trip={trip} />
            {trip.notes !== '' && (
              <SectionBody>
                <Text selectable>{trip.notes}</Text>
              </SectionBody>
            )}
            {isAuthor && (
              <>
                <EmailOffer trip={trip} />
                <SectionBody>
                  <AddPhotoButton tripId={trip.id} label="Add photos" variant="secondary" />
                </SectionBody>
              </>
            )}
            {shortTimeline.length < timeline.length && (
              <SwitchRow
                title="Show every weather reading"
                value={showsAllWeather}
                onChange={setShowsAllWeather}
              />
            )}
            {timeline[0]?.type !== 'day' && <SectionHeader title="Log" />}
          </>
        }
        ListFooterComponent={isAuthor ? <DeleteTripButton tripId={trip.id} /> : null}
      />
      {actionsSheet.isOpen && <TripActionsSheet trip={trip} onClose={actionsSheet.close} />}
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Screen>
  );
}

export function TripDetailScreen() {
  return <TripLoader render={(trip) => <TripDetail trip={trip} />} />;
}
