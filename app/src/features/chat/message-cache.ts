import type { RouteResponse } from '@boat-logging/core/api/route';
import type { Message } from '@boat-logging/core/chat/message';
import { mergeMessages } from '@boat-logging/core/chat/message-rules';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { filter, merge, type Subscription } from 'rxjs';
import type { Account } from '../../runtime/account';
import { invalidateRoutes } from '../realtime/invalidate-routes';

type MessagePage = RouteResponse<typeof chatRoutes.getMessages>;

export function getMessagesKey(threadId: string) {
  return [chatRoutes.getMessages.url, threadId];
}

async function refetchMessages(queryClient: QueryClient, threadId: string): Promise<void> {
  const queryKey = getMessagesKey(threadId);
  // Invalidation alone reuses an initial request in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Ignores a message that is older than every loaded page. */
function mergeIntoPages(pages: MessagePage[], message: Message): MessagePage[] {
  const targetPage = pages.find(({ nextCursor }) => message.sequence > (nextCursor ?? 0));
  return pages.map((page) =>
    page === targetPage ? { ...page, items: mergeMessages(page.items, [message]) } : page,
  );
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getMessagesKey(message.threadId);
  const data = queryClient.setQueryData<InfiniteData<MessagePage>>(
    queryKey,
    (current) => current && { ...current, pages: mergeIntoPages(current.pages, message) },
  );
  // A response in flight would overwrite the merged pages.
  if (!data || queryClient.isFetching({ queryKey }) > 0) {
    void refetchMessages(queryClient, message.threadId);
  }
}

/** Applies live messages to the cache, and refetches after a reconnection or a change of access. */
export function subscribeToThread(
  { realtime, queryClient }: Account,
  threadId: string,
): Subscription {
  const groupChange$ = realtime
    .observeChannel('user')
    .pipe(filter(({ type }) => type === 'groupsChanged'));
  return merge(realtime.observeChannel(`thread:${threadId}`), groupChange$).subscribe((event) => {
    if (event.type === 'messageChanged') {
      cacheMessage(queryClient, event.message);
    } else {
      void invalidateRoutes(queryClient, [chatRoutes.getThread]);
      void refetchMessages(queryClient, threadId);
    }
  });
}
