import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { MutationContext } from '../features/sync/mutation-handlers';
import { isBoatMember } from './boat-access';

async function findAuthorId(
  { transaction }: MutationContext,
  table: 'shareLinks' | 'trips',
  id: string,
) {
  const record = await transaction
    .selectFrom(table)
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  return record?.userId;
}

export async function canCreateLink(
  context: MutationContext,
  { scopeId, entityId, fields }: Mutation<'shareLink.create'>,
): Promise<boolean> {
  const { transaction, userId } = context;
  if (scopeId !== userId || fields.userId !== userId) return false;
  // A re-sent create is allowed even if the boat has been deleted since.
  const linkAuthorId = await findAuthorId(context, 'shareLinks', entityId);
  if (linkAuthorId) return linkAuthorId === userId;
  if (!(await isBoatMember(transaction, userId, fields.boatId))) return false;
  if (!('tripId' in fields.options)) return true;
  // The trip may still be in the phone's backlog. `matchOwnTrip` checks its author again.
  const tripAuthorId = await findAuthorId(context, 'trips', fields.options.tripId);
  return tripAuthorId === undefined || tripAuthorId === userId;
}

export async function canUpdateLink(
  context: MutationContext,
  { scopeId, entityId }: Mutation<'shareLink.update'>,
): Promise<boolean> {
  if (scopeId !== context.userId) return false;
  const authorId = await findAuthorId(context, 'shareLinks', entityId);
  return authorId === undefined || authorId === context.userId;
}
