import { mutations } from '@boat-logging/core/sync/mutations';
import { getEntityDefinition } from '../store/entity-definitions';
import { getExpectedTripIds, parseFields } from '../store/entity-row';
import type { OutboxRow } from '../store/schema';

/** The ids of everything that must be on the server before `entry` can be applied. */
export function getDependencyIds(entry: OutboxRow): string[] {
  return [entry.entity_id, entry.scope_id, ...getReferencedIds(entry)];
}

function getReferencedIds(entry: OutboxRow): string[] {
  if (entry.name === 'trip.move') return [parseFields(entry).boatId as string];
  return [...getDeclaredIds(entry, 'getDependencyIds'), ...getExpectedTripIds(entry)];
}

/** The first of `unappliedEntries` without which `entry` must not be pushed. */
export function findBlockingEntry(entry: OutboxRow, unappliedEntries: OutboxRow[]) {
  const dependencyIds = getDependencyIds(entry);
  return unappliedEntries.find((unapplied) => {
    if (unapplied.sequence > entry.sequence) return false;
    // A link or a further edit relies on the ranges and the boat that its trip had when it was made.
    const isTripEdit = unapplied.name === 'trip.setTrack' || unapplied.name === 'trip.move';
    if (isTripEdit && getReferencedIds(entry).includes(unapplied.entity_id)) return true;
    // Otherwise an edit blocks only later edits of its record, which its retry would overwrite.
    if (isEdit(unapplied)) return isEdit(entry) && unapplied.entity_id === entry.entity_id;
    const blockedIds = [unapplied.entity_id, ...getDeclaredIds(unapplied, 'getOwnedIds')];
    return blockedIds.some((id) => dependencyIds.includes(id));
  });
}

function isEdit(entry: OutboxRow): boolean {
  const { entity, operation } = mutations[entry.name];
  return entity !== null && operation === 'update';
}

/** The ids that the entity's definition gives for a creation. Other entries have none. */
function getDeclaredIds(entry: OutboxRow, getter: 'getDependencyIds' | 'getOwnedIds'): string[] {
  const { entity, operation } = mutations[entry.name];
  if (operation !== 'create') return [];
  const getIds = getEntityDefinition(entity)[getter];
  return getIds?.({ id: entry.entity_id, ...parseFields(entry) }) ?? [];
}
