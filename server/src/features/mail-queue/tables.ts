import type { QueuedMail } from './queued-mail';

export interface MailQueueTables {
  queuedMails: QueuedMail;
}
