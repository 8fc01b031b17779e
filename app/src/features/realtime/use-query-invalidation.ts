import type { Route } from '@boat-logging/core/api/route';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { groupRoutes } from '@boat-logging/core/groups/routes';
import type { ChannelEvent } from '@boat-logging/core/realtime/events';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import { invalidateRoutes } from './invalidate-routes';

const INBOX_ROUTES = [chatRoutes.getUnreadCount, chatRoutes.getInbox];
const INBOX_AND_GROUP_ROUTES = [...INBOX_ROUTES, groupRoutes.getGroups, groupRoutes.getGroup];

const OUTDATED_ROUTES: Partial<Record<ChannelEvent['type'], Route[]>> = {
  inboxChanged: INBOX_ROUTES,
  groupsChanged: INBOX_AND_GROUP_ROUTES,
  subscribed: INBOX_AND_GROUP_ROUTES,
};

/** Refetches the queries that an event of the user's own channel outdates. Mount it once. */
export function useQueryInvalidation(): void {
  const { realtime, queryClient } = useAccount();
  useEffect(() => {
    const subscription = realtime
      .observeChannel('user')
      .subscribe(({ type }) => void invalidateRoutes(queryClient, OUTDATED_ROUTES[type] ?? []));
    return () => subscription.unsubscribe();
  }, [realtime, queryClient]);
}
