import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { queuePhotoDeletions } from './photo-queues';
import type { Transaction } from './transaction';

export function getEntryPhotoIds({ content }: Pick<LogEntry, 'content'>): string[] {
  return content.kind === 'photo' ? [content.photo.id] : [];
}

/** Deletes the log entries of the recordings, with their outbox entries and their photos. */
export async function deleteRecordingLogs(transaction: Transaction, recordingIds: string[]) {
  const rows = await transaction.getRowsBy('logEntry', 'recording_id', recordingIds);
  const ids = rows.map((row) => row.id);
  const photoIds = rows.flatMap((row) => getEntryPhotoIds(JSON.parse(row.value) as LogEntry));
  transaction.deleteRows('logEntry', rows);
  transaction.deleteRows('outbox', await transaction.getRowsBy('outbox', 'entity_id', ids));
  queuePhotoDeletions(transaction, photoIds);
}
