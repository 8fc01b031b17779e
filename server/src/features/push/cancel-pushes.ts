import type { Database } from '../../database/connect';
import { selectUserPushTokens } from './push-tokens';

/** Deletes the queued pushes that announce a message or a post. */
export async function cancelContentPushes(database: Database, contentId: string): Promise<void> {
  await database.deleteFrom('queuedPushes').where('contentId', '=', contentId).execute();
}

export async function cancelSenderPushes(
  database: Database,
  senderId: string,
  recipientId: string,
): Promise<void> {
  await database
    .deleteFrom('queuedPushes')
    .where('senderId', '=', senderId)
    .where('token', 'in', selectUserPushTokens(database, recipientId))
    .execute();
}
