import type { Generated, Selectable } from 'kysely';
import type { Message } from '@boat-logging/core/chat/message';

/** A thread has either a group or two users, whose ids are in ascending order. */
interface ThreadTable {
  id: string;
  groupId: string | null;
  firstUserId: string | null;
  secondUserId: string | null;
  /** Increases whenever a message is sent, edited or deleted. */
  version: Generated<number>;
}
export type ThreadRow = Selectable<ThreadTable>;

export interface MessageRow extends Omit<Message, 'sender'> {
  senderId: string;
}

/** Exists from the first message that the user sends or receives in the thread. */
interface InboxEntryTable {
  userId: string;
  threadId: string;
  groupId: string | null;
  lastSequence: number;
  readSequence: number;
  /** Renewed by every message. It orders the inbox and is its page cursor. */
  activityOrder: Generated<number>;
}

export interface ChatTables {
  threads: ThreadTable;
  messages: MessageRow;
  inboxEntries: InboxEntryTable;
}
