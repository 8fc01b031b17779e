import type { Message } from '@boat-logging/core/chat/message';
import type { chatRoutes } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { canStartThread, requireThreadAccess } from '../../access/chat-access';
import { matchBlockBetween } from '../../access/community-access';
import type { DatabaseTransaction } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createForbiddenError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { countAttempt, type RateLimit } from '../rate-limits/rate-limits';
import { publishEvent } from '../realtime/publish-event';
import { parseMessageBody } from './message-body';
import { pushMessage } from './push-message';
import { getPeerId, requireMessage } from './queries';
import type { MessageRow, ThreadRow } from './tables';
import { incrementThreadVersion } from './threads';

/** Each kind is counted apart, so that chatting never uses up the requests for assistance. */
const MAX_MESSAGES_PER_MINUTE = { text: 120, invite: 60, assist: 30 };

function getSendLimit(userId: string, kind: Message['kind']): RateLimit {
  const maxAttempts = MAX_MESSAGES_PER_MINUTE[kind];
  return { key: ['sendMessage', kind, userId], maxAttempts, windowMs: MINUTE_MS };
}

async function getRecipientIds(
  transaction: DatabaseTransaction,
  thread: ThreadRow,
  senderId: string,
) {
  const peerId = getPeerId(thread, senderId);
  if (peerId) return [peerId];
  const members = await transaction
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', thread.id)
    .where('userId', '!=', senderId)
    .where((eb) => eb.not(matchBlockBetween(senderId, eb.ref('userId'))))
    // Their inbox entries reference these rows, so nobody may leave before the commit.
    .forKeyShare()
    .execute();
  return members.map((member) => member.userId);
}

/** Returns the ids of the users to notify: none if the message was already stored. */
async function storeMessage(
  transaction: DatabaseTransaction,
  message: Omit<MessageRow, 'sequence' | 'version' | 'editedAt' | 'isDeleted'>,
): Promise<string[]> {
  const { id: messageId, threadId, senderId } = message;
  const thread = await incrementThreadVersion(transaction, threadId);
  const { version, groupId } = thread;

  // The peer may have become hidden since the empty thread was opened.
  const peerId = getPeerId(thread, senderId);
  if (version === 1 && peerId && !(await canStartThread(transaction, senderId, peerId))) {
    throw createForbiddenError();
  }

  const insertedRow = await transaction
    .insertInto('messages')
    .values({ ...message, isDeleted: false, sequence: version, version })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return [];

  const recipientIds = await getRecipientIds(transaction, thread, senderId);
  const userIds = [senderId, ...recipientIds];
  const entry = { threadId, groupId, lastSequence: version, readSequence: version - 1 };
  await transaction
    .insertInto('inboxEntries')
    .values(userIds.map((userId) => ({ ...entry, userId })))
    .onConflict((conflict) =>
      conflict.columns(['threadId', 'userId']).doUpdateSet((eb) => ({
        lastSequence: version,
        activityOrder: eb.ref('excluded.activityOrder'),
      })),
    )
    .execute();
  await publishEvent(transaction, { type: 'messageChanged', threadId, messageId });
  await publishEvent(transaction, { type: 'inboxChanged', userIds });
  return recipientIds;
}

export async function sendMessage(
  services: ServerServices,
  { userId, params, body: newMessage }: RouteRequest<typeof chatRoutes.sendMessage>,
): Promise<Message> {
  const { database, clock } = services;
  const { id, kind } = newMessage;
  const row = {
    id,
    kind,
    threadId: params.id,
    senderId: userId,
    body: parseMessageBody(newMessage.body),
    position: kind === 'assist' ? newMessage.position : null,
    sentAt: clock.now(),
  };
  await requireThreadAccess(database, userId, params.id);
  await countAttempt(services, [getSendLimit(userId, kind)]);

  const { message, recipientIds } = await database.transaction().execute(async (transaction) => {
    const recipientIds = await storeMessage(transaction, row);
    const message = await requireMessage(transaction, id);
    const isIdTaken = message.sender.id !== userId || message.threadId !== params.id;
    if (isIdTaken) throw createForbiddenError();
    return { message, recipientIds };
  });
  if (recipientIds.length > 0) await pushMessage(services, message, recipientIds);
  return message;
}
