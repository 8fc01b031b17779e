import type { Message } from '@boat-logging/core/chat/message';
import { formatMessagePreview, formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import type { ServerServices } from '../../services';
import { enqueuePush } from '../push/enqueue-push';

export async function pushMessage(
  services: ServerServices,
  message: Message,
  userIds: string[],
): Promise<void> {
  const { threadId, sender, kind } = message;
  const group = await services.database
    .selectFrom('groups')
    .select('name')
    .where('id', '=', threadId)
    .executeTakeFirst();
  await enqueuePush(services, {
    userIds,
    senderId: sender.id,
    contentId: message.id,
    title: group ? `${getProfileName(sender)} in ${group.name}` : formatNameAndBoat(sender),
    body: formatMessagePreview(message),
    path: `/chat/${threadId}`,
    isUrgent: kind === 'assist',
  });
}
