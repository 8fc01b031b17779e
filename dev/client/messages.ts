import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { callRoute } from './call-route';
import type { ApiUser } from './users';

export async function sendMessage(sender: ApiUser, threadId: string, text: string): Promise<void> {
  await callRoute(sender, chatRoutes.sendMessage, {
    params: { id: threadId },
    body: { id: randomUUID(), kind: 'text', body: text, position: null },
  });
}

export async function sendDirectMessage(sender: ApiUser, recipient: ApiUser, text: string) {
  const params = { id: recipient.userId };
  const { threadId } = await callRoute(sender, chatRoutes.openDirectThread, { params });
  await sendMessage(sender, threadId, text);
}
