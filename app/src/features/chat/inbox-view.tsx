import { chatRoutes } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { ConnectionBanner } from '../community/connection-banner';
import { InboxRow } from './inbox-row';

export function InboxView() {
  const { api } = useAccount();
  const now = useNow(MINUTE_MS);
  const query = usePagedQuery([chatRoutes.getInbox.url], (cursor?: number) =>
    api.sendRequest(chatRoutes.getInbox, { query: { cursor } }),
  );

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <InboxRow entry={item} now={now} />}
      ListHeaderComponent={<ConnectionBanner subject="messages" />}
      ListEmptyComponent={
        <EmptyState
          icon="message-text-outline"
          title="No messages yet"
          message="Tap a boat in Nearby to say hello, or find one by its name."
          action={{ label: 'Find a boat', onPress: () => router.push('/find-boat') }}
        />
      }
    />
  );
}
