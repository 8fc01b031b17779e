import { decodeChunk, encodeChunk } from '@boat-logging/core/track/chunk-codec';
import { containsTime } from '@boat-logging/core/trips/ranges';
import type { Chunk, RecordingRange, Trip } from '@boat-logging/core/trips/trip';
import { getTrackAccess } from '../../access/track-access';
import type { Database } from '../../database/connect';
import { createNotFoundError } from '../../http/request-error';
import type { ChunkRow } from '../track/tables';
import { loadTrips } from './queries';

type ChunkSpan = Pick<ChunkRow, 'recordingId' | 'firstPointAt' | 'lastPointAt'>;

export function overlapsRange(
  chunk: ChunkSpan,
  { recordingId, from, to }: RecordingRange,
): boolean {
  return chunk.recordingId === recordingId && chunk.firstPointAt <= to && chunk.lastPointAt >= from;
}

function toChunk({ recordingId, index, data }: ChunkRow): Chunk {
  return { recordingId, index, data: data.toString('base64') };
}

/** Returns the chunk without its points outside `tripRanges`, or null if none is left. */
function clipChunk(row: ChunkRow, tripRanges: RecordingRange[]): Chunk | null {
  const ranges = tripRanges.filter((range) => overlapsRange(row, range));
  if (ranges.length === 0) return null;
  const chunk = toChunk(row);
  if (ranges.some(({ from, to }) => from <= row.firstPointAt && row.lastPointAt <= to))
    return chunk;

  const points = decodeChunk(chunk.data).filter(({ t }) =>
    ranges.some((range) => containsTime(range, t)),
  );
  return points.length === 0 ? null : { ...chunk, data: encodeChunk(points) };
}

/** Every chunk of the trip's recordings. It checks no access. */
export function loadChunkRows(database: Database, { ranges }: Trip): Promise<ChunkRow[]> {
  const recordingIds = ranges.map((range) => range.recordingId);
  return database
    .selectFrom('chunks')
    .selectAll()
    .where('recordingId', 'in', recordingIds)
    .orderBy('recordingId')
    .orderBy('index')
    .execute();
}

export async function getTripTrack(
  database: Database,
  userId: string,
  tripId: string,
): Promise<{ chunks: Chunk[]; ranges: RecordingRange[] }> {
  const [trip] = await loadTrips(database, [tripId]);
  const access = trip ? await getTrackAccess(database, userId, trip) : 'none';
  if (!trip || access === 'none') throw createNotFoundError('Trip not found');

  const rows = await loadChunkRows(database, trip);
  const { ranges } = trip;
  if (access === 'wholeRecordings') return { chunks: rows.map(toChunk), ranges };
  return { chunks: rows.flatMap((row) => clipChunk(row, ranges) ?? []), ranges };
}
