import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';

export interface LogEntryTables {
  logEntries: LogEntry & { boatId: string; photoId: string | null };
}
