import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Mail } from '../../mail/mailer';
import type { ServerServices } from '../../services';
import {
  composeAllClearMail,
  composeDepartureMail,
  composeExtensionMail,
  composeOverdueMail,
} from '../float-plans/compose-mails';
import { composeMonthlyMail, composeNightlyMail } from '../reports/compose-mails';
import type { MailKind, QueuedMail } from './queued-mail';

export interface RetryPolicy {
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
  };
};

const REPORT_RETRY_POLICY: RetryPolicy = {
  maxRetriesAfterRejection: 3,
  firstDelayMs: 5 * MINUTE_MS,
  maxDelayMs: 30 * MINUTE_MS,
};

const FLOAT_PLAN_RETRY_POLICY: RetryPolicy = {
  maxRetriesAfterRejection: Infinity,
  firstDelayMs: MINUTE_MS,
  maxDelayMs: 10 * MINUTE_MS,
};

export const mailKinds: MailKinds = {
  nightlyReport: { composeMail: composeNightlyMail, retryPolicy: REPORT_RETRY_POLICY },
  monthlyReport: { composeMail: composeMonthlyMail, retryPolicy: REPORT_RETRY_POLICY },
  floatPlanDeparture: { composeMail: composeDepartureMail, retryPolicy: FLOAT_PLAN_RETRY_POLICY },
  floatPlanOverdue: { composeMail: composeOverdueMail, retryPolicy: FLOAT_PLAN_RETRY_POLICY },
  floatPlanExtension: { composeMail: composeExtensionMail, retryPolicy: FLOAT_PLAN_RETRY_POLICY },
  floatPlanAllClear: { composeMail: composeAllClearMail, retryPolicy: FLOAT_PLAN_RETRY_POLICY },
};
