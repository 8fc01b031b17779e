import type { Database } from '../../database/connect';

/** Deletes the queued pushes that announce a message or a post. */
export async function cancelContentPushes(database: Database, contentId: string): Promise<void> {
  await database.deleteFrom('queuedPushes').where('contentId', '=', contentId).execute();
}

export async function cancelSenderPushes(
  database: Database,
  senderId: string,
  recipientId: string,
): Promise<void> {
  const recipientTokens = database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('sessions.userId', '=', recipientId);
  await database
    .deleteFrom('queuedPushes')
    .where('senderId', '=', senderId)
    .where('token', 'in', recipientTokens)
    .execute();
}
