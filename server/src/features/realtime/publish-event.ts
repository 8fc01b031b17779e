import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { Database } from '../../database/connect';

export const EVENT_CHANNEL = 'realtime';
/** A NOTIFY payload must be under 8,000 bytes. */
const MAX_USER_IDS_PER_PAYLOAD = 150;

export type ServerEvent =
  | { type: 'messageChanged'; threadId: string; messageId: string }
  | { type: 'scopeChanged'; scopeId: string; version: number }
  | { type: 'inboxChanged' | 'groupsChanged' | 'scopeRemoved'; userIds: readonly string[] }
  /** What these users may read, or who may see them, has changed. */
  | { type: 'accessChanged'; userIds: readonly string[] }
  | { type: 'positionsChanged'; userIds: readonly string[] };

function splitEvent(event: ServerEvent): ServerEvent[] {
  if (!('userIds' in event)) return [event];
  return chunk(event.userIds, MAX_USER_IDS_PER_PAYLOAD).map((userIds) => ({ ...event, userIds }));
}

/** Sends the event to every server process. In a transaction, it is sent on commit. */
export async function publishEvent(database: Database, event: ServerEvent): Promise<void> {
  for (const part of splitEvent(event)) {
    await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(part)})`.execute(database);
  }
}
