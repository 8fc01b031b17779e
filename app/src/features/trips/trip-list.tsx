import { formatDate } from '@boat-logging/core/format/time';
import { router } from 'expo-router';
import { SectionList } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useObservable, useQuery } from '../../hooks/use-observable';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/section';
import { observeBoats } from '../boats/queries';
import { observeMembersByBoatId } from '../members/skipper-names';
import { usePullToSync } from '../sync-status/use-pull-to-sync';
import { TripRow } from './trip-row';
import { useLogbook } from './use-logbook';

const NO_TRIPS_TEXTS = {
  title: 'No trips yet',
  message: 'Tap Start as you cast off, and your first trip will be logged here.',
};
const FIRST_TRIP_TEXTS = {
  title: 'Your first trip is under way',
  message: 'It is being saved as you go, and appears here when it ends.',
};

function NoTripsState() {
  const activeTrip = useObservable(useAccount().recorder.activeTrip$);
  return (
    <EmptyState
      icon="book-open-variant-outline"
      {...(activeTrip ? FIRST_TRIP_TEXTS : NO_TRIPS_TEXTS)}
      action={{ label: 'Go to Track', onPress: () => router.navigate('/') }}
    />
  );
}

export function TripList() {
  const { days, loadNextPage } = useLogbook();
  const boats = useQuery(observeBoats);
  const membersByBoatId = useQuery(observeMembersByBoatId);
  const pullToSync = usePullToSync();
  return (
    <SectionList
      {...pullToSync}
      sections={days ?? []}
      renderSectionHeader={({ section }) => <SectionHeader title={formatDate(section.key)} />}
      renderItem={({ item }) => (
        <TripRow
          trip={item}
          context={boats?.find((boat) => boat.id === item.boatId)?.name}
          members={membersByBoatId?.[item.boatId]}
        />
      )}
      onEndReached={loadNextPage}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ flexGrow: 1 }}
      ListEmptyComponent={days ? NoTripsState : LoadingState}
    />
  );
}
