import { chatRoutes, type NewMessage } from '@boat-logging/core/chat/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Account } from '../../runtime/account';
import { logFailure } from '../../runtime/log-failure';
import { deleteUnsentMessage, saveUnsentMessage } from './local-messages';
import { cacheMessage } from './message-cache';

/** Short, because someone who needs help must learn quickly that they have to use the radio. */
const ASSIST_TIMEOUT_MS = 10 * SECOND_MS;

/** Makes one attempt. After a failure the message stays on the phone, and can be passed again. */
export async function sendMessage(
  account: Account,
  threadId: string,
  message: NewMessage,
): Promise<void> {
  // A full disk must not keep a message from being sent.
  await saveUnsentMessage(account, threadId, message).catch(logFailure('saveUnsentMessage'));
  const sentMessage = await account.api.sendRequest(
    chatRoutes.sendMessage,
    { params: { id: threadId }, body: message },
    message.kind === 'assist' ? { timeoutMs: ASSIST_TIMEOUT_MS } : {},
  );
  cacheMessage(account.queryClient, sentMessage);
  await deleteUnsentMessage(account, threadId, message.id).catch(logFailure('deleteUnsentMessage'));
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
