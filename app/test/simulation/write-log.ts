import type { OutboxEntry, PushOutcome } from '@boat-logging/core/sync/routes';
import { omit } from 'es-toolkit/object';

/** The trips whose existence, boat or ranges `entry` changes or requires. */
function getTripIds({ name, entityId, fields }: OutboxEntry): string[] {
  if (!name.startsWith('trip.') || name === 'trip.update') return [];
  return [entityId, ...(fields.expectedTrips ?? []).map(({ id }) => id)];
}

/** The trips for which `newEntry` and the replay of `lostEntry` cannot both take effect. */
function getConflictingTripIds(newEntry: OutboxEntry, lostEntry: OutboxEntry): string[] {
  const lostIds = getTripIds(lostEntry);
  const hasConflict =
    newEntry.name === 'boat.delete'
      ? [lostEntry.scopeId, lostEntry.fields.boatId].includes(newEntry.entityId)
      : getTripIds(newEntry).some((id) => lostIds.includes(id));
  return hasConflict ? lostIds : [];
}

/** The writes that the server accepted, in order, as seen on the wire. It uses no product logic. */
export function createWriteLog() {
  const entriesById = new Map<string, OutboxEntry>();
  /** The entries whose effect the server's database contains. A restore removes some. */
  let storedIds = new Set<string>();
  const conflictingTripIds = new Set<string>();
  const getLostEntries = () => [...entriesById.values()].filter(({ id }) => !storedIds.has(id));

  function addEntry(entry: OutboxEntry, { status }: PushOutcome) {
    if (storedIds.has(entry.id)) return;
    if (status === 'applied') storedIds.add(entry.id);
    if (entry.receipt) return;
    // An entry whose response and effect were both lost is, to both sides, a new write.
    // A creation still precedes the edits of its record.
    if (status !== 'applied' || !entry.name.endsWith('.create')) entriesById.delete(entry.id);
    if (status !== 'applied') return;
    for (const lostEntry of getLostEntries()) {
      for (const id of getConflictingTripIds(entry, lostEntry)) conflictingTripIds.add(id);
    }
    entriesById.set(entry.id, entry);
  }

  return {
    addPush(userId: string, entries: OutboxEntry[], outcomes: PushOutcome[]) {
      outcomes.forEach((outcome, index) => addEntry({ ...entries[index], userId }, outcome));
    },

    /** The result is to be called when the server's backup of the same moment is restored. */
    createBackup() {
      const backupIds = [...storedIds];
      return () => void (storedIds = new Set(backupIds));
    },

    getEntries: () => [...entriesById.values()],

    getLostEntries,
    getStoredCount: () => storedIds.size,

    /**
     * The trips that one phone restructured on the restored server before another had replayed its
     * own edit. The first to reach the server wins.
     */
    conflictingTripIds,

    /** Returns `recordIds` with the trips that were split from or merged with them. */
    addRelatedTripIds(recordIds: string[]) {
      const groups = [...entriesById.values()].map(getTripIds);
      const ids = new Set(recordIds);
      for (const id of ids) {
        for (const relatedId of groups.filter((group) => group.includes(id)).flat())
          ids.add(relatedId);
      }
      return ids;
    },

    /** The model: a record is created once, the last write to a field wins, and deletion is final. */
    getExpectedRecords(entity: string) {
      const entries = [...entriesById.values()];
      const deletedIds = entries
        .filter(({ name }) => name.endsWith('.delete'))
        .map(({ entityId }) => entityId);
      const recordsById = new Map();
      for (const { name, entityId: id, fields } of entries) {
        if (!name.startsWith(`${entity}.`)) continue;
        const isEffective = name.endsWith('.create') ? !recordsById.has(id) : recordsById.has(id);
        if (!isEffective) continue;
        recordsById.set(id, { id, ...recordsById.get(id), ...omit(fields, ['expectedTrips']) });
      }
      return [...recordsById.values()].filter(
        ({ id, boatId }) => !deletedIds.includes(id) && !deletedIds.includes(boatId),
      );
    },
  };
}
