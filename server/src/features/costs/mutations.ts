import { createNotFoundError } from '../../http/request-error';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { hasRecordedChange, recordChange, recordDeletion } from '../sync/scopes';
import { loadCosts } from './queries';
import { validateCost } from './validation';

export const costMutationHandlers = {
  async 'cost.create'({ transaction }, { scopeId, entityId, fields }) {
    // A re-sent create: the cost exists, or has been deleted.
    if (await hasRecordedChange(transaction, { scopeId, entity: 'cost', entityId })) return;
    await validateCost(transaction, scopeId, fields);
    const { authorId, weights, ...columns } = fields;
    await transaction
      .insertInto('costs')
      .values({ ...columns, id: entityId, userId: authorId, weights: JSON.stringify(weights) })
      .execute();
    await recordChange(transaction, { scopeId, entity: 'cost', entityId });
  },

  async 'cost.update'({ transaction }, { scopeId, entityId, fields }) {
    const [storedCost] = await loadCosts(transaction, [entityId]);
    if (!storedCost) throw createNotFoundError('This cost has been deleted');
    const cost = { ...storedCost, ...fields };
    await validateCost(transaction, scopeId, cost);
    await transaction
      .updateTable('costs')
      .set({ ...fields, weights: JSON.stringify(cost.weights) })
      .where('id', '=', entityId)
      .execute();
    await recordChange(transaction, { scopeId, entity: 'cost', entityId });
  },

  async 'cost.delete'({ transaction }, { scopeId, entityId }) {
    const { numDeletedRows } = await transaction
      .deleteFrom('costs')
      .where((eb) => eb.and({ id: entityId, boatId: scopeId }))
      .executeTakeFirst();
    if (numDeletedRows === 0n) return;
    await recordDeletion(transaction, { scopeId, entity: 'cost', entityId });
  },
} satisfies Partial<MutationHandlers>;
