import { getTrackSegments } from './segments';
import { countCoordinates, simplifySegments } from './simplify';
import type { TrackPoint, TrackSegment } from './types';

export const LIVE_TRACK_MAX_POINTS = 1000;

/** The line of a trip in progress. It is derived from the stored points and is not persisted. */
export interface LiveTrack {
  segments: TrackSegment[];
  lastPoint: TrackPoint | null;
}

export const EMPTY_LIVE_TRACK: LiveTrack = { segments: [], lastPoint: null };

/** Appends newly kept points or, to `EMPTY_LIVE_TRACK`, all the stored points of a resumed trip. */
export function extendLiveTrack(track: LiveTrack, points: readonly TrackPoint[]): LiveTrack {
  const lastPoint = points.at(-1);
  if (!lastPoint) return track;

  const connectedPoints = track.lastPoint ? [track.lastPoint, ...points] : points;
  const addedSegments = getTrackSegments(connectedPoints, LIVE_TRACK_MAX_POINTS);
  const segments = joinSegments(track.segments, addedSegments);
  if (countCoordinates(segments) <= LIVE_TRACK_MAX_POINTS) return { segments, lastPoint };
  // Halving amortises one simplification over hundreds of points.
  return { segments: simplifySegments(segments, LIVE_TRACK_MAX_POINTS / 2), lastPoint };
}

/** `tail` starts at the last coordinate of `head`. */
function joinSegments(head: TrackSegment[], tail: TrackSegment[]): TrackSegment[] {
  const last = head.at(-1);
  const [next, ...remaining] = tail;
  if (!last || last.coordinates.length === 1) return tail;
  if (last.isGap !== next?.isGap) return [...head, ...tail];

  const coordinates = last.coordinates.concat(next.coordinates.slice(1));
  return [...head.slice(0, -1), { isGap: last.isGap, coordinates }, ...remaining];
}
