import { deleteLogEntries } from '../log-entries/mutations';
import { endLinks } from '../sharing/mutations';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { closeScope, recordChange } from '../sync/scopes';
import { deleteTrips } from '../trips/mutations';
import { getMemberRoles } from './queries';

export const boatMutationHandlers = {
  async 'boat.create'({ transaction, isNewScope }, { entityId: boatId, fields }) {
    // A re-sent create: the boat exists, or has been deleted.
    if (!isNewScope) return;
    const { ownerId, ...columns } = fields;
    await transaction
      .insertInto('boats')
      .values({ ...columns, id: boatId })
      .execute();
    await transaction
      .insertInto('boatMembers')
      .values({ boatId, userId: ownerId, role: 'owner' })
      .execute();
    await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });
  },

  async 'boat.update'({ transaction }, { entityId: boatId, fields }) {
    await transaction.updateTable('boats').set(fields).where('id', '=', boatId).execute();
    await recordChange(transaction, { scopeId: boatId, entity: 'boat', entityId: boatId });
  },

  async 'boat.delete'(context, { entityId: boatId }) {
    const { transaction } = context;
    const memberRoles = await getMemberRoles(transaction, boatId);
    const isAlreadyDeleted = memberRoles.size === 0;
    if (isAlreadyDeleted) return;
    // Sorted, because each call locks a user's scope.
    const memberIds = [...memberRoles.keys()].sort();
    for (const userId of memberIds) await endLinks(context, { userId, boatId });
    await deleteLogEntries(transaction, 'boatId', [boatId]);
    await deleteTrips(transaction, { boatId });
    await transaction.deleteFrom('boats').where('id', '=', boatId).execute();
    await closeScope(transaction, boatId, memberIds);
  },
} satisfies Partial<MutationHandlers>;
