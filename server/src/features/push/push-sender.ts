export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The app's route to open when the notification is tapped. */
  path: string;
  isUrgent: boolean;
  /** How long the message is held for a device that is offline. */
  ttlMs: number;
}

export interface PushFailure {
  /** 'unregistered' means that the token no longer reaches a device. */
  status: 'retryable' | 'rejected' | 'unregistered';
  /** Contains no token, so it can be logged. */
  reason: string;
}

export type PushTicket = { status: 'accepted'; id: string } | PushFailure;
export type PushReceipt = { status: 'accepted' } | PushFailure;

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushSender {
  /** Resolves to one ticket per message, in order. Never rejects. */
  sendPushes: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** The receipts that are ready, by ticket id. */
  getReceipts: (ticketIds: string[]) => Promise<Record<string, PushReceipt>>;
}
