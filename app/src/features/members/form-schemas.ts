import { normalizeEmail } from '@boat-logging/core/accounts/credentials';
import { optionalEmail } from '../accounts/form-schemas';

/** May be empty. */
export function createInviteeEmailSchema(ownEmail: string) {
  return optionalEmail.test(
    'own-email',
    'That is your own email',
    (email) => normalizeEmail(email) !== ownEmail,
  );
}
