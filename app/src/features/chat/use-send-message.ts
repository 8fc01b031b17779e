import type { NewMessage } from '@boat-logging/core/chat/routes';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../hooks/use-account';
import { sendMessage } from './actions';
import type { ChatAddress } from './chat-address';

export const SEND_MUTATION_KEY = ['sendMessage'];

export function useSendMessage(address: ChatAddress): (message: NewMessage) => void {
  const account = useAccount();
  const { mutate } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: (message: NewMessage) => sendMessage(account, address, message),
    // The default would hold a message while offline, and send it when the connection returns.
    networkMode: 'always',
    // The user may have left the chat by the time that the request fails.
    onError: (_error, { kind }) => {
      const message = kind === 'assist' ? 'Not sent. Call on VHF 16' : 'Message not sent';
      account.services.showToast({ kind: 'error', message });
    },
  });
  return mutate;
}
