import type { Message } from '@boat-logging/core/chat/message';
import type { NewMessage } from '@boat-logging/core/chat/routes';
import { useMutationState, type MutationState } from '@tanstack/react-query';
import { differenceBy, intersectionBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { ApiError } from '../../api/errors';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { logFailure } from '../../runtime/log-failure';
import type { ChatAddress } from './chat-address';
import { deleteUnsentMessage, observeUnsentMessages } from './local-messages';
import { SEND_MUTATION_KEY } from './use-send-message';

export interface UnsentMessage {
  message: NewMessage;
  isSending: boolean;
  failureReason: string | undefined;
}

/** The chat's stored messages that are not among `sentMessages` yet. */
export function useUnsentMessages(
  address: ChatAddress,
  sentMessages: Message[] | undefined,
): UnsentMessage[] {
  const account = useAccount();
  const storedMessages = useQuery(observeUnsentMessages, address);
  const attempts = useMutationState<MutationState<void, Error, NewMessage>>({
    filters: { mutationKey: SEND_MUTATION_KEY },
  });

  // A message whose response was lost is confirmed by its arrival in the thread.
  useEffect(() => {
    for (const { id } of intersectionBy(storedMessages ?? [], sentMessages ?? [], getId)) {
      deleteUnsentMessage(account, address, id).catch(logFailure('deleteUnsentMessage'));
    }
  }, [account, address, storedMessages, sentMessages]);

  function describeMessage(message: NewMessage): UnsentMessage {
    const attempt = attempts.filter(({ variables }) => variables?.id === message.id).pop();
    const failureReason = attempt?.error instanceof ApiError ? attempt.error.message : undefined;
    return {
      message,
      isSending: attempt?.status === 'pending' || attempt?.status === 'success',
      failureReason,
    };
  }

  return differenceBy(storedMessages ?? [], sentMessages ?? [], getId).map(describeMessage);
}

function getId({ id }: { id: string }): string {
  return id;
}
