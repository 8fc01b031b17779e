import type { Entities, EntityName } from '@boat-logging/core/sync/entities';
import { updateBoatTotals } from './boat-totals';
import { deleteRecordings, getRecordingIds } from './chunks';
import type { Transaction } from './transaction';

interface EntityDefinition<Value> {
  /** Columns that queries can filter and sort by, in addition to `id` and `scope_id`. */
  indexedColumns?: Record<
    string,
    { type: 'string' | 'number'; getValue: (value: Value) => string | number }
  >;
  /** The user whose phones resend the record if a restored server lacks it. */
  getAuthorId: (value: Value) => string;
  /** The records and recordings that must reach the server first, apart from the scope. */
  getDependencyIds?: (value: Value) => string[];
  /** Whether a new record that the server rejects stays on the phone. */
  isKeptWhenRejected?: boolean;
  /** Maintains derived data. An edit is reported as one value removed and one added. */
  onVisibleChange?: (transaction: Transaction, removed: Value[], added: Value[]) => Promise<void>;
  /** Frees what belongs to records whose removal is final. */
  onRemove?: (transaction: Transaction, values: Value[]) => Promise<void>;
}

/** Each entity follows those it depends on: records are resent in this order. */
const entityDefinitions: { [Name in EntityName]: EntityDefinition<Entities[Name]> } = {
  user: { getAuthorId: (user) => user.id },
  boat: { getAuthorId: (boat) => boat.ownerId },
  trip: {
    indexedColumns: {
      started_at: { type: 'number', getValue: (trip) => trip.startedAt },
      ended_at: { type: 'number', getValue: (trip) => trip.endedAt },
    },
    getAuthorId: (trip) => trip.userId,
    getDependencyIds: getRecordingIds,
    isKeptWhenRejected: true,
    onVisibleChange: updateBoatTotals,
    onRemove: (transaction, trips) => deleteRecordings(transaction, trips.flatMap(getRecordingIds)),
  },
  logEntry: {
    indexedColumns: { recording_id: { type: 'string', getValue: (entry) => entry.recordingId } },
    getAuthorId: (entry) => entry.userId,
  },
};

export const ENTITY_NAMES = Object.keys(entityDefinitions) as EntityName[];

/** The caller must pass the definition's functions only values of `entity`. */
export function getEntityDefinition(entity: EntityName) {
  return entityDefinitions[entity] as EntityDefinition<object>;
}
