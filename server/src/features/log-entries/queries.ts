import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { Database } from '../../database/connect';

/** Selects the columns of a `LogEntry`, in time order. */
export function selectLogEntries(database: Database) {
  return database
    .selectFrom('logEntries')
    .select(['id', 'userId', 'recordingId', 't', 'content'])
    .orderBy('t');
}

export function loadLogEntries(database: Database, ids: string[]): Promise<LogEntry[]> {
  return selectLogEntries(database).where('id', 'in', ids).execute();
}
