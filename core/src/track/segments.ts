import { isGapBetween } from './gaps';
import { simplifySegments } from './simplify';
import type { TrackPoint, TrackSegment } from './types';

/**
 * The line to draw for points in time order, with at most `maxPointCount` coordinates in total.
 * Solid and gap segments alternate, and each starts at the last coordinate of the one before.
 */
export function getTrackSegments(
  points: readonly TrackPoint[],
  maxPointCount: number,
): TrackSegment[] {
  return simplifySegments(splitAtGaps(points), maxPointCount).map(({ isGap, coordinates }) => ({
    isGap,
    coordinates: coordinates.map(({ lat, lon }) => ({ lat, lon })),
  }));
}

function splitAtGaps(points: readonly TrackPoint[]): TrackSegment[] {
  if (points.length === 1) return [{ isGap: false, coordinates: [...points] }];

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
