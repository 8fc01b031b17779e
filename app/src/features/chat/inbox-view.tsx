import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { PagedList } from '../../ui/paged-list';
import { useLocalClock } from '../sharing/use-local-clock';
import { InboxRow } from './inbox-row';

export function InboxView() {
  const { api, services } = useAccount();
  const { now } = useLocalClock();
  const isOffline = useObservable(services.network.isOnline$) === false;
  const query = usePagedQuery([chatRoutes.getInbox.url], (cursor?: number) =>
    api.sendRequest(chatRoutes.getInbox, { query: { cursor } }),
  );

  return (
    <>
      {isOffline && query.data && (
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
