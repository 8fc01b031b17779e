import type { MutationContext } from '../features/sync/mutation-handlers';
import { isBoatMember } from './boat-access';
import { isNewOrRemovedScope, type Target } from './scope-access';

/** The tables whose records have an author and a boat. */
type AuthoredTable = 'trips' | 'logEntries' | 'costs';

/** A record is 'foreign' if it has another author, or is not in the scope that the client claims. */
async function getOwnership(
  { transaction, userId }: MutationContext,
  table: AuthoredTable,
  { scopeId, entityId }: Target,
): Promise<'own' | 'foreign' | 'absent'> {
  const record = await transaction
    .selectFrom(table)
    .select(['userId', 'boatId'])
    .where('id', '=', entityId)
    .executeTakeFirst();
  if (!record) return 'absent';
  return record.userId === userId && record.boatId === scopeId ? 'own' : 'foreign';
}

export async function canWriteRecord(
  context: MutationContext,
  table: AuthoredTable,
  target: Target,
): Promise<boolean> {
  return (
    (await isBoatMember(context.transaction, context.userId, target.scopeId)) &&
    (await getOwnership(context, table, target)) !== 'foreign'
  );
}

export async function canDeleteRecord(
  context: MutationContext,
  table: AuthoredTable,
  target: Target,
): Promise<boolean> {
  if (await canWriteRecord(context, table, target)) return true;
  // The record was deleted with its boat, or never accepted, so the handler does nothing.
  const isAbsent = (await getOwnership(context, table, target)) === 'absent';
  return isAbsent && isNewOrRemovedScope(context, target.scopeId);
}
