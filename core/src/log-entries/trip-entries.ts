import type { Trip } from '../trips/trip';
import type { LogEntry } from './log-entry';

/**
 * The entries inside the trip's ranges, in time order. There is no margin, so a trim hides all
 * that it cuts off. Entries made after the end are moved inside by `fitEntriesToTrip`.
 */
export function getTripEntries<Entry extends Pick<LogEntry, 'recordingId' | 't'>>(
  { ranges }: Pick<Trip, 'ranges'>,
  entries: readonly Entry[],
): Entry[] {
  const isInRange = ({ recordingId, t }: Entry) =>
    ranges.some((range) => range.recordingId === recordingId && range.from <= t && t <= range.to);
  return entries.filter(isInRange).sort((first, second) => first.t - second.t);
}
