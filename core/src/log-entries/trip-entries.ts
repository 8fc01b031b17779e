import { containsTime } from '../trips/ranges';
import type { Trip } from '../trips/trip';
import type { LogEntry } from './log-entry';

export function isEntryOfTrip(
  { ranges }: Pick<Trip, 'ranges'>,
  { recordingId, t }: Pick<LogEntry, 'recordingId' | 't'>,
): boolean {
  return ranges.some((range) => range.recordingId === recordingId && containsTime(range, t));
}

/**
 * The entries inside the trip's ranges, in time order. There is no margin, so a trim hides all
 * that it cuts off. Entries made after the end are moved inside by `fitEntriesToTrip`.
 */
export function getTripEntries<Entry extends Pick<LogEntry, 'recordingId' | 't'>>(
  trip: Pick<Trip, 'ranges'>,
  entries: readonly Entry[],
): Entry[] {
  return entries
    .filter((entry) => isEntryOfTrip(trip, entry))
    .sort((first, second) => first.t - second.t);
}
