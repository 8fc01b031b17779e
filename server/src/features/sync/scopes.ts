import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connect';
import { publishEvent } from '../realtime/publish-event';
import type { ChangeRow } from './tables';

type ChangeKey = Pick<ChangeRow, 'scopeId' | 'entity' | 'entityId'>;

/**
 * Locks the scope until the transaction ends, creating it if needed. Writers of a scope therefore
 * commit in version order, and a cursor never passes a change that is still uncommitted.
 *
 * To prevent deadlocks, a transaction locks boat scopes before user scopes, each kind in id order.
 */
export async function lockScope(
  transaction: DatabaseTransaction,
  scopeId: string,
): Promise<{ isNewScope: boolean }> {
  const { version } = await transaction
    .insertInto('scopes')
    .values({ id: scopeId, version: 0 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ version: eb.ref('scopes.version') })),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return { isNewScope: version === 0 };
}

async function incrementVersion(transaction: DatabaseTransaction, scopeId: string, count: number) {
  const { version } = await transaction
    .updateTable('scopes')
    .set((eb) => ({ version: eb('version', '+', count) }))
    .where('id', '=', scopeId)
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Makes the next pull of the scope return the record's current value. */
export function recordChange(
  transaction: DatabaseTransaction,
  { entityId, ...key }: ChangeKey,
): Promise<void> {
  return recordChanges(transaction, { ...key, isDeleted: false }, [{ id: entityId }]);
}

/** Makes the next pull of the scope return a tombstone for the record. */
export function recordDeletion(
  transaction: DatabaseTransaction,
  { entityId, ...key }: ChangeKey,
): Promise<void> {
  return recordChanges(transaction, { ...key, isDeleted: true }, [{ id: entityId }]);
}

/** `recordChange` or `recordDeletion` for many `records` of one entity, in one statement. */
export async function recordChanges(
  transaction: DatabaseTransaction,
  { scopeId, entity, isDeleted }: Pick<ChangeRow, 'scopeId' | 'entity' | 'isDeleted'>,
  records: { id: string }[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const version = await incrementVersion(transaction, scopeId, ids.length);
  await sql`
    insert into changes (scope_id, entity, entity_id, version, is_deleted)
    select ${scopeId}, ${entity}, id, ${version - ids.length} + ordinality, ${isDeleted}
    from unnest(${ids}::uuid[]) with ordinality as records (id, ordinality)
    on conflict (scope_id, entity, entity_id)
    do update set version = excluded.version, is_deleted = excluded.is_deleted
  `.execute(transaction);
  await publishEvent(transaction, { type: 'scopeChanged', scopeId, version });
}

/** True if the record is in the scope or was deleted from it. `isDeleted` selects one case. */
export async function hasRecordedChange(
  transaction: DatabaseTransaction,
  key: ChangeKey & { isDeleted?: boolean },
): Promise<boolean> {
  const change = await transaction
    .selectFrom('changes')
    .select('version')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return change !== undefined;
}

/** Makes the next pull by each of `userIds` report the scope as removed. */
export async function recordScopeRemoval(
  transaction: DatabaseTransaction,
  scopeId: string,
  userIds: string[],
): Promise<void> {
  await transaction
    .insertInto('scopeRemovals')
    .values(userIds.map((userId) => ({ userId, scopeId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publishEvent(transaction, { type: 'scopeRemoved', userIds });
  // Nearby or a group may be showing the scope's boat as their vessel.
  await publishEvent(transaction, { type: 'accessChanged', userIds });
}

/** Reports the scope as removed to `userIds`. Its row remains, so that its id is never reused. */
export async function closeScope(
  transaction: DatabaseTransaction,
  scopeId: string,
  userIds: string[],
): Promise<void> {
  await transaction.deleteFrom('changes').where('scopeId', '=', scopeId).execute();
  await recordScopeRemoval(transaction, scopeId, userIds);
}
