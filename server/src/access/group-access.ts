import type { Group } from '@boat-logging/core/groups/group';
import type { Database } from '../database/connect';
import { createFieldError, createForbiddenError } from '../http/request-error';
import { isBoatMember } from './boat-access';

export function requireGroupOwner(group: Group, userId: string): void {
  if (group.ownerId !== userId) throw createForbiddenError();
}

/** Passes without a `boatId`, because a member can take part without a boat. */
export async function requireOwnBoat(
  database: Database,
  userId: string,
  boatId?: string | null,
): Promise<void> {
  if (boatId && !(await isBoatMember(database, userId, boatId))) {
    throw createFieldError('boatId', 'Choose one of your boats');
  }
}
