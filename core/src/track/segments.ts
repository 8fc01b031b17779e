import { isGapBetween } from './gaps';
import { timeBisector } from './interpolation';
import { simplifySegments } from './simplify';
import type { SpeedBandRun } from './speed-profile';
import type { TrackPoint, TrackSegment } from './types';

interface SegmentOptions {
  /** A segment also ends wherever the band changes, even if those ends exceed `maxPointCount`. */
  bandRuns?: SpeedBandRun[];
  /** The positive tolerance of the first simplification pass. A larger one saves passes. */
  minToleranceM?: number;
}

/**
 * The line to draw for points in time order, with at most `maxPointCount` coordinates in total.
 * Solid and gap segments alternate, and each starts at the last coordinate of the one before.
 */
export function getTrackSegments(
  points: readonly TrackPoint[],
  maxPointCount: number,
  { bandRuns, minToleranceM }: SegmentOptions = {},
): TrackSegment[] {
  const segments = splitTrack(points, bandRuns);
  return simplifySegments(segments, maxPointCount, minToleranceM).map((segment) => ({
    ...segment,
    coordinates: segment.coordinates.map(({ lat, lon }) => ({ lat, lon })),
  }));
}

function splitTrack(points: readonly TrackPoint[], bandRuns?: SpeedBandRun[]): TrackSegment[] {
  if (points.length === 1) return [{ isGap: false, coordinates: [...points] }];
  return bandRuns ? splitByBand(points, bandRuns) : splitAtGaps(points);
}

function splitByBand(points: readonly TrackPoint[], bandRuns: SpeedBandRun[]): TrackSegment[] {
  let startIndex = 0;
  return bandRuns.flatMap(({ speedBand, endsAt }) => {
    const endIndex = timeBisector.right(points, endsAt);
    const segments = splitAtGaps(points.slice(startIndex, endIndex));
    startIndex = Math.max(0, endIndex - 1);
    return segments.map((segment) => ({ ...segment, speedBand }));
  });
}

function splitAtGaps(points: readonly TrackPoint[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  let segment: TrackSegment | undefined;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (previous) {
      const isGap = isGapBetween(previous, point);
      if (segment?.isGap !== isGap) {
        segment = { isGap, coordinates: [previous] };
        segments.push(segment);
      }
      segment.coordinates.push(point);
    }
    previous = point;
  }
  return segments;
}
