import { formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { router } from 'expo-router';

/** `title` names the chat until its thread has loaded, which offline it never does. */
export function openThread(id: string, title: string): void {
  router.navigate({ pathname: '/chat/[id]', params: { id, title } });
}

export function openDirectChat(peer: Profile): void {
  const params = { id: peer.id, title: formatNameAndBoat(peer) };
  router.navigate({ pathname: '/chat/with/[id]', params });
}
