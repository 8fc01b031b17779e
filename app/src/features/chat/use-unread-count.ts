import { chatRoutes } from '@boat-logging/core/chat/routes';
import { useServerQuery } from '../../hooks/use-server-query';

export function useUnreadCount(): number {
  return useServerQuery(chatRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;
}
