import { formatCount } from '@boat-logging/core/format/count';
import type { Group } from '@boat-logging/core/groups/group';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import { router, useLocalSearchParams } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { useServerQuery } from '../../hooks/use-server-query';
import type { Account } from '../../runtime/account';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { Section, SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../community/connection-banner';
import { useOwnPosition } from '../community/use-own-position';
import { usePublishWhileFocused } from '../community/use-publish-while-focused';
import { useVesselClock } from '../community/use-vessel-clock';
import { VesselMap } from '../community/vessel-map';
import { LocationPrompt } from '../location/location-prompt';
import { PublishingStatus } from '../sharing/publishing-status';
import { GroupMemberRow } from './group-member-row';
import { InviteSection } from './invite-section';
import { LeaveGroupButton } from './leave-group-button';
import { MembershipSection } from './membership-section';
import { useGroupUpdates } from './use-group-updates';

function observeGroupVessels({ realtime }: Account, groupId: string) {
  return realtime.observeVessels({ channel: `group:${groupId}` });
}

function GroupContent({ group, fetchedVessels }: { group: Group; fetchedVessels: Vessel[] }) {
  usePublishWhileFocused();
  const now = useVesselClock();
  const ownPosition = useOwnPosition();
  const vessels = useQuery(observeGroupVessels, group.id) ?? fetchedVessels;
  const isOnlyMember = group.memberCount === 1;

  return (
    <ScreenScrollView>
      <ConnectionBanner />
      {group.isPositionShared && group.boatId !== null && (
        <LocationPrompt reason="Without it, the group cannot see your boat on the map." />
      )}
      <VesselMap vessels={vessels} ownPosition={ownPosition} now={now} />
      {isOnlyMember && <InviteSection group={group} />}
      <ListRow
        title="Group chat"
        leading={<Icon name="forum-outline" color="accent" />}
        onPress={() => router.navigate(`/chat/${group.id}`)}
      />
      <Section title="Vessels" detail={formatCount(group.memberCount, 'member')}>
        {vessels.map((vessel) => (
          <GroupMemberRow
            key={vessel.id}
            group={group}
            vessel={vessel}
            ownPosition={ownPosition}
            now={now}
          />
        ))}
      </Section>
      {group.description !== '' && (
        <Section title="About">
          <SectionBody>
            <Text selectable>{group.description}</Text>
          </SectionBody>
        </Section>
      )}
      {!isOnlyMember && <InviteSection group={group} />}
      <MembershipSection group={group} />
      <Column padding="lg">
        <LeaveGroupButton group={group} />
      </Column>
    </ScreenScrollView>
  );
}

export function GroupScreen() {
  useGroupUpdates();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerQuery(groupRoutes.getGroup, { params: { id } });
  return (
    <Screen title={query.data?.group.name ?? 'Group'} parentPath="/community">
      <PublishingStatus />
      <QueryState query={query}>
        {({ group, vessels }) => <GroupContent group={group} fetchedVessels={vessels} />}
      </QueryState>
    </Screen>
  );
}
