import { chatRoutes } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { useAccount } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { PagedList } from '../../ui/paged-list';
import { useIsDisconnected } from '../community/connection-banner';
import { InboxRow } from './inbox-row';

export function InboxView() {
  const { api } = useAccount();
  const now = useNow(MINUTE_MS);
  const isDisconnected = useIsDisconnected();
  const query = usePagedQuery([chatRoutes.getInbox.url], (cursor?: number) =>
    api.sendRequest(chatRoutes.getInbox, { query: { cursor } }),
  );

  return (
    <>
      {isDisconnected && query.data && (
        <Banner
          isAlert
          icon="access-point-off"
          title="Offline"
          message="New messages arrive when you have a signal."
        />
      )}
      <PagedList
        query={query}
        renderItem={({ item }) => <InboxRow entry={item} now={now} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<Icon name="message-text-outline" size={56} />}
            title="No messages yet"
            message="Tap a boat in Nearby to say hello, or open a group's chat."
          />
        }
      />
    </>
  );
}
