import { randomUUID } from 'node:crypto';
import type { DatabaseTransaction } from '../../database/connect';
import { recordChange, recordScopeRemoval } from '../sync/scopes';
import { getMemberships } from './queries';
import type { MemberRow } from './tables';

/** A returning member keeps their record and their first joining time. */
export async function addMember(
  transaction: DatabaseTransaction,
  member: Omit<MemberRow, 'id' | 'leftAt'>,
): Promise<void> {
  const { boatId: scopeId, userId, invitationId } = member;
  const { id } = await transaction
    .insertInto('boatMembers')
    .values({ ...member, id: randomUUID() })
    .onConflict((conflict) =>
      conflict.columns(['boatId', 'userId']).doUpdateSet({ invitationId, leftAt: null }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordChange(transaction, { scopeId, entity: 'member', entityId: id });
  await transaction
    .deleteFrom('scopeRemovals')
    .where((eb) => eb.and({ userId, scopeId }))
    .execute();
}

export async function endMembership(
  transaction: DatabaseTransaction,
  { id, boatId, userId }: Pick<MemberRow, 'id' | 'boatId' | 'userId'>,
  leftAt: number,
): Promise<void> {
  await transaction.updateTable('boatMembers').set({ leftAt }).where('id', '=', id).execute();
  await recordChange(transaction, { scopeId: boatId, entity: 'member', entityId: id });
  await recordScopeRemoval(transaction, boatId, [userId]);
}

export async function setOwner(
  transaction: DatabaseTransaction,
  boatId: string,
  ownerId: string,
): Promise<void> {
  const members = transaction.updateTable('boatMembers').where('boatId', '=', boatId);
  // Two statements, because the single-owner index is checked after each row.
  await members.set({ role: 'coowner' }).where('role', '=', 'owner').execute();
  await members.set({ role: 'owner' }).where('userId', '=', ownerId).execute();
  await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });
}

/** Member records include their user's name. The caller holds the locks of `lockMemberBoats`. */
export async function recordNameChange(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  for (const { id, boatId } of await getMemberships(transaction, userId)) {
    await recordChange(transaction, { scopeId: boatId, entity: 'member', entityId: id });
  }
}
