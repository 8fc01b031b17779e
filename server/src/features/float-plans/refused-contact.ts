import { sql } from 'kysely';
import type { ServerServices } from '../../services';
import type { FloatPlanMailKind, QueuedMail } from '../mail-queue/queued-mail';
import { lockScope, recordChange } from '../sync/scopes';

type PlanMail = QueuedMail<FloatPlanMailKind>;

function setContactRefused(
  { database }: ServerServices,
  { userId, payload }: PlanMail,
  isContactRefused: boolean,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockScope(transaction, userId);
    const { numUpdatedRows } = await transaction
      .updateTable('shareLinks')
      .set({ options: sql`options || ${JSON.stringify({ isContactRefused })}::jsonb` })
      .where('id', '=', payload.linkId)
      .where(sql`(options @> '{"isContactRefused": true}')`, '!=', isContactRefused)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await recordChange(transaction, {
      scopeId: userId,
      entity: 'shareLink',
      entityId: payload.linkId,
    });
  });
}

/** Flags the plan, so that the skipper's phones warn that no alert can be delivered. */
export function flagRefusedContact(services: ServerServices, mail: PlanMail): Promise<void> {
  return setContactRefused(services, mail, true);
}

export function clearRefusedContact(services: ServerServices, mail: PlanMail): Promise<void> {
  return setContactRefused(services, mail, false);
}
