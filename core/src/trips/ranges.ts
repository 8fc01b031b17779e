import { foldPoints, getFigures, type Figures } from '../track/figures';
import { isGapBetween } from '../track/gaps';
import { getImpliedSpeedKn, STILL_SPEED_KN } from '../track/kinematics';
import type { TrackPoint } from '../track/types';
import type { RecordingRange } from './trip';

export type TimeSpan = Pick<RecordingRange, 'from' | 'to'>;

export function containsTime({ from, to }: TimeSpan, t: number): boolean {
  return from <= t && t <= to;
}

/** `points` must be in time order, as in every function of this file. */
export function getRangePoints(
  ranges: readonly TimeSpan[],
  points: readonly TrackPoint[],
): TrackPoint[] {
  // Two recordings can each have a point at the instant where they meet.
  return points.filter(
    ({ t }, index) => t !== points[index - 1]?.t && ranges.some((range) => containsTime(range, t)),
  );
}

/** The figures that a trip with `ranges` would have. */
export function measureRanges(ranges: readonly TimeSpan[], points: readonly TrackPoint[]): Figures {
  return getFigures(foldPoints(getRangePoints(ranges, points)));
}

/** The parts of `ranges` that are inside `span` and contain a point. */
export function clipRanges(
  ranges: readonly RecordingRange[],
  span: TimeSpan,
  points: readonly TrackPoint[],
): RecordingRange[] {
  return ranges
    .map(({ recordingId, from, to }) => ({
      recordingId,
      from: Math.max(from, Math.ceil(span.from)),
      to: Math.min(to, Math.floor(span.to)),
    }))
    .filter((range) => points.some(({ t }) => containsTime(range, t)));
}

export interface SplitOptions {
  t: number;
  /** The times of the trip's photos, notes and weather, each of which must stay in a part. */
  entryTimes: readonly number[];
}

/** The ranges before and after `t`. Null unless there are points on both sides. */
export function splitRanges(
  ranges: readonly RecordingRange[],
  { t, entryTimes }: SplitOptions,
  points: readonly TrackPoint[],
): [RecordingRange[], RecordingRange[]] | null {
  const nextIndex = points.findIndex((point) => point.t > t);
  const last = points[nextIndex - 1];
  const next = points[nextIndex];
  if (!last || !next) return null;

  // At the boundary of a merge, the parts are the trips that were merged.
  const previous = points[nextIndex - 2] ?? last;
  const boundaryIndex = ranges.findIndex(({ from }) => previous.t < from && from <= next.t);
  if (boundaryIndex > 0) return [ranges.slice(0, boundaryIndex), ranges.slice(boundaryIndex)];

  // A stop belongs to neither part. Elsewhere they share a point, so that no distance is lost.
  const stop = findStop(last, next) ?? findStop(previous, last) ?? { from: last.t, to: last.t };
  const firstEndsAt = Math.max(stop.from, ...entryTimes.filter((time) => time < stop.to));
  return [
    clipRanges(ranges, { from: -Infinity, to: firstEndsAt }, points),
    clipRanges(ranges, { from: stop.to, to: Infinity }, points),
  ];
}

/** The interval between two consecutive points, if it is a gap that adds no distance. */
function findStop(from: TrackPoint, to: TrackPoint): TimeSpan | null {
  const isStop = isGapBetween(from, to) && getImpliedSpeedKn(from, to) < STILL_SPEED_KN;
  return isStop ? { from: from.t, to: to.t } : null;
}

/** Joins the consecutive ranges of a recording that touch, as the parts of a split do. */
export function coalesceRanges(ranges: readonly RecordingRange[]): RecordingRange[] {
  const coalesced: RecordingRange[] = [];
  for (const range of ranges) {
    const last = coalesced.at(-1);
    if (last?.recordingId === range.recordingId && range.from <= last.to + 1) last.to = range.to;
    else coalesced.push({ ...range });
  }
  return coalesced;
}
