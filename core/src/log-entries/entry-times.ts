import { clamp } from 'es-toolkit/math';
import { DateTime } from 'luxon';
import { getZonedDateTime } from '../time/time-zone';
import type { Trip } from '../trips/trip';
import type { LogEntry } from './log-entry';
import { READING_TOLERANCE_MS, WEATHER_INTERVAL_MS } from './weather-schedule';

/** An entry that is not yet assigned to a range of a finished trip. */
export type DraftEntry = Omit<LogEntry, 'recordingId'>;

/**
 * Moves each draft that lies outside the trip to the end of the range before it. An auto-stopped
 * trip ends when the stillness began, so whatever was logged during the wait is at that position.
 */
export function fitEntriesToTrip(
  { ranges, endedAt }: Pick<Trip, 'ranges' | 'endedAt'>,
  drafts: readonly DraftEntry[],
): LogEntry[] {
  // Of the observations during a long wait, only the first is the weather at the end.
  const isRedundant = ({ t, content }: DraftEntry) =>
    content.kind === 'weather' && t - endedAt >= WEATHER_INTERVAL_MS;
  const sortedDrafts = drafts
    .filter((draft) => !isRedundant(draft))
    .sort((first, second) => first.t - second.t);

  return sortedDrafts.map((draft, index) => {
    const { recordingId, from, to } = ranges.reduce((latest, range) =>
      range.from <= draft.t ? range : latest,
    );
    // Moved entries stay a millisecond apart, which preserves their order.
    const laterCount = sortedDrafts.length - 1 - index;
    const t = clamp(draft.t > to ? to - laterCount : Math.floor(draft.t), from, to);
    return { ...draft, recordingId, t, content: getContentAt(draft, t) };
  });
}

/** `Weather` carries its own time. A barometer reading has only the entry's, so it cannot move. */
function getContentAt({ content, t: originalTime }: DraftEntry, t: number): LogEntry['content'] {
  const isMoved = Math.abs(originalTime - t) > READING_TOLERANCE_MS;
  return content.kind === 'weather' && isMoved ? { ...content, barometerHpa: null } : content;
}

/** The EXIF time `takenAt` if it is within the trip. Without an offset, it is in the trip's zone. */
export function getCaptureTime(
  takenAt: string | null,
  { startedAt, endedAt, timezone }: Pick<Trip, 'startedAt' | 'endedAt' | 'timezone'>,
): number | null {
  if (takenAt === null) return null;
  const { zone } = getZonedDateTime(startedAt, timezone);
  const t = DateTime.fromISO(takenAt, { zone }).toMillis();
  return startedAt <= t && t <= endedAt ? t : null;
}
