import type { NewMessage } from '@boat-logging/core/chat/routes';
import type { Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { defineLocalValue } from '../../store/local-value';

// Kept apart from the outbox, so that nothing but the user ever sends them again.
const defineUnsentMessages = (threadId: string) =>
  defineLocalValue<NewMessage[]>(`unsentMessages.${threadId}`, []);
const defineDraft = (threadId: string) => defineLocalValue(`messageDraft.${threadId}`, '');

/** The messages that the server has not confirmed, oldest first. */
export function observeUnsentMessages(
  { store }: Account,
  threadId: string,
): Observable<NewMessage[]> {
  return defineUnsentMessages(threadId).observeValue(store);
}

function updateUnsentMessages(
  { store }: Account,
  threadId: string,
  update: (messages: NewMessage[]) => NewMessage[],
): Promise<void> {
  const { getValue, setValue } = defineUnsentMessages(threadId);
  return store.runTransaction(async (transaction) =>
    setValue(transaction, update(await getValue(transaction))),
  );
}

export function saveUnsentMessage(account: Account, threadId: string, message: NewMessage) {
  return updateUnsentMessages(account, threadId, (messages) => [
    ...messages.filter(({ id }) => id !== message.id),
    message,
  ]);
}

export function deleteUnsentMessage(account: Account, threadId: string, messageId: string) {
  return updateUnsentMessages(account, threadId, (messages) =>
    messages.filter(({ id }) => id !== messageId),
  );
}

export function observeDraft({ store }: Account, threadId: string): Observable<string> {
  return defineDraft(threadId).observeValue(store);
}

export function saveDraft({ store }: Account, threadId: string, text: string): Promise<void> {
  return store.runTransaction((transaction) => defineDraft(threadId).setValue(transaction, text));
}
