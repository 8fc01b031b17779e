import { randomUUID } from 'node:crypto';
import { FORMER_MEMBER_NAME } from '@boat-logging/core/members/member-names';
import { insertUser } from '../accounts/users';
import type { MutationContext } from '../sync/mutation-handlers';

export interface DeletionContext extends MutationContext {
  /** Inserts the former member on its first call. */
  getFormerMemberId: () => Promise<string>;
}

/** Inserts the anonymous user that replaces a deleted one in the records that others keep. */
export async function insertFormerMember({ transaction }: MutationContext): Promise<string> {
  const user = await insertUser(transaction, {
    // Not a valid address, so no sign-in request can name it.
    email: `former-member:${randomUUID()}`,
    passwordHash: null,
    displayName: FORMER_MEMBER_NAME,
    createdAt: 0,
  });
  if (!user) throw new Error('The random email of a former member is not unique');
  return user.id;
}
