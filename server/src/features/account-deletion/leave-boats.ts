import { sql } from 'kysely';
import { deleteBoat } from '../boats/mutations';
import { setOwner } from '../members/member-rows';
import { enqueueOwnershipNotice } from '../members/notices';
import { findSuccessor, getMemberships } from '../members/queries';
import { recordChange, recordChanges } from '../sync/scopes';
import type { DeletionContext } from './former-member';

/** Every amount and weight stays, so no balance changes. */
async function anonymizeLedger(context: DeletionContext, boatId: string): Promise<void> {
  const { transaction, userId, now } = context;
  const formerMemberId = await context.getFormerMemberId();
  const replaceUserId = (column: string, type: 'uuid' | 'jsonb') =>
    sql<string>`replace(${sql.ref(column)}::text, ${userId}, ${formerMemberId})::${sql.raw(type)}`;

  const member = await transaction
    .updateTable('boatMembers')
    .set({ userId: formerMemberId, leftAt: sql`coalesce(left_at, ${now})` })
    .where((eb) => eb.and({ boatId, userId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordChange(transaction, { scopeId: boatId, entity: 'member', entityId: member.id });

  await sql`
    update boats set shares = ${replaceUserId('shares', 'jsonb')} where id = ${boatId}
  `.execute(transaction);
  await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });

  const { rows: costs } = await sql<{ id: string }>`
    update costs set
      user_id = ${replaceUserId('userId', 'uuid')},
      payer_id = ${replaceUserId('payerId', 'uuid')},
      weights = ${replaceUserId('weights', 'jsonb')}
    where boat_id = ${boatId}
    returning id
  `.execute(transaction);
  await recordChanges(transaction, { scopeId: boatId, entity: 'cost', isDeleted: false }, costs);
}

async function deleteOwnLog({ transaction, userId }: DeletionContext, boatId: string) {
  const tombstone = { scopeId: boatId, isDeleted: true };
  const entries = await transaction
    .deleteFrom('logEntries')
    .where((eb) => eb.and({ boatId, userId }))
    .returning('id')
    .execute();
  await recordChanges(transaction, { ...tombstone, entity: 'logEntry' }, entries);
  const trips = await transaction
    .deleteFrom('trips')
    .where((eb) => eb.and({ boatId, userId }))
    .returning('id')
    .execute();
  await recordChanges(transaction, { ...tombstone, entity: 'trip' }, trips);
}

/** The co-owner who joined first becomes the owner. A boat without co-owners is deleted. */
export async function leaveBoats(context: DeletionContext): Promise<void> {
  const { transaction, userId } = context;
  for (const { boatId, role } of await getMemberships(transaction, userId)) {
    const successor = await findSuccessor(transaction, boatId, userId);
    if (!successor) {
      await deleteBoat(context, boatId);
      continue;
    }
    if (role === 'owner') {
      await setOwner(transaction, boatId, successor.userId);
      await enqueueOwnershipNotice(context, boatId, successor.userId);
    }
    await deleteOwnLog(context, boatId);
    await anonymizeLedger(context, boatId);
  }
}
