import { formatDuration, formatTime } from '@boat-logging/core/format/time';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import { getExpiryTime } from '@boat-logging/core/sharing/link-status';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import { DAY_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { getZonedDateTime } from '@boat-logging/core/time/time-zone';
import type { Synced } from '../../store/records';

const MAX_SENT_AGE_MS = 3 * PUBLISH_INTERVAL_MS;

export interface LocalClock {
  now: number;
  timeZone: string;
}

/** "16:00" today, "16:00 tomorrow", and "16:00 on Sun 25 Oct" on any other day. */
export function formatDayTime(t: number, { now, timeZone }: LocalClock): string {
  const time = formatTime(t, timeZone);
  const dateTime = getZonedDateTime(t, timeZone);
  const today = getZonedDateTime(now, timeZone);
  if (dateTime.hasSame(today, 'day')) return time;
  if (dateTime.hasSame(today.plus({ days: 1 }), 'day')) return `${time} tomorrow`;
  return `${time} on ${dateTime.toFormat('ccc d LLL')}`;
}

/** Like `formatDuration`, but rounds to days from two days up. */
export function formatLongDuration(durationMs: number): string {
  return durationMs < 2 * DAY_MS
    ? formatDuration(durationMs)
    : `${Math.round(durationMs / DAY_MS)} days`;
}

function formatLastSent(lastSentAt: number | null, now: number): string {
  if (lastSentAt === null) return 'nothing sent yet';
  const ageMinutes = Math.floor((now - lastSentAt) / MINUTE_MS);
  return ageMinutes < 1
    ? 'last sent just now'
    : `last sent ${formatDuration(ageMinutes * MINUTE_MS)} ago`;
}

export interface PublishingState {
  isOffline: boolean;
  lastSentAt: number | null;
}

export function describePublishing({ isOffline, lastSentAt }: PublishingState, now: number) {
  const lastSent = formatLastSent(lastSentAt, now);
  if (isOffline) return { text: `Offline, ${lastSent}`, isAlert: true };
  // Without GPS there is nothing to send, even with a connection.
  if (lastSentAt === null) return { text: 'Position not sent yet', isAlert: true };
  if (now - lastSentAt > MAX_SENT_AGE_MS) {
    return { text: `No new position, ${lastSent}`, isAlert: true };
  }
  return { text: `Sharing your position, ${lastSent}`, isAlert: false };
}

export function describeLink(
  link: ShareLink,
  clock: LocalClock,
): { title: string; subtitle: string } {
  const { options } = link;
  if (options.kind === 'trip') {
    return {
      title: options.isWholeTrack ? 'Trip, whole track' : 'Trip, ends hidden',
      subtitle: `Shared at ${formatDayTime(link.createdAt, clock)}`,
    };
  }
  const expiresAt = getExpiryTime(link);
  const contents = ['Position', options.showSpeed && 'speed', options.showWeather && 'weather'];
  return {
    title:
      expiresAt === null ? 'Live for this trip' : `Live until ${formatDayTime(expiresAt, clock)}`,
    subtitle: contents.filter(Boolean).join(', '),
  };
}

/** What the server has not done yet, or null if it has confirmed the link as the phone has it. */
export function getLinkWarning({
  endedAt,
  syncState,
  syncError,
}: Synced<ShareLink>): string | null {
  if (syncState === 'synced') return null;
  if (syncState === 'rejected') return `This link does not work. ${syncError ?? ''}`.trim();
  const reason = syncState === 'failed' ? 'Could not sync.' : 'Waiting to sync.';
  return `${endedAt === null ? 'Not live yet.' : 'Not revoked yet.'} ${reason}`;
}
