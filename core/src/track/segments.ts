import { isGapBetween } from './gaps';
import { simplifySegments } from './simplify';
import type { TrackPoint, TrackSegment } from './types';

interface SegmentOptions {
  /** A segment also ends wherever the band changes, even if those ends exceed `maxPointCount`. */
  getSpeedBand?: (t: number) => number;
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
  { getSpeedBand, minToleranceM }: SegmentOptions = {},
): TrackSegment[] {
  const segments = splitTrack(points, getSpeedBand);
  return simplifySegments(segments, maxPointCount, minToleranceM).map((segment) => ({
    ...segment,
    coordinates: segment.coordinates.map(({ lat, lon }) => ({ lat, lon })),
  }));
}

function splitTrack(
  points: readonly TrackPoint[],
  getSpeedBand?: (t: number) => number,
): TrackSegment[] {
  if (points.length === 1) return [{ isGap: false, coordinates: [...points] }];

  const segments: TrackSegment[] = [];
  let segment: TrackSegment | undefined;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (previous) {
      const isGap = isGapBetween(previous, point);
      const speedBand = getSpeedBand?.(point.t);
      if (segment?.isGap !== isGap || segment.speedBand !== speedBand) {
        segment = { isGap, speedBand, coordinates: [previous] };
        segments.push(segment);
      }
      segment.coordinates.push(point);
    }
    previous = point;
  }
  return segments;
}
