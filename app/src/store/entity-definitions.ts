import type { Entities, EntityName } from '@boat-logging/core/sync/entities';
import { deleteOutdatedCheckpoints } from './boat-totals';
import { getRecordingIds } from './chunks';
import { updateLedgerTotals } from './ledger-totals';
import { getEntryPhotoIds } from './log-entries';
import type { Transaction } from './transaction';
import { releaseRecordings, retainRecordings } from './trip-recordings';

const MAX_TIMESTAMP_DIGIT_COUNT = 16;

interface EntityDefinition<Value> {
  /** Columns that queries can filter and sort by, in addition to `id` and `scope_id`. */
  indexedColumns?: Record<
    string,
    { type: 'string' | 'number'; getValue: (value: Value) => string | number }
  >;
  /** The scope of a record that the user can move to another. */
  getScopeId?: (value: Value) => string;
  /** The user whose phones resend the record if a restored server lacks it. */
  getAuthorId?: (value: Value) => string;
  /** Whether the record stays lost if a restored server lacks it. */
  isNeverResent?: boolean;
  /** The records and recordings that must reach the server first, apart from the scope. */
  getDependencyIds?: (value: Value) => string[];
  /** The recordings whose later dependants wait for this record. */
  getOwnedIds?: (value: Value) => string[];
  /** The photos that are resent and freed with the record. */
  getPhotoIds?: (value: Value) => string[];
  /** Whether a new record that the server rejects stays on the phone. */
  isKeptWhenRejected?: boolean;
  /** Maintains derived data. An edit is reported as one value removed and one added. */
  onVisibleChange?: (transaction: Transaction, removed: Value[], added: Value[]) => Promise<void>;
  /** Frees what belongs to records whose removal is final. */
  onRemove?: (transaction: Transaction, values: Value[]) => Promise<void>;
}

/** Orders by date, then time of entry. One column, so that SQLite reads a page from its index. */
function getCostSortKey({ date, createdAt, id }: Entities['cost']): string {
  return `${date} ${String(createdAt).padStart(MAX_TIMESTAMP_DIGIT_COUNT, '0')} ${id}`;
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
    getScopeId: (trip) => trip.boatId,
    getAuthorId: (trip) => trip.userId,
    getDependencyIds: getRecordingIds,
    getOwnedIds: getRecordingIds,
    isKeptWhenRejected: true,
    async onVisibleChange(transaction, removed, added) {
      retainRecordings(transaction, added);
      await deleteOutdatedCheckpoints(transaction, [...removed, ...added]);
    },
    onRemove: releaseRecordings,
  },
  logEntry: {
    indexedColumns: { recording_id: { type: 'string', getValue: (entry) => entry.recordingId } },
    getAuthorId: (entry) => entry.userId,
    getDependencyIds: (entry) => [entry.recordingId],
    getPhotoIds: getEntryPhotoIds,
  },
  shareLink: {
    getAuthorId: (link) => link.userId,
    // Another phone may have revoked it, and a float plan would mail its contact again.
    isNeverResent: true,
    // The user must see that a link which they have already sent does not work.
    isKeptWhenRejected: true,
    getDependencyIds: ({ boatId, options }) =>
      options.kind === 'trip' ? [boatId, options.tripId] : [boatId],
  },
  member: {},
  invitation: {},
  cost: {
    indexedColumns: {
      date: { type: 'string', getValue: (cost) => cost.date },
      sort_key: { type: 'string', getValue: getCostSortKey },
    },
    getAuthorId: (cost) => cost.authorId,
    onVisibleChange: updateLedgerTotals,
  },
};

export const ENTITY_NAMES = Object.keys(entityDefinitions) as EntityName[];

/** The caller must pass the definition's functions only values of `entity`. */
export function getEntityDefinition(entity: EntityName) {
  return entityDefinitions[entity] as EntityDefinition<object>;
}
