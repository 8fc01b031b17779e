import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import type { accountRoutes, Session } from '@boat-logging/core/accounts/routes';
import type { Database } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, type RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { countAttempt, limitFailures } from '../rate-limits/rate-limits';
import { getPasswordLimits, getSignUpLimits } from './account-limits';
import { createInvalidCodeError, issueCode, redeemCode } from './one-time-codes';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, revokeUserSessions } from './sessions';
import {
  createEmailTakenError,
  findUserRowByEmail,
  insertUser,
  lockUser,
  updateUser,
} from './users';

export function createWrongPasswordError(message = 'Wrong email or password'): RequestError {
  return createFieldError('password', message, { statusCode: 401, code: 'invalid_credentials' });
}

/** Returns null for an unknown `email` as for a wrong `password`, and takes as long. */
export async function findUserByPassword(database: Database, email: string, password: string) {
  const user = await findUserRowByEmail(database, email);
  const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  return user && isCorrect ? user : null;
}

export async function signUp(
  services: ServerServices,
  { body, ipAddress }: RouteRequest<typeof accountRoutes.signUp>,
): Promise<Session> {
  await countAttempt(services, getSignUpLimits(ipAddress));
  const passwordHash = await hashPassword(body.password);
  return services.database.transaction().execute(async (transaction) => {
    const user = await insertUser(transaction, {
      email: normalizeEmail(body.email),
      passwordHash,
      displayName: body.displayName,
      timezone: body.timezone,
      createdAt: services.clock.now(),
    });
    if (!user) throw createEmailTakenError();
    return createSession(services, transaction, user);
  });
}

export function signInWithPassword(
  services: ServerServices,
  { body, ipAddress }: RouteRequest<typeof accountRoutes.signIn>,
): Promise<Session> {
  const email = normalizeEmail(body.email);
  return limitFailures(services, getPasswordLimits(email, ipAddress), async () => {
    const user = await findUserByPassword(services.database, email, body.password);
    if (!user) throw createWrongPasswordError();

    return services.database.transaction().execute(async (transaction) => {
      // A code sign-in may have revoked the password while it was being verified.
      const lockedUser = await lockUser(transaction, user.id);
      if (lockedUser.passwordHash !== user.passwordHash) throw createWrongPasswordError();
      return createSession(services, transaction, lockedUser);
    });
  });
}

/** Does not read the users table, so neither reply nor timing reveals who has an account. */
export function requestSignInCode(
  services: ServerServices,
  { body, ipAddress }: RouteRequest<typeof accountRoutes.requestSignInCode>,
): Promise<void> {
  return issueCode(services, { email: normalizeEmail(body.email), purpose: 'signIn' }, ipAddress);
}

/** Creates the account if the address has none. */
export async function signInWithCode(
  services: ServerServices,
  { body }: RouteRequest<typeof accountRoutes.signInWithCode>,
): Promise<Session> {
  const email = normalizeEmail(body.email);
  await redeemCode(services, { email, purpose: 'signIn' }, body.code);
  const passwordHash = body.newPassword === undefined ? null : await hashPassword(body.newPassword);
  const now = services.clock.now();

  return services.database.transaction().execute(async (transaction) => {
    await insertUser(transaction, { email, passwordHash, createdAt: now });
    const unlockedUser = await findUserRowByEmail(transaction, email);
    let user = unlockedUser && (await lockUser(transaction, unlockedUser.id));
    // An unconfirmed account can move to another address until it is locked.
    if (user?.email !== email) throw createInvalidCodeError();

    // Whoever created an unconfirmed account may not own its address, so their access ends.
    if (user.emailConfirmedAt === null || passwordHash !== null) {
      await revokeUserSessions(transaction, user.id);
      const emailConfirmedAt = user.emailConfirmedAt ?? now;
      user = await updateUser(transaction, user.id, { passwordHash, emailConfirmedAt }, now);
    }
    return createSession(services, transaction, user);
  });
}
