import { randomUUID } from 'node:crypto';
import type { Session } from '@boat-logging/core/accounts/routes';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { batchQueries } from '../../database/batch-queries';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import type { Identity } from '../../http/request-client';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { publishEvent } from '../realtime/publish-event';
import type { UserRow } from './tables';
import {
  createRefreshToken,
  deriveNextRefreshToken,
  hashRefreshToken,
  signAccessToken,
  verifyAccessToken,
} from './tokens';
import { getUserRow, toUser } from './users';

/** Counted from the last refresh. Over a year, so that one cruise each summer keeps a session. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

function createInvalidTokenError(): RequestError {
  return new RequestError(
    { statusCode: 401, code: 'invalid_token', message: 'Sign in to continue' },
    { 'www-authenticate': 'Bearer' },
  );
}

export async function createSession(
  services: ServerServices,
  transaction: DatabaseTransaction,
  user: UserRow,
): Promise<Session> {
  if (user.suspendedAt !== null) {
    const message = 'This account has been suspended';
    throw new RequestError({ statusCode: 403, code: 'account_suspended', message });
  }
  const id = randomUUID();
  const refreshToken = createRefreshToken();
  await transaction
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      tokenHash: hashRefreshToken(refreshToken),
      expiresAt: services.realClock.now() + SESSION_LIFETIME_MS,
    })
    .execute();
  const accessToken = await signAccessToken(services, { sub: user.id, sid: id });
  return { accessToken, refreshToken, user: toUser(user) };
}

/** Rotates `refreshToken`. It stays valid until its successor is used, as the reply can be lost. */
export async function refreshSession(
  services: ServerServices,
  refreshToken: string,
): Promise<Session> {
  const { database, realClock } = services;
  const tokenHash = hashRefreshToken(refreshToken);
  const nextRefreshToken = deriveNextRefreshToken(services, refreshToken);
  const session = await database
    .updateTable('sessions')
    .set({
      tokenHash: hashRefreshToken(nextRefreshToken),
      previousTokenHash: tokenHash,
      expiresAt: realClock.now() + SESSION_LIFETIME_MS,
    })
    .where((eb) => eb.or({ tokenHash, previousTokenHash: tokenHash }))
    .where('expiresAt', '>', realClock.now())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw createInvalidTokenError();

  return {
    accessToken: await signAccessToken(services, { sub: session.userId, sid: session.id }),
    refreshToken: nextRefreshToken,
    user: toUser(await getUserRow(database, session.userId)),
  };
}

export async function revokeSession(database: Database, refreshToken: string): Promise<void> {
  const tokenHash = hashRefreshToken(refreshToken);
  const session = await database
    .deleteFrom('sessions')
    .where((eb) => eb.or({ tokenHash, previousTokenHash: tokenHash }))
    .returning('userId')
    .executeTakeFirst();
  if (session) await publishEvent(database, { type: 'accessChanged', userIds: [session.userId] });
}

export async function revokeUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
  await publishEvent(database, { type: 'accessChanged', userIds: [userId] });
}

const findSession = batchQueries(async (database, ids: readonly string[]) => {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('id', '=', matchAnyId(ids))
    .execute();
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return ids.map((id) => sessionsById.get(id));
});

/** Reads the session on every request, so that revocation is immediate. */
export async function authenticateUser(
  services: ServerServices,
  authorizationHeader = '',
): Promise<Identity> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const claims = accessToken ? await verifyAccessToken(services, accessToken) : null;
  if (!claims) throw createInvalidTokenError();

  const session = await findSession(services.database, claims.sid);
  if (!session || session.expiresAt <= services.realClock.now()) throw createInvalidTokenError();
  return { userId: session.userId, sessionId: session.id };
}
