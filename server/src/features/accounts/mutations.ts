import type { MutationHandlers } from '../sync/mutation-handlers';
import { updateUser } from './users';

export const userMutationHandlers = {
  async 'user.update'({ transaction, now }, { entityId, fields }) {
    await updateUser(transaction, entityId, fields, now);
  },
} satisfies Partial<MutationHandlers>;
