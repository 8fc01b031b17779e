import { getLocalDate } from '@boat-logging/core/time/time-zone';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { ServerServices } from '../../services';
import type { UserRow } from '../accounts/tables';
import { enqueueMail } from '../mail-queue/enqueue-mail';
import { getLocalDayStart, getNightlyDueAt, SYNC_DELAY_MS } from './due-times';
import type { TripMailRow } from './tables';

/** False while the email is off, and for a trip from before the day that it was turned on. */
export function shouldMailTrip(
  { reportsEnabledAt, timezone }: UserRow,
  trip: Pick<Trip, 'endedAt'>,
): boolean {
  return reportsEnabledAt !== null && trip.endedAt >= getLocalDayStart(reportsEnabledAt, timezone);
}

/** Does nothing for a trip that is already scheduled or mailed. */
export async function scheduleNightlyMail(
  transaction: DatabaseTransaction,
  skipper: UserRow,
  trip: Pick<Trip, 'id' | 'startedAt' | 'endedAt' | 'timezone'>,
  now: number,
): Promise<void> {
  if (!shouldMailTrip(skipper, trip)) return;
  const date = getLocalDate(trip.startedAt, trip.timezone);
  const notBefore = now + SYNC_DELAY_MS;
  const dueAt = Math.max(getNightlyDueAt(date, skipper.timezone), notBefore);
  await transaction
    .insertInto('tripMails')
    .values({ tripId: trip.id, userId: skipper.id, date, notBefore, dueAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Schedules the trips that synced earlier on the day that `skipper` turned the email on. */
export async function scheduleEarlierTrips(
  transaction: DatabaseTransaction,
  skipper: UserRow,
  now: number,
): Promise<void> {
  const trips = await transaction
    .selectFrom('trips')
    .select(['id', 'startedAt', 'endedAt', 'timezone'])
    .where('userId', '=', skipper.id)
    .where('origin', 'is distinct from', 'imported')
    .where('endedAt', '>=', getLocalDayStart(now, skipper.timezone))
    .execute();
  for (const trip of trips) await scheduleNightlyMail(transaction, skipper, trip, now);
}

/** Moves the waiting trips to 21:00 in the current time zone of `skipper`. */
export async function rescheduleNightlyMails(
  transaction: DatabaseTransaction,
  skipper: UserRow,
): Promise<void> {
  const rows = await transaction
    .selectFrom('tripMails')
    .selectAll()
    .where('userId', '=', skipper.id)
    .where('mailId', 'is', null)
    .orderBy('tripId')
    .execute();
  for (const { tripId, date, notBefore } of rows) {
    const dueAt = Math.max(getNightlyDueAt(date, skipper.timezone), notBefore);
    await transaction
      .updateTable('tripMails')
      .set({ dueAt })
      .where('tripId', '=', tripId)
      .execute();
  }
}

/** The mail and its claim on the day's waiting trips commit together: no trip is in two mails. */
async function enqueueNightlyMail(
  transaction: DatabaseTransaction,
  { userId, date, dueAt }: Pick<TripMailRow, 'userId' | 'date' | 'dueAt'>,
): Promise<void> {
  const rows = await transaction
    .selectFrom('tripMails')
    .select('tripId')
    .where((eb) => eb.and({ userId, date }))
    .where('mailId', 'is', null)
    .orderBy('tripId')
    .forUpdate()
    .execute();
  if (rows.length === 0) return;
  const mailId = await enqueueMail(transaction, {
    userId,
    kind: 'nightlyReport',
    payload: { date },
    idempotencyKey: null,
    dueAt,
  });
  await transaction
    .updateTable('tripMails')
    .set({ mailId })
    .where('tripId', '=', matchAnyId(rows.map((row) => row.tripId)))
    .execute();
}

export async function enqueueNightlyMails({ database, clock }: ServerServices): Promise<void> {
  const dueDays = await database
    .selectFrom('tripMails')
    .select((eb) => ['userId', 'date', eb.fn.min<number>('dueAt').as('dueAt')])
    .where('mailId', 'is', null)
    .where('dueAt', '<=', clock.now())
    .groupBy(['userId', 'date'])
    .execute();
  for (const day of dueDays) {
    await database.transaction().execute((transaction) => enqueueNightlyMail(transaction, day));
  }
}
