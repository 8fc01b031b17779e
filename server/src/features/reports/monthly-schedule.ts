import { DAY_MS } from '@boat-logging/core/time/durations';
import { getLocalMonth } from '@boat-logging/core/time/calendar';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import type { UserRow } from '../accounts/tables';
import { enqueueMail } from '../mail-queue/enqueue-mail';
import type { QueuedMail } from '../mail-queue/queued-mail';
import { getMonthlyDueAt, SYNC_DELAY_MS } from './due-times';

/** The months in which a period starts or ends in any time zone, since a user's zone can change. */
function getCandidateMonths({
  startedAt,
  endedAt,
}: Pick<Trip, 'startedAt' | 'endedAt'>): Set<string> {
  const times = [startedAt, endedAt].flatMap((t) => [t - DAY_MS, t + DAY_MS]);
  return new Set(times.map((t) => getLocalMonth(t, 'UTC')));
}

async function enqueueMonthlyMail(
  transaction: DatabaseTransaction,
  userId: string,
  month: string,
  dueAt: number,
): Promise<void> {
  await enqueueMail(transaction, {
    userId,
    kind: 'monthlyReport',
    payload: { month },
    idempotencyKey: month,
    dueAt,
  });
}

/**
 * Queues a report for each member of the trip's boat. The setting is read when the mail is due,
 * because a member can turn the email on later in the month.
 */
export async function scheduleMonthlyMails(
  transaction: DatabaseTransaction,
  trip: Trip,
  now: number,
): Promise<void> {
  const members = await transaction
    .selectFrom('boatMembers')
    .innerJoin('users', 'users.id', 'boatMembers.userId')
    .select(['userId', 'timezone'])
    .where('boatId', '=', trip.boatId)
    .where('leftAt', 'is', null)
    .orderBy('userId')
    .execute();
  for (const { userId, timezone } of members) {
    for (const month of getCandidateMonths(trip)) {
      const dueAt = Math.max(getMonthlyDueAt(month, timezone), now + SYNC_DELAY_MS);
      await enqueueMonthlyMail(transaction, userId, month, dueAt);
    }
  }
}

/** Queues the report of the month in which `user` joins a boat, whose trips may all be earlier. */
export async function scheduleJoiningMonthMail(
  transaction: DatabaseTransaction,
  user: UserRow,
  now: number,
): Promise<void> {
  for (const month of getCandidateMonths({ startedAt: now, endedAt: now })) {
    const dueAt = getMonthlyDueAt(month, user.timezone);
    if (dueAt > now) await enqueueMonthlyMail(transaction, user.id, month, dueAt);
  }
}

/** Moves the reports that have had no attempt to the current time zone of `user`. */
export async function rescheduleMonthlyMails(
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<void> {
  const mails = await transaction
    .selectFrom('queuedMails')
    .select(['id', 'payload'])
    .where((eb) => eb.and({ userId: user.id, kind: 'monthlyReport', attemptCount: 0 }))
    .$narrowType<Pick<QueuedMail<'monthlyReport'>, 'payload'>>()
    .execute();
  for (const { id, payload } of mails) {
    const dueAt = getMonthlyDueAt(payload.month, user.timezone);
    await transaction.updateTable('queuedMails').set({ dueAt }).where('id', '=', id).execute();
  }
}
