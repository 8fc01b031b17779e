import type { EntityName } from '@boat-logging/core/sync/entities';
import { mutations } from '@boat-logging/core/sync/mutations';
import { getEntityDefinition } from '../store/entity-definitions';
import { parseFields } from '../store/entity-row';
import type { OutboxRow } from '../store/schema';

/** The ids of everything that must be on the server before `entry` can be applied. */
export function getDependencyIds(entry: OutboxRow): string[] {
  const { entity, operation } = mutations[entry.name];
  const declaredIds = operation === 'create' ? getDeclaredDependencyIds(entity, entry) : [];
  return [entry.entity_id, entry.scope_id, ...declaredIds];
}

/** The first of `parkedEntries` without which `entry` must not be pushed. */
export function findBlockingEntry(entry: OutboxRow, parkedEntries: OutboxRow[]) {
  const dependencyIds = getDependencyIds(entry);
  return parkedEntries.find((parked) => {
    if (parked.sequence > entry.sequence) return false;
    // An edit blocks only later edits of its record, which its retry would overwrite.
    if (isEdit(parked)) return isEdit(entry) && parked.entity_id === entry.entity_id;
    return dependencyIds.includes(parked.entity_id);
  });
}

function isEdit(entry: OutboxRow): boolean {
  const { entity, operation } = mutations[entry.name];
  return entity !== null && operation === 'update';
}

function getDeclaredDependencyIds(entity: EntityName, creation: OutboxRow) {
  const value = { id: creation.entity_id, ...parseFields(creation) };
  return getEntityDefinition(entity).getDependencyIds?.(value) ?? [];
}
