import { router } from 'expo-router';

export function openDirectChat(userId: string): void {
  router.push(`/chat/with/${userId}`);
}
