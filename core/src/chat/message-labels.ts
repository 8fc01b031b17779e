import { getProfileName, type Profile } from '../profiles/profile';
import type { Message } from './message';
import { MAX_UNREAD_COUNT } from './routes';

export const MESSAGE_KIND_LABELS = { assist: 'Assistance request', invite: 'Invitation aboard' };

export const EMERGENCY_ADVICE =
  'If anyone is in danger, call on VHF channel 16 or ring the emergency number (112, 999 or 911).';
export const ASSIST_DISCLAIMER = 'This is not an emergency service';

/** A message as one line, for the Inbox and for notifications. */
export function formatMessagePreview({ kind, body, isDeleted }: Message): string {
  if (isDeleted) return 'Message deleted';
  const text = body.replace(/\s+/g, ' ');
  return kind === 'text' ? text : `${MESSAGE_KIND_LABELS[kind]}: ${text}`;
}

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
}

/** "Ada · Petrel", or "Skipper of Petrel" for a user without a name. */
export function formatNameAndBoat(profile: Profile): string {
  const { displayName, boat } = profile;
  return displayName && boat ? `${displayName} · ${boat.name}` : getProfileName(profile);
}
