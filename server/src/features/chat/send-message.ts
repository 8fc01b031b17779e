import { isEqual } from 'es-toolkit/predicate';
import type { Message } from '@boat-logging/core/chat/message';
import type { chatRoutes } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import {
  canStartThread,
  requireActiveRecipient,
  requireThreadAccess,
} from '../../access/chat-access';
import type { DatabaseTransaction } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createFieldError, createForbiddenError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { selectGroupRecipients } from '../groups/queries';
import { countAttempt, type RateLimit } from '../rate-limits/rate-limits';
import { publishEvent } from '../realtime/publish-event';
import { parseMessageBody } from './message-body';
import { pushMessage } from './push-message';
import { getPeerId, requireMessage } from './queries';
import type { MessageRow, ThreadRow } from './tables';
import { incrementThreadVersion } from './threads';

/** Each kind is counted apart, so that chatting never uses up the requests for assistance. */
const MAX_MESSAGES_PER_MINUTE = { text: 120, invite: 60, assist: 30 };

type NewMessageRow = Omit<MessageRow, 'sequence' | 'version' | 'editedAt' | 'isDeleted'>;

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
  const members = await selectGroupRecipients(transaction, thread.id, senderId)
    // Their inbox entries reference these rows, so nobody may leave before the commit.
    .forKeyShare()
    .execute();
  return members.map((member) => member.userId);
}

/** A repeated id must not report success for content that was never stored. */
async function validateResend(transaction: DatabaseTransaction, message: NewMessageRow) {
  const stored = await requireMessage(transaction, message.id);
  const isIdTaken = stored.sender.id !== message.senderId || stored.threadId !== message.threadId;
  if (isIdTaken) throw createForbiddenError();
  if (stored.isDeleted || stored.editedAt !== null) return;
  if (stored.body !== message.body || !isEqual(stored.position, message.position)) {
    throw createFieldError('id', 'This message was already sent with another text or position');
  }
}

/** Returns the ids of the users to notify: none if the message was already stored. */
async function storeMessage(
  transaction: DatabaseTransaction,
  message: NewMessageRow,
): Promise<string[]> {
  const { id: messageId, threadId, senderId } = message;
  const thread = await incrementThreadVersion(transaction, threadId);
  const { version, groupId } = thread;

  // The peer may have become hidden since the empty thread was opened.
  const peerId = getPeerId(thread, senderId);
  if (version === 1 && peerId && !(await canStartThread(transaction, senderId, peerId))) {
    throw createForbiddenError();
  }
  if (peerId) await requireActiveRecipient(transaction, peerId);

  const insertedRow = await transaction
    .insertInto('messages')
    .values({ ...message, isDeleted: false, sequence: version, version })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    await validateResend(transaction, message);
    return [];
  }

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
    return { message: await requireMessage(transaction, id), recipientIds };
  });
  if (recipientIds.length > 0) await pushMessage(services, message, recipientIds);
  return message;
}
