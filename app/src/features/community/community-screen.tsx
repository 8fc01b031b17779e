import { router } from 'expo-router';
import { useState } from 'react';
import { HeaderTabs } from '../../ui/header-tabs';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { InboxView } from '../chat/inbox-view';
import { useUnreadCount } from '../chat/use-unread-count';
import { FeedHeaderActions } from '../feed/feed-header-actions';
import { FeedView } from '../feed/feed-view';
import { useFlags } from '../flags/use-flags';
import { GroupsView } from '../groups/groups-view';
import { NearbyView } from '../nearby/nearby-view';
import { usePushPermission } from '../push/use-push-permission';
import { PositionPublishing } from './position-publishing';

const VIEW_NAMES = ['Nearby', 'Inbox', 'Groups', 'Feed'] as const;
const VIEWS = { Nearby: NearbyView, Inbox: InboxView, Groups: GroupsView, Feed: FeedView };

export function CommunityScreen() {
  usePushPermission();
  const { feedEnabled } = useFlags();
  const unreadCount = useUnreadCount();
  const [selectedName, setSelectedName] = useState<keyof typeof VIEWS>('Nearby');

  const viewNames = VIEW_NAMES.filter((name) => name !== 'Feed' || feedEnabled);
  const viewName = viewNames.includes(selectedName) ? selectedName : 'Nearby';
  const SelectedView = VIEWS[viewName];
  return (
    <Screen
      title="Community"
      actions={
        viewName === 'Feed' ? (
          <FeedHeaderActions />
        ) : (
          <IconButton
            label="Find a boat"
            icon="magnify"
            onPress={() => router.push('/find-boat')}
          />
        )
      }
    >
      <HeaderTabs
        label="Community view"
        options={viewNames}
        value={viewName}
        unreadCounts={{ Inbox: unreadCount }}
        onChange={setSelectedName}
      />
      <PositionPublishing />
      <SelectedView />
    </Screen>
  );
}
