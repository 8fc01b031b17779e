import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { getTripEntries } from '@boat-logging/core/log-entries/trip-entries';
import type { Chunk, Trip } from '@boat-logging/core/trips/trip';
import { difference, intersection, union } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { getRecordingIds, putChunks } from '../store/chunks';
import { parseFields, parseValue } from '../store/entity-row';
import { defineLocalValue } from '../store/local-value';
import { getEntryPhotoIds } from '../store/log-entries';
import {
  createChunkMutation,
  createTripMutations,
  deleteEntries,
  queueMutations,
  type UuidSource,
} from '../store/outbox';
import { queuePhotoChecks } from '../store/photo-queues';
import type { OutboxRow } from '../store/schema';
import type { RowReader, Transaction } from '../store/transaction';

/** The synced trips that stayed on the phone when the user lost their boat, and their copies. */
const detachedTripIds = defineLocalValue<string[]>('detachedTripIds', []);
/** The photos of copied log entries that the server has not accepted yet. */
const copiedPhotoIds = defineLocalValue<string[]>('copiedPhotoIds', []);

export async function addDetachedTripId(transaction: Transaction, id: string) {
  detachedTripIds.setValue(transaction, union(await detachedTripIds.getValue(transaction), [id]));
}

export async function isDetachedTrip(reader: RowReader, id: string): Promise<boolean> {
  return (await detachedTripIds.getValue(reader)).includes(id);
}

/**
 * Replaces `trip` with a copy on `boatId`, and returns its id. The copy's ids are new, because on
 * the server the original's belong to the former boat, or were deleted with it.
 */
export async function moveDetachedTrip(
  transaction: Transaction,
  uuids: UuidSource,
  { trip, chunks }: { trip: Trip; chunks: Chunk[] },
  boatId: string,
): Promise<string> {
  const logRows = await transaction.getRowsBy('logEntry', 'recording_id', getRecordingIds(trip));
  const visibleRows = logRows.filter((row) => !row.is_deleted);
  const logEntries = getTripEntries(trip, visibleRows.map(parseValue) as LogEntry[]);
  await removeOriginal(transaction, trip, logEntries);

  const getNewRecordingId = memoize<(recordingId: string) => string>(() => uuids.generateUuid());
  const replaceRecordingId = <Item extends { recordingId: string }>(item: Item): Item => ({
    ...item,
    recordingId: getNewRecordingId(item.recordingId),
  });
  const newChunks = chunks.map(replaceRecordingId);
  const newLogEntries = logEntries.map((entry) => ({
    ...replaceRecordingId(entry),
    id: uuids.generateUuid(),
  }));
  const newTrip: Trip = {
    ...trip,
    id: uuids.generateUuid(),
    boatId,
    ranges: trip.ranges.map(replaceRecordingId),
    // A trip without an origin would be mailed a second time.
    origin: trip.origin ?? 'edited',
  };
  putChunks(transaction, newChunks);
  await queueMutations(transaction, uuids, [
    ...newChunks.map((chunk) => createChunkMutation(trip.userId, chunk)),
    ...createTripMutations(newTrip, newLogEntries),
  ]);
  await addDetachedTripId(transaction, newTrip.id);
  return newTrip.id;
}

/** The server takes a photo that it deleted with a boat only once a log entry refers to it again. */
export async function queueCopiedPhotoChecks(transaction: Transaction, entries: OutboxRow[]) {
  const acceptedIds = entries
    .filter(({ name, status }) => name === 'logEntry.create' && status === 'applied')
    .flatMap((entry) => getEntryPhotoIds(parseFields(entry) as Omit<LogEntry, 'id'>));
  if (acceptedIds.length === 0) return;
  const copiedIds = await copiedPhotoIds.getValue(transaction);
  await queuePhotoChecks(transaction, intersection(copiedIds, acceptedIds));
  copiedPhotoIds.setValue(transaction, difference(copiedIds, acceptedIds));
}

/** Its photos pass to the copy, with their files and their pending uploads. */
async function removeOriginal(transaction: Transaction, trip: Trip, logEntries: LogEntry[]) {
  const photoIds = logEntries.flatMap(getEntryPhotoIds);
  const uploads = await transaction.getRowsBy('photo_upload', 'id', photoIds);
  const recordIds = [trip, ...logEntries].map(({ id }) => id);
  await deleteEntries(transaction, await transaction.getRowsBy('outbox', 'entity_id', recordIds));

  const deletions = photoIds.map((id) => ({ id }));
  transaction.deleteRows('photo_deletion', deletions);
  transaction.putRows('photo_upload', uploads);
  copiedPhotoIds.setValue(transaction, union(await copiedPhotoIds.getValue(transaction), photoIds));
}
