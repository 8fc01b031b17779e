import type { Chunk, Trip } from '@boat-logging/core/trips/trip';
import { isEqual } from 'es-toolkit/predicate';
import { toSortedChunks } from './chunks';
import type { RowReader, Transaction } from './transaction';

/** Null unless the chunks were downloaded for the ranges that `trip` has now. */
export async function getClippedChunks(reader: RowReader, trip: Trip): Promise<Chunk[] | null> {
  const rows = await reader.getRowsBy('clipped_chunk', 'trip_id', [trip.id]);
  return rows[0] && isEqual(JSON.parse(rows[0].ranges), trip.ranges) ? toSortedChunks(rows) : null;
}

export async function replaceClippedChunks(
  transaction: Transaction,
  trip: Pick<Trip, 'id' | 'ranges'>,
  chunks: Chunk[],
) {
  await deleteClippedChunks(transaction, [trip.id]);
  const rows = chunks.map(({ recordingId, index, data }) => ({
    id: `${trip.id}.${recordingId}.${index}`,
    trip_id: trip.id,
    ranges: JSON.stringify(trip.ranges),
    recording_id: recordingId,
    chunk_index: index,
    data,
  }));
  transaction.putRows('clipped_chunk', rows);
}

export async function deleteClippedChunks(transaction: Transaction, tripIds: string[]) {
  const rows = await transaction.getRowsBy('clipped_chunk', 'trip_id', tripIds);
  transaction.deleteRows('clipped_chunk', rows);
}
