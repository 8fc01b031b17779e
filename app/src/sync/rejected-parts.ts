import { NOTE_MAX_LENGTH } from '@boat-logging/core/log-entries/log-entry';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import { TRIP_NOTES_MAX_LENGTH, type Trip } from '@boat-logging/core/trips/trip';
import { combineDetails } from '@boat-logging/core/trips/trip-details';
import { chunk, compact, maxBy, partition, sortBy } from 'es-toolkit/array';
import { getRecordingIds } from '../store/chunks';
import {
  getExpectedTripIds,
  hasPrecondition,
  isCreation,
  isDeletion,
  parseFields,
} from '../store/entity-row';
import { defineLocalValue } from '../store/local-value';
import { queueMutations, type UuidSource } from '../store/outbox';
import { getRecordingTrips } from '../store/records';
import type { OutboxRow } from '../store/schema';
import type { Transaction } from '../store/transaction';

/** The new trips of rejected splits, each with only the title and notes that were typed on it. */
const rejectedParts = defineLocalValue<Trip[]>('rejectedParts', []);

/** Call before `revertedEntries` leave the outbox. */
export async function saveRejectedParts(transaction: Transaction, revertedEntries: OutboxRow[]) {
  for (const creation of revertedEntries.filter(isCreation).filter(hasPrecondition)) {
    const entries = await transaction.getRowsBy('outbox', 'entity_id', [creation.entity_id]);
    const updates = sortBy(entries, ['sequence']).filter(({ name }) => name === 'trip.update');
    if (updates.length === 0 || entries.some(isDeletionByUser)) continue;

    const part = { ...parseFields(creation), id: creation.entity_id, title: '', notes: '' } as Trip;
    for (const update of updates) Object.assign(part, parseFields(update));
    rejectedParts.setValue(transaction, [...(await rejectedParts.getValue(transaction)), part]);
  }
}

/** The deletion of a merge also expects the trip that remains. */
function isDeletionByUser(entry: OutboxRow): boolean {
  return isDeletion(entry) && getExpectedTripIds(entry).every((id) => id === entry.entity_id);
}

/**
 * Adds the text of each rejected part, or of those of `boatIds`, to the trip that overlaps it most.
 * Call after a pull, so that another phone's text is not overwritten, and before a boat is purged.
 */
export async function queueRejectedPartTexts(
  transaction: Transaction,
  uuids: UuidSource,
  boatIds?: string[],
) {
  const [dueParts, otherParts] = partition(
    await rejectedParts.getValue(transaction),
    ({ boatId }) => boatIds?.includes(boatId) ?? true,
  );
  if (dueParts.length === 0) return;
  rejectedParts.setValue(transaction, otherParts);
  for (const part of sortBy(dueParts, ['startedAt'])) {
    const trips = await getRecordingTrips(transaction, getRecordingIds(part));
    const trip = maxBy(trips, (candidate) => getOverlapMs(candidate, part));
    if (trip) await queueMutations(transaction, uuids, createTextMutations(uuids, trip, part));
  }
}

/** Negative for trips with a gap between them. */
function getOverlapMs(first: Trip, second: Trip): number {
  return Math.min(first.endedAt, second.endedAt) - Math.max(first.startedAt, second.startedAt);
}

function createTextMutations(uuids: UuidSource, trip: Trip, part: Trip): Mutation[] {
  // The boat type affects only the engine time, which a part does not give for the whole trip.
  const { title, notes } = combineDetails([trip, part], 'sail');
  if (notes.length > TRIP_NOTES_MAX_LENGTH) {
    return createNoteMutations(uuids, trip, compact([part.title, part.notes]).join('\n\n'));
  }
  const fields = { title, notes };
  return [{ name: 'trip.update', scopeId: trip.boatId, entityId: trip.id, fields }];
}

/** As many timed notes at the start of `trip` as `fullText` needs. */
function createNoteMutations(uuids: UuidSource, trip: Trip, fullText: string): Mutation[] {
  const [range] = trip.ranges;
  if (!range) throw new RangeError(`Trip ${trip.id} has no ranges`);
  const texts = chunk(Array.from(fullText), NOTE_MAX_LENGTH).map((text) => text.join('').trim());
  return compact(texts).map((text, index) => ({
    name: 'logEntry.create',
    scopeId: trip.boatId,
    entityId: uuids.generateUuid(),
    fields: {
      userId: trip.userId,
      recordingId: range.recordingId,
      t: range.from + index,
      content: { kind: 'note', text },
    },
  }));
}
