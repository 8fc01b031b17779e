import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { matchAnyId } from '../../database/match-any-id';
import type { ServerServices } from '../../services';
import { requestPushSend } from './send-loop';

const TTL_MS = DAY_MS;
/** A late alert would present an old request for assistance as current. */
const URGENT_TTL_MS = 30 * MINUTE_MS;
/** In code points. Together they stay under the payload limit of 4,096 bytes, even if escaped. */
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 200;

interface Push {
  userIds: string[];
  /** The user who caused the push. A block between them and a recipient cancels it. */
  senderId?: string;
  /** The message or post that the push announces. Its deletion cancels the push. */
  contentId?: string;
  title: string;
  body: string;
  /** The app's route to open when the notification is tapped. */
  path: string;
  isUrgent?: boolean;
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/** Queues one row for each device of the users. Returns whether there was any. */
async function insertPushes(
  { database, realClock }: ServerServices,
  { userIds, senderId, contentId, title, body, path, isUrgent = false }: Push,
): Promise<boolean> {
  const now = realClock.now();
  const rows = database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .where('sessions.userId', '=', matchAnyId(userIds))
    .where('sessions.expiresAt', '>', now)
    .select((eb) => [
      'token',
      eb.val(senderId ?? null).as('senderId'),
      eb.val(contentId ?? null).as('contentId'),
      eb.val(truncateText(title, MAX_TITLE_LENGTH)).as('title'),
      eb.val(truncateText(body, MAX_BODY_LENGTH)).as('body'),
      eb.val(path).as('path'),
      eb.val(isUrgent).as('isUrgent'),
      eb.val(now).as('dueAt'),
      eb.val(now + (isUrgent ? URGENT_TTL_MS : TTL_MS)).as('expiresAt'),
    ])
    // One recipient's concurrent sign-out would otherwise fail the foreign key for all of them.
    .forKeyShare('pushTokens');
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('queuedPushes')
    .columns([
      'token',
      'senderId',
      'contentId',
      'title',
      'body',
      'path',
      'isUrgent',
      'dueAt',
      'expiresAt',
    ])
    .expression(rows)
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows !== 0n;
}

/**
 * Queues a notification and starts sending it, without waiting for the push service. Call it after
 * the commit of what it announces. Never rejects: a failure is logged.
 */
export async function enqueuePush(services: ServerServices, push: Push): Promise<void> {
  try {
    if (await insertPushes(services, push)) requestPushSend(services);
  } catch (err) {
    services.logger.error({ err }, 'enqueuePush failed');
  }
}
