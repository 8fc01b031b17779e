import { validateShares } from '../costs/validation';
import { deleteLogEntries } from '../log-entries/mutations';
import { addMember } from '../members/member-rows';
import { enqueueDeletionNotices } from '../members/notices';
import { endLinks } from '../sharing/mutations';
import type { MutationContext, MutationHandlers } from '../sync/mutation-handlers';
import { closeScope, recordChange } from '../sync/scopes';
import { deleteTrips } from '../trips/mutations';
import { getMemberRoles } from './queries';

export async function deleteBoat(context: MutationContext, boatId: string): Promise<void> {
  const { transaction } = context;
  const memberRoles = await getMemberRoles(transaction, boatId);
  const isAlreadyDeleted = memberRoles.size === 0;
  if (isAlreadyDeleted) return;
  await enqueueDeletionNotices(context, boatId);
  // Sorted, because each call locks a user's scope.
  const memberIds = [...memberRoles.keys()].sort();
  for (const userId of memberIds) await endLinks(context, { userId, boatId });
  await deleteLogEntries(transaction, 'boatId', [boatId]);
  await deleteTrips(transaction, { boatId });
  await transaction.deleteFrom('boats').where('id', '=', boatId).execute();
  await closeScope(transaction, boatId, memberIds);
}

export const boatMutationHandlers = {
  async 'boat.create'({ transaction, isNewScope, now }, { entityId: boatId, fields }) {
    // A re-sent create: the boat exists, or has been deleted.
    if (!isNewScope) return;
    const { ownerId, shares, ...columns } = fields;
    if (shares) validateShares(shares);
    await transaction
      .insertInto('boats')
      .values({ ...columns, id: boatId, shares: shares && JSON.stringify(shares) })
      .execute();
    await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });
    await addMember(transaction, {
      boatId,
      userId: ownerId,
      role: 'owner',
      invitationId: null,
      joinedAt: now,
    });
  },

  async 'boat.update'({ transaction }, { entityId: boatId, fields }) {
    const { shares, ...columns } = fields;
    if (shares) validateShares(shares);
    await transaction
      .updateTable('boats')
      .set({ ...columns, shares: shares && JSON.stringify(shares) })
      .where('id', '=', boatId)
      .execute();
    await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });
  },

  'boat.delete': (context, { entityId }) => deleteBoat(context, entityId),
} satisfies Partial<MutationHandlers>;
