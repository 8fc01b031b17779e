import type { Mutation } from '@boat-logging/core/sync/mutations';
import { CHUNK_MAX_POINTS, encodeChunk } from '@boat-logging/core/track/chunk-codec';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { chunk } from 'es-toolkit';

/** The chunks of a recording, then the creation of its trip. */
export function createUploadMutations(
  { id, ...fields }: Trip,
  recordingId: string,
  points: TrackPoint[],
): Mutation[] {
  return [
    ...chunk(points, CHUNK_MAX_POINTS).map<Mutation>((chunkPoints, index) => ({
      name: 'recording.appendChunk',
      scopeId: fields.userId,
      entityId: recordingId,
      fields: { index, data: encodeChunk(chunkPoints) },
    })),
    { name: 'trip.create', scopeId: fields.boatId, entityId: id, fields },
  ];
}
