import { formatCount } from '@boat-logging/core/format/count';
import { convertFromNautical, UNIT_DEFINITIONS } from '@boat-logging/core/format/units';
import { getCurrentVessels } from '@boat-logging/core/nearby/nearby';
import { round } from 'es-toolkit/math';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import { ConnectionBanner, useIsDisconnected } from '../community/connection-banner';
import { openDirectChat } from '../community/open-direct-chat';
import { useOwnPosition } from '../community/use-own-position';
import { useVesselClock } from '../community/use-vessel-clock';
import { VesselMap } from '../community/vessel-map';
import { VesselRow } from '../community/vessel-row';
import { useFlags } from '../flags/use-flags';
import { LocationPrompt, useLocationPrompt } from '../location/location-prompt';
import { useNearbyVessels } from './use-nearby-vessels';
import { VisibilityBanner } from './visibility-banner';

const openSearch = () => router.push('/find-boat');

function RadiusHeader({ vesselCount }: { vesselCount: number }) {
  const { units } = useUser();
  const radius = round(convertFromNautical(useFlags().nearbyRadiusNm, units), 1);
  return (
    <SectionHeader
      title={`Within ${radius} ${UNIT_DEFINITIONS[units].distanceUnit}`}
      detail={formatCount(vesselCount, 'boat')}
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
  if (useIsDisconnected()) {
    return (
      <EmptyState
        illustration={<Icon name="access-point-off" size={56} />}
        title="You are offline"
        message="Nearby boats appear as soon as you have a signal. To raise one now, use VHF."
      />
    );
  }
  if (locationPrompt) {
    return (
      <EmptyState
        illustration={<Icon name="radar" color="accent" size={56} />}
        {...locationPrompt}
      />
    );
  }
  return <LoadingState message={hasPosition ? 'Looking for boats' : 'Waiting for a GPS fix'} />;
}

export function NearbyView() {
  const now = useVesselClock();
  const ownPosition = useOwnPosition();
  const receivedVessels = useNearbyVessels();
  const vessels = useMemo(
    () => receivedVessels && ownPosition && getCurrentVessels(receivedVessels, ownPosition, now),
    [receivedVessels, ownPosition, now],
  );

  return (
    <FlatList
      data={vessels}
      renderItem={({ item }) => (
        <VesselRow
          vessel={item}
          origin={ownPosition}
          now={now}
          onPress={() => openDirectChat(item.id)}
        />
      )}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        <>
          <VisibilityBanner />
          {vessels && (
            <>
              <ConnectionBanner />
              <LocationPrompt reason="Nearby uses it to find the boats around you." />
              <VesselMap vessels={vessels} ownPosition={ownPosition} now={now} />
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
