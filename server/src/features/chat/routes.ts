import { chatRoutes } from '@boat-logging/core/chat/routes';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { deleteMessage, editMessage } from './change-message';
import { getInboxPage, getUnreadCount, markRead } from './inbox';
import { getMessagePage } from './message-pages';
import { sendMessage } from './send-message';
import { findThreadSenderId, getThreadDetails, openDirectThread } from './threads';

export function registerChatRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  const { database } = services;
  registerRoute(chatRoutes.getInbox, (request) => getInboxPage(database, request));
  registerRoute(chatRoutes.getUnreadCount, async ({ userId }) => ({
    unreadCount: await getUnreadCount(database, userId),
  }));
  registerRoute(chatRoutes.markRead, async (request) => {
    await markRead(database, request);
    return {};
  });
  registerRoute(chatRoutes.openDirectThread, async ({ userId, params }) => ({
    threadId: await openDirectThread(database, userId, params.id),
  }));
  registerRoute(chatRoutes.getThreadSender, async ({ userId, params }) => ({
    senderId: await findThreadSenderId(database, userId, params.id),
  }));
  registerRoute(chatRoutes.getThread, ({ userId, params }) =>
    getThreadDetails(database, userId, params.id),
  );
  registerRoute(chatRoutes.getMessages, (request) => getMessagePage(database, request));
  registerRoute(chatRoutes.sendMessage, (request) => sendMessage(services, request));
  registerRoute(chatRoutes.editMessage, (request) => editMessage(services, request));
  registerRoute(chatRoutes.deleteMessage, (request) => deleteMessage(services, request));
}
