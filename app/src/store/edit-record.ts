import type { EntityName } from '@boat-logging/core/sync/entities';
import {
  mutations,
  type Mutation,
  type MutationFields,
  type MutationName,
} from '@boat-logging/core/sync/mutations';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { UserFacingError } from '../api/errors';
import { parseValue } from './entity-row';
import { queueMutations, type UuidSource } from './outbox';
import type { Transaction } from './transaction';

type UpdateName = Extract<MutationName, `${EntityName}.update`>;
type DeleteName = Extract<MutationName, `${EntityName}.delete`>;

/** Queues only the `fields` that differ, so that another phone's edits to the others survive. */
export async function updateRecord<Name extends UpdateName>(
  transaction: Transaction,
  uuids: UuidSource,
  { name, entityId, fields }: { name: Name; entityId: string; fields: MutationFields<Name> },
) {
  const entity: EntityName = mutations[name].entity;
  const [row] = await transaction.getRowsBy(entity, 'id', [entityId]);
  if (!row || row.is_deleted) throw new UserFacingError(`This ${entity} has been deleted`);

  const current = parseValue(row);
  const changedFields = pickBy<Record<string, unknown>>(
    fields,
    (value, key) => value !== undefined && !isEqual(value, current[key]),
  );
  if (Object.keys(changedFields).length === 0) return;
  const mutation = { name, scopeId: row.scope_id, entityId, fields: changedFields };
  await queueMutations(transaction, uuids, [mutation as Mutation]);
}

/** Does nothing if the record is already deleted. */
export async function deleteRecord(
  transaction: Transaction,
  uuids: UuidSource,
  { name, entityId, scopeId }: { name: DeleteName; entityId: string; scopeId?: string },
) {
  const [row] = await transaction.getRowsBy(mutations[name].entity, 'id', [entityId]);
  if (!row || row.is_deleted) return;
  await queueMutations(transaction, uuids, [
    { name, scopeId: scopeId ?? row.scope_id, entityId, fields: {} },
  ]);
}
