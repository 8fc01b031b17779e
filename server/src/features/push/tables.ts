import type { Generated } from 'kysely';

// All times are on `realClock`, because they are compared with those of the push service.

interface PushTokenRow {
  token: string;
  sessionId: string;
}

/** One notification for one device. */
interface QueuedPushRow {
  id: Generated<string>;
  token: string;
  senderId: string | null;
  contentId: string | null;
  title: string;
  body: string;
  path: string;
  isUrgent: boolean;
  /** The time of the next attempt. */
  dueAt: number;
  expiresAt: number;
  leaseExpiresAt: Generated<number>;
  attemptCount: Generated<number>;
}

/** An accepted push whose receipt has not been read. */
interface PushTicketRow {
  id: string;
  token: string;
  /** The time of the next request for the receipt. */
  dueAt: number;
  expiresAt: number;
}

export interface PushTables {
  pushTokens: PushTokenRow;
  queuedPushes: QueuedPushRow;
  pushTickets: PushTicketRow;
}
