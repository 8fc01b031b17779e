import { formatCount } from '@boat-logging/core/format/count';
import type { Group } from '@boat-logging/core/groups/group';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { useServerQuery } from '../../hooks/use-server-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { FlotillaPicture } from '../community/flotilla-picture';
import { MemberBadge } from '../members/member-badge';

function GroupRow({ group }: { group: Group }) {
  const sharing = group.isPositionShared && group.boatId ? 'Sees your position' : 'Position off';
  return (
    <ListRow
      title={group.name}
      subtitle={`${formatCount(group.memberCount, 'member')} · ${sharing}`}
      leading={<MemberBadge name={group.name} />}
      onPress={() => router.push(`/groups/${group.id}`)}
    />
  );
}

function NoGroupsState() {
  return (
    <EmptyState
      illustration={<FlotillaPicture />}
      title="Sail in company"
      message="A group puts a flotilla, a club or a few friends on one map, with a chat of their own."
    />
  );
}

export function GroupsView() {
  const query = useServerQuery(groupRoutes.getGroups, {});
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryState query={query}>
        {({ groups }) =>
          groups.length === 0 ? (
            <NoGroupsState />
          ) : (
            groups.map((group) => <GroupRow key={group.id} group={group} />)
          )
        }
      </QueryState>
      <Row isWrapping gap="md" padding="lg" style={styles.actions}>
        <Button
          label="Join with code"
          variant="secondary"
          onPress={() => router.push('/groups/join')}
          style={styles.button}
        />
        <Button
          label="New group"
          icon="plus"
          onPress={() => router.push('/groups/new')}
          style={styles.button}
        />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { marginTop: 'auto' },
  button: { flexGrow: 1 },
});
