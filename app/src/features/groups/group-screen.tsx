import { groupRoutes } from '@boat-logging/core/groups/routes';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { hasStatusCode } from '../../api/errors';
import { useQuery } from '../../hooks/use-observable';
import { useServerQuery } from '../../hooks/use-server-query';
import type { Account } from '../../runtime/account';
import { HeaderButton } from '../../ui/header-button';
import { HeaderTabs } from '../../ui/header-tabs';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { openThread } from '../chat/open-chat';
import { PositionPublishing } from '../community/position-publishing';
import { GroupDetails } from './group-details';
import { GroupVessels } from './group-vessels';

const VIEW_NAMES = ['Map', 'Details'] as const;

function observeGroupVessels({ realtime }: Account, groupId: string) {
  return realtime.observeVessels({ channel: `group:${groupId}` });
}

export function GroupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('Map');
  const query = useServerQuery(groupRoutes.getGroup, { params: { id } });
  const liveVessels = useQuery(observeGroupVessels, id);
  const title = query.data?.group.name ?? 'Group';
  return (
    <Screen
      title={title}
      parentPath="/community"
      actions={
        !hasStatusCode(query.error, 403, 404) && (
          <HeaderButton label="Chat" icon="forum-outline" onPress={() => openThread(id, title)} />
        )
      }
    >
      <QueryState query={query}>
        {({ group, vessels }) => (
          <>
            <HeaderTabs
              label="Group view"
              options={VIEW_NAMES}
              value={viewName}
              onChange={setViewName}
            />
            <PositionPublishing />
            {viewName === 'Map' ? (
              <GroupVessels group={group} vessels={liveVessels ?? vessels} />
            ) : (
              <GroupDetails group={group} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
