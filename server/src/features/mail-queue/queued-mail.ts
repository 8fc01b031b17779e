import type { MemberNotice } from '../members/mail/notice-mail';

export type FloatPlanMailKind =
  'floatPlanDeparture' | 'floatPlanOverdue' | 'floatPlanExtension' | 'floatPlanAllClear';

/** What each kind of mail needs in order to be composed when it is sent. */
interface MailPayloads extends Record<FloatPlanMailKind, { linkId: string; dueAt: number }> {
  floatPlanCancellation: { linkId: string; recipient: 'skipper' | 'contact' };
  nightlyReport: { date: string };
  monthlyReport: { month: string };
  /** `actorId` is the user who made the change. A stored notice may lack it. */
  memberNotice: MemberNotice & { actorId?: string };
  abuseReport: { reportId: string };
}

export type MailKind = keyof MailPayloads;

export interface QueuedMail<Kind extends MailKind = MailKind> {
  id: string;
  /** The user that the mail is to or about. */
  userId: string;
  kind: Kind;
  payload: MailPayloads[Kind];
  /** Unique per user and kind, unless it is null. */
  idempotencyKey: string | null;
  status: 'pending' | 'sent' | 'skipped';
  /** Sent ahead of all other mail that is due. */
  isUrgent: boolean;
  /** The time of the next attempt, on `clock`. */
  dueAt: number;
  /** No other process attempts the mail before this time, on `realClock`. */
  leaseExpiresAt: number;
  attemptCount: number;
  rejectionCount: number;
}
