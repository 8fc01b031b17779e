import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useEffect } from 'react';
import { filter } from 'rxjs';
import { useAccount } from '../../hooks/use-account';
import { useServerQuery } from '../../hooks/use-server-query';

/** The live number of unread messages. While mounted, it also keeps the Inbox up to date. */
export function useUnreadCount(): number {
  const { realtime, queryClient } = useAccount();

  useEffect(() => {
    const subscription = realtime
      .observeChannel('user')
      .pipe(filter(({ type }) => type !== 'scopeChanged'))
      .subscribe(() => {
        void queryClient.invalidateQueries({ queryKey: [chatRoutes.getUnreadCount.url] });
        void queryClient.invalidateQueries({ queryKey: [chatRoutes.getInbox.url] });
      });
    return () => subscription.unsubscribe();
  }, [realtime, queryClient]);

  return useServerQuery(chatRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;
}
