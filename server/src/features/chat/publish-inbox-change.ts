import type { Database } from '../../database/connect';
import { publishEvent } from '../realtime/publish-event';

/** Notifies every user who has the thread in their inbox. */
export async function publishInboxChange(database: Database, threadId: string): Promise<void> {
  const entries = await database
    .selectFrom('inboxEntries')
    .select('userId')
    .where('threadId', '=', threadId)
    .execute();
  const userIds = entries.map((entry) => entry.userId);
  await publishEvent(database, { type: 'inboxChanged', userIds });
}
