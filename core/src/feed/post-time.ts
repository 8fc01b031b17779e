import { formatDate } from '../format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { getLocalDate } from '../time/time-zone';

/** "Just now", "5 min ago" and "3 h ago" within a day, and then the date. */
export function formatPostTime(createdAt: number, now: number, timeZone: string): string {
  const ageMs = now - createdAt;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatDate(getLocalDate(createdAt, timeZone));
}
