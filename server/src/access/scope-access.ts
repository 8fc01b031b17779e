import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Database } from '../database/connect';
import { selectMemberBoatIds } from '../features/boats/queries';
import type { MutationContext } from '../features/sync/mutation-handlers';

/** The record that a mutation names, and the scope that the client claims it is in. */
export type Target = Pick<Mutation, 'scopeId' | 'entityId'>;

/** The user's own scope first, then one for each boat that the user is a member of. */
export function getReadableScopes(database: Database, userId: string) {
  const scopeIds = selectMemberBoatIds(database, userId).unionAll(
    database.selectFrom('users').select('id as boatId').where('id', '=', userId),
  );
  return database
    .selectFrom('scopes')
    .select(['id', 'version'])
    .where('id', 'in', scopeIds)
    .orderBy((eb) => eb('id', '=', userId), 'desc')
    .orderBy('id')
    .execute();
}

/** Those of `scopeIds` that the user lost through a removal or a deletion. */
export async function getRemovedScopeIds(
  database: Database,
  userId: string,
  scopeIds: string[],
): Promise<string[]> {
  if (scopeIds.length === 0) return [];
  const removals = await database
    .selectFrom('scopeRemovals')
    .select('scopeId')
    .where('userId', '=', userId)
    .where('scopeId', 'in', scopeIds)
    .execute();
  return removals.map(({ scopeId }) => scopeId);
}

export async function isNewOrRemovedScope(
  { transaction, userId, isNewScope }: MutationContext,
  scopeId: string,
): Promise<boolean> {
  return isNewScope || (await getRemovedScopeIds(transaction, userId, [scopeId])).length > 0;
}
