import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useMemo } from 'react';
import { useServerQuery } from '../../hooks/use-server-query';
import type { ChatAddress } from './chat-address';

export type IdKind = 'thread' | 'peer';

/** Loads the thread with that `id`, or the direct thread with the peer who has it. */
export function useThread(id: string, idKind: IdKind) {
  const isPeerId = idKind === 'peer';
  const idQuery = useServerQuery(chatRoutes.openDirectThread, isPeerId ? { params: { id } } : null);
  const threadId = isPeerId ? idQuery.data?.threadId : id;
  const detailsQuery = useServerQuery(
    chatRoutes.getThread,
    threadId === undefined ? null : { params: { id: threadId } },
  );
  const thread = detailsQuery.data;
  const peerId = thread?.peer?.id;
  const address = useMemo<ChatAddress>(
    () => (isPeerId ? { threadId, peerId: id } : { threadId: id, peerId }),
    [isPeerId, id, threadId, peerId],
  );
  return { address, thread, query: threadId === undefined ? idQuery : detailsQuery };
}
