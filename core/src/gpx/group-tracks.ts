import { sortBy, uniqBy } from 'es-toolkit/array';
import { isEncodableFix } from '../track/chunk-codec';
import type { Fix } from '../track/types';
import type { GpxPoint, GpxTrack } from './parse-gpx';

export interface TimedTrack {
  name: string;
  startedAt: number;
  endedAt: number;
  /** In time order, with distinct times. */
  fixes: Fix[];
}

interface GroupedTracks {
  /** Tracks that follow one another. Simultaneous ones, such as two boats', are kept apart. */
  sequences: TimedTrack[][];
  untimedTracks: GpxTrack[];
  /** Points with an invalid value, or without a time in a track that has times. */
  skippedPointCount: number;
}

export function groupTracks(tracks: readonly GpxTrack[]): GroupedTracks {
  const timedTracks: TimedTrack[] = [];
  const untimedTracks: GpxTrack[] = [];
  let skippedPointCount = 0;
  for (const { name, points } of tracks) {
    const validPoints = points.filter(isValidPoint);
    const timedPoints = validPoints.filter(hasTime);
    const fixes = uniqBy(timedPoints, (fix) => fix.t).sort((a, b) => a.t - b.t);
    const startedAt = fixes[0]?.t ?? 0;
    const endedAt = fixes.at(-1)?.t ?? 0;
    // Some programs stamp every point with the time of the export.
    const hasSingleTimestamp = fixes.length === 1 && validPoints.length > 1;
    const isTimed = !hasSingleTimestamp && timedPoints.length >= validPoints.length / 2;
    if (isTimed) timedTracks.push({ name, startedAt, endedAt, fixes });
    else untimedTracks.push({ name, points: validPoints });
    skippedPointCount += points.length - (isTimed ? timedPoints : validPoints).length;
  }
  return { sequences: createSequences(timedTracks), untimedTracks, skippedPointCount };
}

/** Time 0 or earlier (1970, 0001) is what programs write for an unknown time. */
function hasTime(point: GpxPoint): point is Fix {
  return point.t !== null && point.t > 0;
}

function isValidPoint(point: GpxPoint): boolean {
  return !Number.isNaN(point.t) && isEncodableFix(hasTime(point) ? point : { ...point, t: 0 });
}

function createSequences(tracks: readonly TimedTrack[]): TimedTrack[][] {
  const sequences: TimedTrack[][] = [];
  for (const track of sortBy(tracks, ['startedAt'])) {
    const sequence = sequences.find((earlier) => (earlier.at(-1)?.endedAt ?? 0) <= track.startedAt);
    if (sequence) sequence.push(track);
    else sequences.push([track]);
  }
  return sequences;
}
