import { CHUNK_MAX_POINTS, decodeChunk, encodeChunk } from '@boat-logging/core/track/chunk-codec';
import type {
  FinishEffect,
  RecorderResult,
  RecorderState,
} from '@boat-logging/core/track/recorder';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Chunk } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import { putChunks } from '../../store/chunks';
import { defineLocalValue } from '../../store/local-value';
import { createChunkMutation, queueMutations } from '../../store/outbox';
import type { Store } from '../../store/store';
import type { Transaction } from '../../store/transaction';
import type { SyncContext } from '../../sync/sync-context';

interface StoredRecording {
  recordingId: string;
  tripId: string;
  boatId: string;
  timezone: string;
  state: RecorderState;
  /** Sealed chunks are full, immutable and queued. The one after them is rewritten as it grows. */
  sealedChunkCount: number;
}

/** The trip in progress as it is in memory, which is ahead of the database after a failed write. */
export interface Recording extends StoredRecording {
  unsealedPoints: TrackPoint[];
  hasUnsavedPoints: boolean;
  finish: FinishEffect | null;
}

export const activeRecording = defineLocalValue<StoredRecording | null>('activeRecording', null);

/** Reads one chunk at most: Android can relaunch the app for every batch of fixes. */
export async function loadRecording(store: Store): Promise<Recording | null> {
  const stored = await activeRecording.getValue(store);
  if (!stored) return null;
  const { recordingId, sealedChunkCount: index } = stored;
  const unsealedPoints = await getChunkPoints(store, recordingId, index, index + 1);
  return { ...stored, unsealedPoints, hasUnsavedPoints: false, finish: null };
}

/** The points of the chunks from `startIndex` up to but excluding `endIndex`. */
export async function getChunkPoints(
  store: Store,
  recordingId: string,
  startIndex: number,
  endIndex: number,
): Promise<TrackPoint[]> {
  if (startIndex === endIndex) return [];
  const rows = await store.getRows(
    'chunk',
    Q.where('recording_id', recordingId),
    Q.where('chunk_index', Q.between(startIndex, endIndex - 1)),
    Q.sortBy('chunk_index'),
  );
  return rows.flatMap((row) => decodeChunk(row.data));
}

export function applyResult(recording: Recording, { state, effects }: RecorderResult): Recording {
  const points = effects.flatMap((effect) => (effect.type === 'keepPoint' ? effect.point : []));
  return {
    ...recording,
    state,
    unsealedPoints: recording.unsealedPoints.concat(points),
    hasUnsavedPoints: recording.hasUnsavedPoints || points.length > 0,
    finish: effects.find((effect) => effect.type === 'finish') ?? recording.finish,
  };
}

/** Writes the points with the recorder's state. Returns the recording as it is once committed. */
export async function saveRecording(
  { userId, services }: SyncContext,
  transaction: Transaction,
  { unsealedPoints, hasUnsavedPoints, finish, ...stored }: Recording,
): Promise<Recording> {
  const chunks = hasUnsavedPoints || finish ? encodeChunks(stored, unsealedPoints) : [];
  const fullChunkCount = Math.floor(unsealedPoints.length / CHUNK_MAX_POINTS);
  const sealedChunks = finish ? chunks : chunks.slice(0, fullChunkCount);
  const saved = { ...stored, sealedChunkCount: stored.sealedChunkCount + sealedChunks.length };

  putChunks(transaction, chunks);
  const mutations = sealedChunks.map((chunk) => createChunkMutation(userId, chunk));
  await queueMutations(transaction, services, mutations);
  activeRecording.setValue(transaction, finish ? null : saved);
  return {
    ...saved,
    unsealedPoints: unsealedPoints.slice(sealedChunks.length * CHUNK_MAX_POINTS),
    hasUnsavedPoints: false,
    finish,
  };
}

function encodeChunks({ recordingId, sealedChunkCount }: StoredRecording, points: TrackPoint[]) {
  const chunks: Chunk[] = [];
  for (let start = 0; start < points.length; start += CHUNK_MAX_POINTS) {
    const data = encodeChunk(points.slice(start, start + CHUNK_MAX_POINTS));
    chunks.push({ recordingId, index: sealedChunkCount + chunks.length, data });
  }
  return chunks;
}
