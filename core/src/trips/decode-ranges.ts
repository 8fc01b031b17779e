import { decodeChunk } from '../track/chunk-codec';
import { timeBisector } from '../track/interpolation';
import type { TrackPoint } from '../track/types';
import type { Chunk, RecordingRange } from './trip';

/** The points of each range in turn. `chunks` must be sorted by index. */
export function decodeRanges(
  ranges: readonly RecordingRange[],
  chunks: readonly Chunk[],
): TrackPoint[] {
  const pointsByChunk = ranges.flatMap(({ recordingId, from, to }) =>
    chunks
      .filter((chunk) => chunk.recordingId === recordingId)
      .map(({ data }) => {
        const points = decodeChunk(data);
        return points.slice(timeBisector.left(points, from), timeBisector.right(points, to));
      }),
  );
  // `concat` copies whole arrays, where `flat` would visit each point of a long trip.
  return new Array<TrackPoint>().concat(...pointsByChunk);
}
