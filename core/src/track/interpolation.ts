import { bisector } from 'd3-array';
import type { Coordinates } from '../geo/coordinates';
import { interpolatePosition } from './kinematics';
import type { TrackPoint } from './types';

export const timeBisector = bisector((point: TrackPoint) => point.t);

/** The position at `t`, clamped to the ends of the track. Null if there are no `points`. */
export function getPositionAt(points: readonly TrackPoint[], t: number): Coordinates | null {
  const index = timeBisector.left(points, t);
  const before = points[index - 1];
  const after = points[index];
  if (!before || !after) return before ?? after ?? null;
  return interpolatePosition(before, after, (t - before.t) / (after.t - before.t));
}
