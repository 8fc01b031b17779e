import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Figures } from '@boat-logging/core/track/figures';
import type { TrackPoint } from '@boat-logging/core/track/types';
import { measureRanges } from '@boat-logging/core/trips/ranges';
import type { RecordingRange } from '@boat-logging/core/trips/trip';
import { windowed } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { clamp, range, sumBy } from 'es-toolkit/math';

const MAX_DRAWN_POINT_COUNT = 600;
const BLOCK_POINT_COUNT = 1000;

/** `from`, every multiple of `stride` between the two, and `to`. */
function getSampleIndexes(from: number, to: number, stride: number): number[] {
  const firstMultiple = (Math.floor(from / stride) + 1) * stride;
  return [from, ...range(firstMultiple, to, stride), to];
}

/** Draws and measures parts of a track, given as inclusive point indexes, while a slider moves. */
export function createTrackPreview(ranges: RecordingRange[], points: TrackPoint[]) {
  const lastIndex = points.length - 1;
  const drawingStride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  const measureSlice = (from: number, to: number) =>
    measureRanges(ranges, points.slice(from, to + 1));
  const measureBlock = memoize((from: number) => measureSlice(from, from + BLOCK_POINT_COUNT));

  function getPoint(index: number): TrackPoint {
    const point = points[index];
    if (!point) throw new RangeError(`index ${index} is outside 0 to ${lastIndex}`);
    return point;
  }

  function getLine(from: number, to: number): TrackPoint[] {
    return getSampleIndexes(from, to, drawingStride).map(getPoint);
  }

  /**
   * Whole blocks are measured once, so a call folds at most two partial blocks. The fold restarts
   * in each block, so a long trip's result can differ slightly from the figures that are saved.
   */
  function measurePart(from: number, to: number): Pick<Figures, 'distanceNm' | 'maxSogKn'> {
    const boundaries = getSampleIndexes(from, to, BLOCK_POINT_COUNT);
    const blocks = windowed(boundaries, 2).map(([start = from, end = to]) =>
      end - start === BLOCK_POINT_COUNT ? measureBlock(start) : measureSlice(start, end),
    );
    return {
      distanceNm: sumBy(blocks, (block) => block.distanceNm),
      maxSogKn: Math.max(...blocks.map((block) => block.maxSogKn)),
    };
  }

  /** The nearest point that is at least a minute away, or the end of the track. */
  function getNudgedIndex(index: number, direction: -1 | 1): number {
    const { t } = getPoint(index);
    let nudgedIndex = index;
    while (points[nudgedIndex + direction] && Math.abs(getPoint(nudgedIndex).t - t) < MINUTE_MS) {
      nudgedIndex += direction;
    }
    return nudgedIndex;
  }

  /** The last point at or before `t`, or -1 if there is none. */
  function findIndexAt(t: number): number {
    const nextIndex = points.findIndex((point) => point.t > t);
    return nextIndex === -1 ? lastIndex : nextIndex - 1;
  }

  /** Where a merged trip was first joined, or else the middle of the track. */
  function suggestSplitIndex(): number {
    const [firstRange, secondRange] = ranges;
    const index =
      firstRange && secondRange ? findIndexAt(firstRange.to) : Math.round(lastIndex / 2);
    return clamp(index, 1, lastIndex - 1);
  }

  return {
    lastIndex,
    getPoint,
    getLine,
    measurePart,
    getNudgedIndex,
    findIndexAt,
    suggestSplitIndex,
  };
}

export type TrackPreview = ReturnType<typeof createTrackPreview>;
