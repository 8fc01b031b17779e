import type { Message } from '@boat-logging/core/chat/message';
import { EDIT_WINDOW_MINUTES, isEditable } from '@boat-logging/core/chat/message-rules';
import type { chatRoutes } from '@boat-logging/core/chat/routes';
import { requireThreadAccess } from '../../access/chat-access';
import type { Database } from '../../database/connect';
import type { RouteRequest } from '../../http/register-route';
import { createForbiddenError, RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { cancelContentPushes } from '../push/cancel-pushes';
import { publishEvent } from '../realtime/publish-event';
import { publishInboxChange } from './publish-inbox-change';
import { parseMessageBody } from './message-body';
import { requireMessage } from './queries';
import type { MessageRow } from './tables';
import { incrementThreadVersion } from './threads';

type MessageKey = Pick<Message, 'id' | 'threadId'>;

function updateMessage(
  database: Database,
  { id, threadId }: MessageKey,
  fields: Partial<MessageRow>,
): Promise<Message> {
  return database.transaction().execute(async (transaction) => {
    const { version } = await incrementThreadVersion(transaction, threadId);
    await transaction
      .updateTable('messages')
      .set({ ...fields, version })
      .where('id', '=', id)
      .where('isDeleted', '=', false)
      .execute();
    if (fields.isDeleted) await cancelContentPushes(transaction, id);
    await publishEvent(transaction, { type: 'messageChanged', threadId, messageId: id });
    await publishInboxChange(transaction, threadId);
    return requireMessage(transaction, id);
  });
}

/** Removes the text and the position, and leaves a tombstone. Applies no access rule. */
export function eraseMessage(database: Database, message: MessageKey): Promise<Message> {
  return updateMessage(database, message, { isDeleted: true, body: '', position: null });
}

async function requireOwnMessage(database: Database, userId: string, id: string) {
  const message = await requireMessage(database, id);
  if (message.sender.id !== userId) throw createForbiddenError();
  await requireThreadAccess(database, userId, message.threadId);
  return message;
}

function assertEditable(message: Message, now: number): void {
  if (isEditable(message, now)) return;
  throw new RequestError({
    statusCode: 409,
    code: 'not_editable',
    message: message.isDeleted
      ? 'This message was deleted'
      : `A message can be changed only for ${EDIT_WINDOW_MINUTES} min`,
  });
}

export async function editMessage(
  { database, clock }: ServerServices,
  { userId, params, body }: RouteRequest<typeof chatRoutes.editMessage>,
): Promise<Message> {
  const message = await requireOwnMessage(database, userId, params.id);
  const editedAt = clock.now();
  assertEditable(message, editedAt);
  return updateMessage(database, message, { body: parseMessageBody(body.body), editedAt });
}

export async function deleteMessage(
  { database, clock }: ServerServices,
  { userId, params }: RouteRequest<typeof chatRoutes.deleteMessage>,
): Promise<Message> {
  const message = await requireOwnMessage(database, userId, params.id);
  if (message.isDeleted) return message;
  assertEditable(message, clock.now());
  return eraseMessage(database, message);
}
