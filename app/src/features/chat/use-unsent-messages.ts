import type { Message } from '@boat-logging/core/chat/message';
import type { NewMessage } from '@boat-logging/core/chat/routes';
import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';
import { differenceBy, intersectionBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { ApiError } from '../../api/errors';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { logFailure } from '../../runtime/log-failure';
import { sendMessage } from './actions';
import { deleteUnsentMessage, observeUnsentMessages } from './local-messages';

const MUTATION_KEY = ['sendMessage'];

export interface UnsentMessage {
  message: NewMessage;
  isSending: boolean;
  failureReason: string | undefined;
}

/** Sends messages, and lists those that are not among `sentMessages` yet. */
export function useUnsentMessages(threadId: string, sentMessages: Message[] | undefined) {
  const account = useAccount();
  const storedMessages = useQuery(observeUnsentMessages, threadId);
  const attempts = useMutationState<MutationState<void, Error, NewMessage>>({
    filters: { mutationKey: MUTATION_KEY },
  });
  const { mutate: submitMessage } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (message: NewMessage) => sendMessage(account, threadId, message),
    // The default would hold a message while offline, and send it when the connection returns.
    networkMode: 'always',
    // The user may have left the chat by the time that the request fails.
    onError: (_error, { kind }) => {
      const message = kind === 'assist' ? 'Not sent. Call on VHF 16' : 'Message not sent';
      account.services.showToast({ kind: 'error', message });
    },
  });

  // A message whose response was lost is confirmed by its arrival in the thread.
  useEffect(() => {
    for (const { id } of intersectionBy(storedMessages ?? [], sentMessages ?? [], getId)) {
      deleteUnsentMessage(account, threadId, id).catch(logFailure('deleteUnsentMessage'));
    }
  }, [account, threadId, storedMessages, sentMessages]);

  function describeMessage(message: NewMessage): UnsentMessage {
    const attempt = attempts.filter(({ variables }) => variables?.id === message.id).pop();
    const failureReason = attempt?.error instanceof ApiError ? attempt.error.message : undefined;
    return {
      message,
      isSending: attempt?.status === 'pending' || attempt?.status === 'success',
      failureReason,
    };
  }

  const unsentMessages = differenceBy(storedMessages ?? [], sentMessages ?? [], getId);
  return { unsentMessages: unsentMessages.map(describeMessage), submitMessage };
}

function getId({ id }: { id: string }): string {
  return id;
}
