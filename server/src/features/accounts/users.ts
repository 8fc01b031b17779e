import { randomUUID } from 'node:crypto';
import { AUTO_STOP_MINUTES, type User } from '@boat-logging/core/accounts/user';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { createFieldError, type RequestError } from '../../http/request-error';
import { rescheduleMonthlyMails } from '../reports/monthly-schedule';
import { rescheduleNightlyMails, scheduleEarlierTrips } from '../reports/nightly-schedule';
import { lockScope, recordChange } from '../sync/scopes';
import type { UserRow } from './tables';

type NewUser = Pick<UserRow, 'email' | 'passwordHash' | 'createdAt'> &
  Partial<Pick<UserRow, 'displayName' | 'timezone'>>;

export function createEmailTakenError(): RequestError {
  const message = 'This email already has an account';
  return createFieldError('email', message, { statusCode: 409, code: 'email_taken' });
}

export function toUser(row: UserRow): User {
  const isEmailConfirmed = row.emailConfirmedAt !== null;
  return {
    id: row.id,
    email: row.email,
    isEmailConfirmed,
    createdAt: row.createdAt,
    displayName: row.displayName,
    visibility: row.visibility,
    // An unconfirmed address may be a stranger's, who must not receive the log by default.
    nightlyEmail: row.nightlyEmail ?? isEmailConfirmed,
    autoStop: row.autoStop,
    autoStopMinutes: row.autoStopMinutes,
    standby: row.standby,
    units: row.units,
    timezone: row.timezone,
  };
}

export async function loadUsers(database: Database, ids: string[]): Promise<User[]> {
  const rows = await database.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  return rows.map(toUser);
}

export function getUserRow(database: Database, id: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findUserRowById(database: Database, id: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findUserRowByEmail(
  database: Database,
  email: string,
): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Every change to a user is made under the lock of the user's scope. Returns the current row. */
export async function lockUser(transaction: DatabaseTransaction, id: string): Promise<UserRow> {
  await lockScope(transaction, id);
  return getUserRow(transaction, id);
}

/** Returns undefined if `email` already has an account. */
export async function insertUser(
  transaction: DatabaseTransaction,
  { displayName = '', timezone = 'UTC', ...newUser }: NewUser,
): Promise<UserRow | undefined> {
  const row = await transaction
    .insertInto('users')
    .values({
      ...newUser,
      id: randomUUID(),
      displayName: displayName.trim(),
      timezone,
      visibility: 'hidden',
      units: 'nautical',
      autoStop: true,
      autoStopMinutes: AUTO_STOP_MINUTES.default,
      standby: true,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  await lockScope(transaction, row.id);
  await recordChange(transaction, { scopeId: row.id, entity: 'user', entityId: row.id });
  return row;
}

/** Also updates the user's mail schedule. The caller holds the lock of the user's scope. */
export async function updateUser(
  transaction: DatabaseTransaction,
  id: string,
  values: Partial<UserRow>,
  now: number,
): Promise<UserRow> {
  const previous = await getUserRow(transaction, id);
  const isSubscribed = toUser({ ...previous, ...values }).nightlyEmail;
  const reportsEnabledAt = isSubscribed ? (previous.reportsEnabledAt ?? now) : null;
  const user = await transaction
    .updateTable('users')
    .set({ ...values, reportsEnabledAt })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordChange(transaction, { scopeId: id, entity: 'user', entityId: id });

  if (isSubscribed && previous.reportsEnabledAt === null) {
    await scheduleEarlierTrips(transaction, user, now);
  }
  if (user.timezone !== previous.timezone) {
    await rescheduleNightlyMails(transaction, user);
    await rescheduleMonthlyMails(transaction, user);
  }
  return user;
}
