import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import {
  composeAllClearMail,
  composeCancellationMail,
  composeDepartureMail,
  composeExtensionMail,
  composeOverdueMail,
} from '../float-plans/compose-mails';
import { clearRefusedContact, flagRefusedContact } from '../float-plans/refused-contact';
import { composeNoticeMail } from '../members/notices';
import { composeAbuseReportMail } from '../moderation/compose-mail';
import { composeMonthlyMail, composeNightlyMail } from '../reports/compose-mails';
import type { MailKind, QueuedMail } from './queued-mail';

interface RetryPolicy {
  /** Infinity retries until the mail is accepted. Other failures are always retried. */
  maxRetriesAfterRejection: number;
  /** Doubles with each attempt, up to `maxDelayMs`. */
  firstDelayMs: number;
  maxDelayMs: number;
}

type MailKinds = {
  [Kind in MailKind]: {
    /** Runs before every attempt. Null cancels the mail and frees its idempotency key. */
    composeMail: (services: ServerServices, queuedMail: QueuedMail<Kind>) => Promise<Mail | null>;
    retryPolicy: RetryPolicy;
    onRecipientRefused?: (services: ServerServices, queuedMail: QueuedMail<Kind>) => Promise<void>;
    onSent?: (services: ServerServices, queuedMail: QueuedMail<Kind>) => Promise<void>;
  };
};

const DEFAULT_RETRY_POLICY: RetryPolicy = {
  maxRetriesAfterRejection: 3,
  firstDelayMs: 5 * MINUTE_MS,
  maxDelayMs: 30 * MINUTE_MS,
};

const FLOAT_PLAN_DELIVERY = {
  retryPolicy: {
    maxRetriesAfterRejection: Infinity,
    firstDelayMs: MINUTE_MS,
    maxDelayMs: 10 * MINUTE_MS,
  },
  onRecipientRefused: flagRefusedContact,
  onSent: clearRefusedContact,
};

export const mailKinds: MailKinds = {
  nightlyReport: { composeMail: composeNightlyMail, retryPolicy: DEFAULT_RETRY_POLICY },
  monthlyReport: { composeMail: composeMonthlyMail, retryPolicy: DEFAULT_RETRY_POLICY },
  memberNotice: { composeMail: composeNoticeMail, retryPolicy: DEFAULT_RETRY_POLICY },
  abuseReport: { composeMail: composeAbuseReportMail, retryPolicy: DEFAULT_RETRY_POLICY },
  floatPlanDeparture: { composeMail: composeDepartureMail, ...FLOAT_PLAN_DELIVERY },
  floatPlanOverdue: { composeMail: composeOverdueMail, ...FLOAT_PLAN_DELIVERY },
  floatPlanExtension: { composeMail: composeExtensionMail, ...FLOAT_PLAN_DELIVERY },
  floatPlanAllClear: { composeMail: composeAllClearMail, ...FLOAT_PLAN_DELIVERY },
  floatPlanCancellation: {
    composeMail: composeCancellationMail,
    retryPolicy: FLOAT_PLAN_DELIVERY.retryPolicy,
  },
};
