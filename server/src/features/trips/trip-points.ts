import { setImmediate } from 'node:timers/promises';
import { decodeChunk } from '@boat-logging/core/track/chunk-codec';
import type { TrackPoint } from '@boat-logging/core/track/types';
import { containsTime } from '@boat-logging/core/trips/ranges';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Database } from '../../database/connect';
import { loadChunkRows } from './trip-chunks';

export async function loadTripPoints(database: Database, trip: Trip): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (const { recordingId, data } of await loadChunkRows(database, trip)) {
    const ranges = trip.ranges.filter((range) => range.recordingId === recordingId);
    const chunkPoints = decodeChunk(data.toString('base64'));
    points.push(...chunkPoints.filter(({ t }) => ranges.some((range) => containsTime(range, t))));
    // An ocean passage has hundreds of chunks. Other requests run between them.
    await setImmediate();
  }
  return points.sort((first, second) => first.t - second.t);
}
