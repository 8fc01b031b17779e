import { blockRoutes } from '@boat-logging/core/blocks/routes';
import { formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { ScrollScreen } from '../../ui/screen';
import { ProfileBadge } from '../profiles/profile-badge';
import { BlockButton } from './block-button';

function BlockedList({ profiles }: { profiles: Profile[] }) {
  if (profiles.length === 0) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        title="No one is blocked"
        message="You can block anyone from their chat or their profile."
      />
    );
  }
  return profiles.map((profile) => (
    <ListRow
      key={profile.id}
      title={formatNameAndBoat(profile)}
      leading={<ProfileBadge profile={profile} />}
      trailing={<BlockButton profile={profile} isBlocked />}
    />
  ));
}

export function BlockedScreen() {
  const query = useServerQuery(blockRoutes.getBlockedUsers, {});
  return (
    <ScrollScreen title="Blocked Boaters" parentPath="/settings">
      <QueryState query={query}>{({ profiles }) => <BlockedList profiles={profiles} />}</QueryState>
    </ScrollScreen>
  );
}
