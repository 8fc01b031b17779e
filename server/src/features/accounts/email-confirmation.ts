import { DatabaseError } from 'pg';
import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import type { accountRoutes } from '@boat-logging/core/accounts/routes';
import type { User } from '@boat-logging/core/accounts/user';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { countAttempt } from '../rate-limits/rate-limits';
import { getConfirmationLimits } from './account-limits';
import { createInvalidCodeError, issueCode, redeemCode } from './one-time-codes';
import type { UserRow } from './tables';
import { createEmailTakenError, getUserRow, lockUser, toUser, updateUser } from './users';

async function correctEmail(
  { database, clock }: ServerServices,
  userId: string,
  email: string,
): Promise<UserRow> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (user.email === email) return user;
      if (user.emailConfirmedAt !== null) {
        throw createFieldError('email', "Email can't be changed once it is confirmed");
      }
      return updateUser(transaction, userId, { email }, clock.now());
    });
  } catch (error) {
    const isTaken = error instanceof DatabaseError && error.constraint === 'users_email_unique';
    throw isTaken ? createEmailTakenError() : error;
  }
}

export async function requestEmailConfirmation(
  services: ServerServices,
  { body, userId, ipAddress }: RouteRequest<typeof accountRoutes.requestEmailConfirmation>,
): Promise<User> {
  await countAttempt(services, getConfirmationLimits(userId));
  const user = await correctEmail(services, userId, normalizeEmail(body.email));
  if (user.emailConfirmedAt === null) {
    await issueCode(services, { email: user.email, purpose: 'confirmEmail' }, ipAddress);
  }
  return toUser(user);
}

export async function confirmEmail(
  services: ServerServices,
  { body, userId }: RouteRequest<typeof accountRoutes.confirmEmail>,
): Promise<User> {
  const user = await getUserRow(services.database, userId);
  // A retry after a lost reply succeeds, although the first request consumed the code.
  if (user.emailConfirmedAt !== null) return toUser(user);
  await redeemCode(services, { email: user.email, purpose: 'confirmEmail' }, body.code);

  return services.database.transaction().execute(async (transaction) => {
    // The address may have been changed since the code was checked.
    const lockedUser = await lockUser(transaction, userId);
    if (lockedUser.email !== user.email) throw createInvalidCodeError();
    const now = services.clock.now();
    return toUser(await updateUser(transaction, userId, { emailConfirmedAt: now }, now));
  });
}
