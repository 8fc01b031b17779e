import { chatRoutes, type NewMessage } from '@boat-logging/core/chat/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Account } from '../../runtime/account';
import { logFailure } from '../../runtime/log-failure';
import { invalidateRoutes } from '../realtime/invalidate-routes';
import type { ChatAddress } from './chat-address';
import { deleteUnsentMessage, saveUnsentMessage } from './local-messages';
import { cacheMessage } from './message-cache';

/** Short, because someone who needs help must learn quickly that they have to use the radio. */
const ASSIST_TIMEOUT_MS = 10 * SECOND_MS;

async function getThreadId(
  { api, queryClient }: Account,
  address: ChatAddress,
  options: { timeoutMs?: number },
): Promise<string> {
  if (address.threadId !== undefined) return address.threadId;
  const route = chatRoutes.openDirectThread;
  const { threadId } = await api.sendRequest(route, { params: { id: address.peerId } }, options);
  // The open chat's own request may have used up its retries.
  void invalidateRoutes(queryClient, [route]);
  return threadId;
}

/** Makes one attempt. After a failure the message stays on the phone, and can be passed again. */
export async function sendMessage(
  account: Account,
  address: ChatAddress,
  message: NewMessage,
): Promise<void> {
  // A full disk must not keep a message from being sent.
  await saveUnsentMessage(account, address, message).catch(logFailure('saveUnsentMessage'));
  const options = message.kind === 'assist' ? { timeoutMs: ASSIST_TIMEOUT_MS } : {};
  const threadId = await getThreadId(account, address, options);
  const sentMessage = await account.api.sendRequest(
    chatRoutes.sendMessage,
    { params: { id: threadId }, body: message },
    options,
  );
  cacheMessage(account.queryClient, sentMessage);
  await deleteUnsentMessage(account, address, message.id).catch(logFailure('deleteUnsentMessage'));
}

export async function editMessage(
  { api, queryClient }: Account,
  id: string,
  body: string,
): Promise<void> {
  const message = await api.sendRequest(chatRoutes.editMessage, { params: { id }, body: { body } });
  cacheMessage(queryClient, message);
}

export async function deleteMessage({ api, queryClient }: Account, id: string): Promise<void> {
  cacheMessage(queryClient, await api.sendRequest(chatRoutes.deleteMessage, { params: { id } }));
}

export async function markRead(
  { api }: Account,
  threadId: string,
  sequence: number,
): Promise<void> {
  await api.sendRequest(chatRoutes.markRead, { params: { id: threadId }, body: { sequence } });
}
