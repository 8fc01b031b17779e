import type { Trip } from '@boat-logging/core/trips/trip';
import { difference, uniq } from 'es-toolkit/array';
import { deleteRecordings, getRecordingIds } from './chunks';
import { deleteClippedChunks } from './clipped-chunks';
import { deleteRecordingLogs } from './log-entries';
import type { RowReader, Transaction } from './transaction';

/** A trip retains every recording that it has ever used, since an edit can be undone or rejected. */
export function retainRecordings(transaction: Transaction, trips: Trip[]) {
  const rows = trips.flatMap((trip) =>
    getRecordingIds(trip).map((recordingId) => ({
      id: `${trip.id}.${recordingId}`,
      trip_id: trip.id,
      recording_id: recordingId,
    })),
  );
  transaction.putRows('trip_recording', rows);
}

/** Frees the tracks and logs of removed `trips`, except those that another trip retains. */
export async function releaseRecordings(transaction: Transaction, trips: Trip[]) {
  const tripIds = trips.map((trip) => trip.id);
  const rows = await transaction.getRowsBy('trip_recording', 'trip_id', tripIds);
  transaction.deleteRows('trip_recording', rows);
  const releasedIds = uniq(rows.map((row) => row.recording_id));
  const unusedIds = await getUnusedRecordingIds(transaction, releasedIds);
  await deleteRecordings(transaction, unusedIds);
  await deleteRecordingLogs(transaction, unusedIds);
  await deleteClippedChunks(transaction, tripIds);
}

export async function getUnusedRecordingIds(
  reader: RowReader,
  recordingIds: string[],
): Promise<string[]> {
  const rows = await reader.getRowsBy('trip_recording', 'recording_id', recordingIds);
  const usedIds = rows.map((row) => row.recording_id);
  return difference(recordingIds, usedIds);
}
