import type { Database } from '../../database/connect';

/**
 * Gives `token` to `sessionId`, replacing that session's previous token. A previous registration is
 * deleted instead of updated, so that the pushes queued for it never reach another account.
 */
export async function registerPushToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('pushTokens')
      .where((eb) => eb.or({ token, sessionId }))
      .where((eb) => eb.not(eb.and({ token, sessionId })))
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ token, sessionId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function selectUserPushTokens(database: Database, userId: string) {
  return database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('sessions.userId', '=', userId);
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}
