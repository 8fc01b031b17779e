import type { Chunk, Trip } from '@boat-logging/core/trips/trip';
import type { Rows } from './schema';
import type { RowReader, Transaction } from './transaction';

export function getRecordingIds(trip: Trip): string[] {
  return [...new Set(trip.ranges.map((range) => range.recordingId))];
}

/** Sorted by index. */
export async function getChunks(reader: RowReader, recordingIds: string[]): Promise<Chunk[]> {
  return toSortedChunks(await reader.getRowsBy('chunk', 'recording_id', recordingIds));
}

export function toSortedChunks(rows: Rows['chunk'][]): Chunk[] {
  return rows
    .map((row) => ({ recordingId: row.recording_id, index: row.chunk_index, data: row.data }))
    .sort((first, second) => first.index - second.index);
}

/** Null unless this phone has recorded or downloaded every recording of `trip`. */
export async function getTripChunks(reader: RowReader, trip: Trip): Promise<Chunk[] | null> {
  const recordingIds = getRecordingIds(trip);
  const chunks = await getChunks(reader, recordingIds);
  const storedIds = new Set(chunks.map((chunk) => chunk.recordingId));
  return storedIds.size === recordingIds.length ? chunks : null;
}

export function putChunks(transaction: Transaction, chunks: Chunk[]) {
  const rows = chunks.map(({ recordingId, index, data }) => ({
    id: `${recordingId}.${index}`,
    recording_id: recordingId,
    chunk_index: index,
    data,
  }));
  transaction.putRows('chunk', rows);
}

/** Deletes the chunks, and the outbox entries of those that were not uploaded. */
export async function deleteRecordings(transaction: Transaction, recordingIds: string[]) {
  const chunkRows = await transaction.getRowsBy('chunk', 'recording_id', recordingIds);
  const entries = await transaction.getRowsBy('outbox', 'entity_id', recordingIds);
  transaction.deleteRows('chunk', chunkRows);
  transaction.deleteRows('outbox', entries);
}
