import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { logFailure } from '../../runtime/log-failure';
import { markRead } from './actions';
import { getMessagesKey, subscribeToThread } from './message-cache';

/** A thread's live messages, newest first. They are marked as read while the screen is visible. */
export function useMessages(threadId: string) {
  const account = useAccount();
  const { api, services, realtime } = account;
  const query = usePagedQuery(getMessagesKey(threadId), (cursor?: number) =>
    api.sendRequest(chatRoutes.getMessages, { params: { id: threadId }, query: { cursor } }),
  );

  useEffect(() => {
    const subscription = subscribeToThread(account, threadId);
    return () => subscription.unsubscribe();
  }, [account, threadId]);

  const isFocused = useIsFocused();
  const isForeground = useObservable(services.isForeground$);
  const isConnected = useObservable(realtime.isConnected$);
  const readSequence = isFocused && isForeground ? query.data?.[0]?.sequence : undefined;
  useEffect(() => {
    if (!isConnected || readSequence === undefined) return;
    markRead(account, threadId, readSequence).catch(logFailure('markRead'));
  }, [account, threadId, readSequence, isConnected]);

  return query;
}
