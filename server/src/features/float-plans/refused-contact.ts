import { sql } from 'kysely';
import type { ServerServices } from '../../services';
import type { FloatPlanMailKind, QueuedMail } from '../mail-queue/queued-mail';
import { lockScope, recordChange } from '../sync/scopes';

/** Flags the plan, so that the skipper's phones warn that no alert can be delivered. */
export function flagRefusedContact(
  { database }: ServerServices,
  { userId, payload }: QueuedMail<FloatPlanMailKind>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockScope(transaction, userId);
    await transaction
      .updateTable('shareLinks')
      .set({ options: sql`options || '{"isContactRefused": true}'` })
      .where('id', '=', payload.linkId)
      .execute();
    await recordChange(transaction, {
      scopeId: userId,
      entity: 'shareLink',
      entityId: payload.linkId,
    });
  });
}
