import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Database } from '../../database/connect';
import { RequestError } from '../../http/request-error';
import { enqueueMail } from '../mail-queue/enqueue-mail';
import type { FloatPlanMailKind } from '../mail-queue/queued-mail';
import type { ShareLinkRow } from '../sharing/tables';
import type { MutationContext } from '../sync/mutation-handlers';
import { getFloatPlan } from './float-plan';

export const FLOAT_PLAN_NOTICES_PER_DAY = 20;
/** A due time that syncs after it has passed can have its check-in next in the phone's outbox. */
const LATE_SYNC_DELAY_MS = 5 * MINUTE_MS;
const NOTICE_KINDS = ['floatPlanDeparture', 'floatPlanExtension'] as const;

async function enqueuePlanMail(
  { transaction }: MutationContext,
  link: ShareLinkRow,
  kind: FloatPlanMailKind,
  sendAt: number,
): Promise<void> {
  await enqueueMail(transaction, {
    userId: link.userId,
    kind,
    payload: { linkId: link.id, dueAt: getFloatPlan(link).dueAt },
    idempotencyKey: null,
    dueAt: sendAt,
    isUrgent: true,
  });
}

/** Every alert follows a notice, so this bounds all mail to contacts without limiting alerts. */
async function validateNoticeCount({ transaction, userId, now }: MutationContext): Promise<void> {
  const { noticeCount } = await transaction
    .selectFrom('queuedMails')
    .select((eb) => eb.fn.countAll<number>().as('noticeCount'))
    .where('userId', '=', userId)
    .where('kind', 'in', NOTICE_KINDS)
    .where('dueAt', '>', now - DAY_MS)
    .executeTakeFirstOrThrow();
  if (noticeCount < FLOAT_PLAN_NOTICES_PER_DAY) return;
  const message = 'Too many float plans in one day, tell your contact yourself';
  throw new RequestError({ statusCode: 429, code: 'rate_limited', message });
}

/** Tells the contact the due time of `link`. */
async function enqueueNotice(
  context: MutationContext,
  link: ShareLinkRow,
  kind: (typeof NOTICE_KINDS)[number],
): Promise<void> {
  await validateNoticeCount(context);
  const delayMs = getFloatPlan(link).dueAt < context.now ? LATE_SYNC_DELAY_MS : 0;
  await enqueuePlanMail(context, link, kind, context.now + delayMs);
}

function enqueueAlert(context: MutationContext, link: ShareLinkRow): Promise<void> {
  // One job run after a delayed notice, so that the contact reads the two in order.
  const earliestSendAt = context.now + LATE_SYNC_DELAY_MS + MINUTE_MS;
  const sendAt = Math.max(getFloatPlan(link).alertAt, earliestSendAt);
  return enqueuePlanMail(context, link, 'floatPlanOverdue', sendAt);
}

export function selectPendingAlerts(database: Database, link: Pick<ShareLinkRow, 'id' | 'userId'>) {
  return database
    .selectFrom('queuedMails')
    .select('id')
    .where((eb) => eb.and({ userId: link.userId, kind: 'floatPlanOverdue', status: 'pending' }))
    .where(sql`payload->>'linkId'`, '=', link.id);
}

/** An alert that a process has leased is left to its composer, which checks the plan again. */
async function cancelAlert({ transaction }: MutationContext, link: ShareLinkRow): Promise<void> {
  await transaction
    .deleteFrom('queuedMails')
    .where('id', 'in', selectPendingAlerts(transaction, link))
    .where('leaseExpiresAt', '=', 0)
    .execute();
}

export async function armFloatPlan(context: MutationContext, link: ShareLinkRow): Promise<void> {
  await enqueueNotice(context, link, 'floatPlanDeparture');
  await enqueueAlert(context, link);
}

/** `link` is the row as it was before `dueAt` replaced its due time. */
export async function extendFloatPlan(
  context: MutationContext,
  link: ShareLinkRow,
  dueAt: number,
): Promise<void> {
  const extendedLink = { ...link, dueAt };
  const isOverdue = link.alertedDueAt === link.dueAt;
  if (isOverdue) await enqueueNotice(context, extendedLink, 'floatPlanExtension');
  await cancelAlert(context, link);
  await enqueueAlert(context, extendedLink);
}

export async function closeFloatPlan(context: MutationContext, link: ShareLinkRow): Promise<void> {
  await cancelAlert(context, link);
  if (link.alertedDueAt !== null)
    await enqueuePlanMail(context, link, 'floatPlanAllClear', context.now);
}

/** Tells both parties that `link` was ended without a check-in, so that no alert will follow. */
export async function cancelFloatPlan(
  database: Database,
  link: ShareLinkRow,
  now: number,
): Promise<void> {
  for (const recipient of ['skipper', 'contact'] as const) {
    await enqueueMail(database, {
      userId: link.userId,
      kind: 'floatPlanCancellation',
      payload: { linkId: link.id, recipient },
      idempotencyKey: null,
      dueAt: now,
      isUrgent: true,
    });
  }
}
