import type { BoatType } from '../boats/boat';
import { buildTripTrack, type TrackSource } from './build-trip';
import {
  clipRanges,
  coalesceRanges,
  getRangePoints,
  splitRanges,
  type SplitOptions,
  type TimeSpan,
} from './ranges';
import { UNTIMED_FIGURES, type RecordingRange, type Trip, type TripDetails } from './trip';
import { combineDetails, divideEngineTime } from './trip-details';

/** The trips on one side of an edit, in time order. The first keeps its id through the edit. */
export type EditedTrips = [Trip] | [Trip, Trip];

export interface TripEdit {
  kind: 'trim' | 'split' | 'merge' | 'move';
  before: EditedTrips;
  after: EditedTrips;
}

/** Null if `ranges` have fewer than two points, as for every builder in this file. */
function rebuildTrip(trip: Trip, ranges: RecordingRange[], source: TrackSource): Trip | null {
  if (getRangePoints(ranges, source.points).length < 2) return null;
  return {
    ...trip,
    ...buildTripTrack(ranges, source),
    ...(trip.hasTimes === false && UNTIMED_FIGURES),
  };
}

export function buildTrimmedTrip(trip: Trip, span: TimeSpan, source: TrackSource): Trip | null {
  return rebuildTrip(trip, clipRanges(trip.ranges, span, source.points), source);
}

/** The first part keeps the id, the title and the notes. */
export function buildSplitTrips(
  trip: Trip,
  { secondId, ...options }: SplitOptions & { secondId: string },
  source: TrackSource,
): [Trip, Trip] | null {
  const parts = splitRanges(trip.ranges, options, source.points) ?? [];
  const [first, second] = parts.map((ranges) => rebuildTrip(trip, ranges, source));
  if (!first || !second) return null;
  return divideEngineTime(
    trip.engineMs,
    { ...first, endReason: 'manual' },
    { ...copyTrip(second, secondId), title: '', notes: '' },
  );
}

/** `first` must end no later than `second` starts. */
export function buildMergedTrip(
  [first, second]: [Trip, Trip],
  boatType: BoatType,
  source: TrackSource,
): Trip | null {
  const trip = {
    ...first,
    ...combineDetails([first, second], boatType),
    endReason: second.endReason,
  };
  return rebuildTrip(trip, coalesceRanges([...first.ranges, ...second.ranges]), source);
}

export function canMergeTrips(trip: Trip, other: Trip): boolean {
  return (
    trip.id !== other.id &&
    trip.boatId === other.boatId &&
    trip.userId === other.userId &&
    trip.hasTimes !== false &&
    other.hasTimes !== false &&
    (trip.endedAt <= other.startedAt || other.endedAt <= trip.startedAt)
  );
}

/**
 * The trips as they were before `edit`, with the details that were typed into `current` since.
 * A deletion is final, so a trip that a merge removed returns as `secondId`.
 */
export function buildRestoredTrips(
  { before, after }: TripEdit,
  { current, boatType, secondId }: { current: EditedTrips; boatType: BoatType; secondId: string },
): EditedTrips {
  const isChanged = (key: keyof TripDetails) =>
    current.some((trip, index) => trip[key] !== after[index]?.[key]);
  const { title, notes, engineMs } = combineDetails(current, boatType);
  const first = {
    ...before[0],
    ...(isChanged('title') && { title }),
    // Rejoining two titled parts moves the second title into the notes.
    ...((isChanged('notes') || notes !== current[0].notes) && { notes }),
    ...(isChanged('engineMs') && { engineMs }),
  };
  if (!before[1]) return [first];
  const second = copyTrip(before[1], secondId);
  return isChanged('engineMs') ? divideEngineTime(engineMs, first, second) : [first, second];
}

function copyTrip(trip: Trip, id: string): Trip {
  return { ...trip, id, origin: trip.origin ?? 'edited' };
}
