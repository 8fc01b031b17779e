import { MINUTE_MS } from '../time/durations';
import type { Message } from './message';

export const EDIT_WINDOW_MINUTES = 15;

export function isEditable(message: Pick<Message, 'sentAt' | 'isDeleted'>, now: number): boolean {
  return !message.isDeleted && now - message.sentAt <= EDIT_WINDOW_MINUTES * MINUTE_MS;
}

/** Keeps the latest version of each message, whatever the order of arrival. Newest first. */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  for (const message of incoming) {
    const knownVersion = messagesById.get(message.id)?.version ?? 0;
    if (message.version > knownVersion) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}
