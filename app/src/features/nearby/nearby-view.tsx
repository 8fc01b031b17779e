import { formatCount } from '@boat-logging/core/format/count';
import { convertFromNautical, UNIT_DEFINITIONS } from '@boat-logging/core/format/units';
import { getCurrentVessels } from '@boat-logging/core/nearby/nearby';
import { round } from 'es-toolkit/math';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import { openDirectChat } from '../chat/open-chat';
import { ConnectionBanner } from '../community/connection-banner';
import { OfflineState } from '../community/offline-state';
import { useOwnPosition } from '../community/use-own-position';
import { useVesselClock } from '../community/use-vessel-clock';
import { VesselList } from '../community/vessel-list';
import { VesselMap } from '../community/vessel-map';
import { VesselRow } from '../community/vessel-row';
import { useFlags } from '../flags/use-flags';
import { LocationPrompt, useLocationPrompt } from '../location/location-prompt';
import { useIsDisconnected } from '../realtime/use-is-disconnected';
import { useNearbyVessels } from './use-nearby-vessels';
import { VisibilityBanner } from './visibility-banner';

/** More markers would cover each other and the chart. The list has every boat. */
const MAX_MARKER_COUNT = 20;

const openSearch = () => router.push('/find-boat');

function RadiusHeader({ vesselCount }: { vesselCount: number }) {
  const { units } = useUser();
  const radius = round(convertFromNautical(useFlags().nearbyRadiusNm, units), 1);
  const count = formatCount(vesselCount, 'boat');
  return (
    <SectionHeader
      title={`Within ${radius} ${UNIT_DEFINITIONS[units].distanceUnit}`}
      detail={
        vesselCount > MAX_MARKER_COUNT ? `${count}, nearest ${MAX_MARKER_COUNT} on the map` : count
      }
    />
  );
}

function NoVesselsRow() {
  return (
    <ListRow
      title="No public boats nearby"
      subtitle="They appear here as they come in range. You can also find a boat by name."
      leading={<Icon name="radar" color="accent" size={32} />}
      onPress={openSearch}
    />
  );
}

/** Says what the first list is waiting for. */
function PendingState({ hasPosition }: { hasPosition: boolean }) {
  const locationPrompt = useLocationPrompt({
    title: 'See who is on the water',
    message: 'With your location, public boats appear here with their distance and bearing.',
  });
  if (locationPrompt) {
    return <EmptyState icon="radar" {...locationPrompt} />;
  }
  return <LoadingState message={hasPosition ? 'Looking for boats' : 'Waiting for a GPS fix'} />;
}

export function NearbyView() {
  const now = useVesselClock();
  const ownPosition = useOwnPosition();
  const isDisconnected = useIsDisconnected();
  const receivedVessels = useNearbyVessels();
  const vessels = useMemo(
    () => receivedVessels && ownPosition && getCurrentVessels(receivedVessels, ownPosition, now),
    [receivedVessels, ownPosition, now],
  );
  const nearestVessels = useMemo(() => vessels?.slice(0, MAX_MARKER_COUNT) ?? [], [vessels]);

  // An empty list that is not live would wrongly say that no one is in range.
  if (isDisconnected && !vessels?.length) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <VisibilityBanner />
        <OfflineState subject="Nearby boats" />
      </ScrollView>
    );
  }
  return (
    <VesselList
      data={vessels}
      // Boats overtake each other. Keyed by id, their rows would be moved and measured each time.
      keyExtractor={(_vessel, index) => String(index)}
      renderItem={({ item }) => (
        <VesselRow
          vessel={item}
          origin={ownPosition}
          now={now}
          onPress={() => openDirectChat(item)}
        />
      )}
      ListHeaderComponent={
        <>
          <VisibilityBanner />
          {vessels && (
            <>
              <ConnectionBanner subject="positions" />
              <LocationPrompt reason="Nearby uses it to find the boats around you." />
              <VesselMap vessels={nearestVessels} ownPosition={ownPosition} now={now} />
              <RadiusHeader vesselCount={vessels.length} />
            </>
          )}
        </>
      }
      ListEmptyComponent={
        vessels ? <NoVesselsRow /> : <PendingState hasPosition={ownPosition !== undefined} />
      }
    />
  );
}
