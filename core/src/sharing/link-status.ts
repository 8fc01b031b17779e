import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { ShareLink } from './share-link';

/** Null for a link that lasts until it is ended. */
export function getExpiryTime({
  createdAt,
  options,
}: Pick<ShareLink, 'createdAt' | 'options'>): number | null {
  return options.kind === 'timed' ? createdAt + options.hours * HOUR_MS : null;
}

export function isLinkActive(
  link: Pick<ShareLink, 'createdAt' | 'endedAt' | 'options'>,
  now: number,
): boolean {
  return link.endedAt === null && now < (getExpiryTime(link) ?? Infinity);
}

/** When the contact of a float plan is alerted. */
export function getAlertTime(dueAt: number, graceMinutes: number): number {
  return dueAt + graceMinutes * MINUTE_MS;
}

export function getWatchUrl(serverUrl: string, token: string): string {
  return `${serverUrl}/w/${token}`;
}
