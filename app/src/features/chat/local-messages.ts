import type { NewMessage } from '@boat-logging/core/chat/routes';
import { compact, uniqBy } from 'es-toolkit/array';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Account } from '../../runtime/account';
import { defineLocalValue } from '../../store/local-value';
import type { ChatAddress } from './chat-address';

/** A chat's values are read under each of its known ids, and a write moves them to the first. */
function getIds({ threadId, peerId }: ChatAddress): string[] {
  return compact([threadId, peerId]);
}

/** Kept apart from the outbox, so that nothing but the user ever sends them again. */
function defineUnsentMessages(address: ChatAddress) {
  return getIds(address).map((id) => defineLocalValue<NewMessage[]>(`unsentMessages.${id}`, []));
}

function defineDrafts(address: ChatAddress) {
  return getIds(address).map((id) => defineLocalValue(`messageDraft.${id}`, ''));
}

/** The messages that the server has not confirmed, oldest first. */
export function observeUnsentMessages(
  { store }: Account,
  address: ChatAddress,
): Observable<NewMessage[]> {
  const lists = defineUnsentMessages(address).map((list) => list.observeValue(store));
  return combineLatest(lists).pipe(map((messages) => uniqBy(messages.flat(), ({ id }) => id)));
}

function updateUnsentMessages(
  { store }: Account,
  address: ChatAddress,
  update: (messages: NewMessage[]) => NewMessage[],
): Promise<void> {
  const lists = defineUnsentMessages(address);
  return store.runTransaction(async (transaction) => {
    const storedMessages = await Promise.all(lists.map((list) => list.getValue(transaction)));
    const messages = update(storedMessages.flat());
    lists.forEach((list, index) => list.setValue(transaction, index === 0 ? messages : []));
  });
}

export function saveUnsentMessage(account: Account, address: ChatAddress, message: NewMessage) {
  return updateUnsentMessages(account, address, (messages) => [
    ...messages.filter(({ id }) => id !== message.id),
    message,
  ]);
}

export function deleteUnsentMessage(account: Account, address: ChatAddress, messageId: string) {
  return updateUnsentMessages(account, address, (messages) =>
    messages.filter(({ id }) => id !== messageId),
  );
}

export function observeDraft({ store }: Account, address: ChatAddress): Observable<string> {
  const drafts = defineDrafts(address).map((draft) => draft.observeValue(store));
  return combineLatest(drafts).pipe(map((texts) => compact(texts).join('\n')));
}

export function saveDraft({ store }: Account, address: ChatAddress, text: string): Promise<void> {
  return store.runTransaction((transaction) =>
    defineDrafts(address).forEach((draft, index) =>
      draft.setValue(transaction, index === 0 ? text : ''),
    ),
  );
}
