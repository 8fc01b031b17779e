import { recordNameChange } from '../members/member-rows';
import { publishEvent } from '../realtime/publish-event';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { updateUser } from './users';

export const userMutationHandlers = {
  async 'user.update'({ transaction, now }, { entityId, fields }) {
    await updateUser(transaction, entityId, fields, now);
    if (fields.displayName !== undefined) await recordNameChange(transaction, entityId);
    if (fields.visibility !== undefined) {
      await publishEvent(transaction, { type: 'accessChanged', userIds: [entityId] });
    }
  },
} satisfies Partial<MutationHandlers>;
