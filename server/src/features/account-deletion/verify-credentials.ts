import type { DeletionCredentials } from '@boat-logging/core/account-deletion/routes';
import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { createNotFoundError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { getPasswordLimits } from '../accounts/account-limits';
import { issueCode, redeemCode } from '../accounts/one-time-codes';
import { createWrongPasswordError, findUserByPassword } from '../accounts/sign-in';
import { findUserRowByEmail } from '../accounts/users';
import { limitFailures } from '../rate-limits/rate-limits';
import type { VerifiedUser } from './delete-user';

/** Does not read the users table, so neither reply nor timing reveals who has an account. */
export function issueDeletionCode(services: ServerServices, email: string, ipAddress: string) {
  return issueCode(services, { email: normalizeEmail(email), purpose: 'deleteAccount' }, ipAddress);
}

/** Password attempts count towards the same limits as sign-in. */
export async function verifyCredentials(
  services: ServerServices,
  { code, password = '', ...credentials }: DeletionCredentials,
  ipAddress: string,
): Promise<VerifiedUser> {
  const email = normalizeEmail(credentials.email);
  if (code !== undefined) {
    await redeemCode(services, { email, purpose: 'deleteAccount' }, code);
    const user = await findUserRowByEmail(services.database, email);
    if (!user) throw createNotFoundError('This email has no account');
    return { ...user, isEmailOwner: true };
  }
  return limitFailures(services, getPasswordLimits(email, ipAddress), async () => {
    const user = await findUserByPassword(services.database, email, password);
    // The form has no email field, so the message names only the password.
    if (!user) throw createWrongPasswordError('Wrong password');
    return { ...user, isEmailOwner: user.emailConfirmedAt !== null };
  });
}
