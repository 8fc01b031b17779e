import type { Database } from '../database/connect';
import { getMemberRoles } from '../features/boats/queries';
import type { MutationContext } from '../features/sync/mutation-handlers';
import { createForbiddenError } from '../http/request-error';
import { isNewOrRemovedScope, type Target } from './scope-access';

export async function isBoatMember(
  database: Database,
  userId: string,
  boatId: string,
): Promise<boolean> {
  return (await getMemberRoles(database, boatId)).has(userId);
}

export async function requireBoatOwner(
  database: Database,
  userId: string,
  boatId: string,
): Promise<void> {
  if ((await getMemberRoles(database, boatId)).get(userId) !== 'owner')
    throw createForbiddenError();
}

/** Also true for an unused id, and for the user's deleted boat, where the handlers do nothing. */
export async function canCreateOrDeleteBoat(
  context: MutationContext,
  target: Target,
): Promise<boolean> {
  if (target.scopeId !== target.entityId) return false;
  const memberRoles = await getMemberRoles(context.transaction, target.entityId);
  if (memberRoles.size === 0) return isNewOrRemovedScope(context, target.scopeId);
  return memberRoles.get(context.userId) === 'owner';
}
