import { formatCount } from '@boat-logging/core/format/count';
import type { Group } from '@boat-logging/core/groups/group';
import { sortByDistance } from '@boat-logging/core/nearby/nearby';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/use-account';
import { SectionHeader } from '../../ui/section';
import { ConnectionBanner } from '../community/connection-banner';
import { useOwnPosition } from '../community/use-own-position';
import { useVesselClock } from '../community/use-vessel-clock';
import { VesselList } from '../community/vessel-list';
import { VesselMap } from '../community/vessel-map';
import { LocationPrompt } from '../location/location-prompt';
import { GroupMemberRow } from './group-member-row';
import { InviteSection } from './invite-section';

export function GroupVessels({ group, vessels }: { group: Group; vessels: Vessel[] }) {
  const { userId } = useAccount();
  const paddingBottom = useSafeAreaInsets().bottom;
  const now = useVesselClock();
  const ownPosition = useOwnPosition();
  const sortedVessels = useMemo(() => {
    const [own, others] = partition(vessels, ({ id }) => id === userId);
    return [...own, ...(ownPosition ? sortByDistance(others, ownPosition) : others)];
  }, [vessels, userId, ownPosition]);

  return (
    <VesselList
      data={sortedVessels}
      renderItem={({ item }) => (
        <GroupMemberRow group={group} vessel={item} ownPosition={ownPosition} now={now} />
      )}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          <ConnectionBanner subject="positions" />
          {group.isPositionShared && group.boatId !== null && (
            <LocationPrompt reason="Without it, the group cannot see your boat on the map." />
          )}
          <VesselMap vessels={sortedVessels} ownPosition={ownPosition} now={now} />
          {group.memberCount === 1 && <InviteSection group={group} />}
          <SectionHeader title="Vessels" detail={formatCount(group.memberCount, 'member')} />
        </>
      }
    />
  );
}
