import { formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import type { Thread } from '@boat-logging/core/chat/routes';
import { formatDate, formatTime } from '@boat-logging/core/format/time';
import { getLocalDate } from '@boat-logging/core/time/time-zone';

export function getThreadTitle({ title, peer }: Thread): string {
  return peer ? formatNameAndBoat(peer) : title;
}

export function isSameDay(t: number, otherT: number, timeZone: string): boolean {
  return getLocalDate(t, timeZone) === getLocalDate(otherT, timeZone);
}

/** "Today", "Sun 25 Oct" or, in another year, "Sun 25 Oct 2026". */
export function formatDay(t: number, now: number, timeZone: string): string {
  if (isSameDay(t, now, timeZone)) return 'Today';
  const currentYear = getLocalDate(now, timeZone).slice(0, 4);
  return formatDate(getLocalDate(t, timeZone)).replace(` ${currentYear}`, '');
}

export function formatInboxTime(t: number, now: number, timeZone: string): string {
  return isSameDay(t, now, timeZone) ? formatTime(t, timeZone) : formatDay(t, now, timeZone);
}
