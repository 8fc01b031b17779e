import { CHUNK_MAX_POINTS, decodeChunk, encodeChunk } from '@boat-logging/core/track/chunk-codec';
import { createOuting, type Outing } from '@boat-logging/core/track/outing';
import type {
  FinishEffect,
  RecorderResult,
  RecorderState,
} from '@boat-logging/core/track/recorder';
import type { Fix, TrackPoint } from '@boat-logging/core/track/types';
import type { Chunk } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import { chunk } from 'es-toolkit/array';
import type { AccountContext } from '../../runtime/account-context';
import type { Services } from '../../services/services';
import { putChunks } from '../../store/chunks';
import { defineLocalValue } from '../../store/local-value';
import { createChunkMutation, queueMutations } from '../../store/outbox';
import type { Store } from '../../store/store';
import type { Transaction } from '../../store/transaction';

/** The trip or leg in progress. After a failed write, it is ahead of the database. */
export interface Recording {
  recordingId: string;
  tripId: string;
  boatId: string;
  timezone: string;
  state: RecorderState;
  /** A sealed chunk is immutable, and queued for upload unless `isUnansweredLeg`. */
  sealedChunkCount: number;
  unsealedPoints: TrackPoint[];
  /** The time of the next weather observation. */
  weatherDueAt: number;
  finish: FinishEffect | null;
  /** Fixes that a standby has left to this recording, or that follow its `finish`. */
  backlog: Fix[];
  /** As it was when this recording began. */
  outing: Outing;
  /** True for a leg that standby began, until the skipper answers. Nothing of it may be sent. */
  isUnansweredLeg: boolean;
  /** The trip that this leg is merged into when it finishes. */
  mergeTargetId: string | null;
}

interface StoredRecording extends Omit<Recording, 'unsealedPoints' | 'finish'> {
  /** The encoded `unsealedPoints`, or null if there are none. */
  openChunk: string | null;
}

export const activeRecording = defineLocalValue<StoredRecording | null>('activeRecording', null);

/** Outlives the recording, for a note that is saved just after its trip has finished. */
export const lastStartedTripId = defineLocalValue<string | null>('lastStartedTripId', null);

export function createRecording(
  { clock, generateUuid }: Services,
  boatId: string,
  state: RecorderState,
): Recording {
  return {
    recordingId: generateUuid(),
    tripId: generateUuid(),
    boatId,
    timezone: clock.getTimeZone(),
    state,
    sealedChunkCount: 0,
    unsealedPoints: [],
    weatherDueAt: state.startedAt,
    finish: null,
    backlog: [],
    outing: createOuting(state.startedAt),
    isUnansweredLeg: false,
    mergeTargetId: null,
  };
}

/** Reads one row, however long the trip: Android can relaunch the app for every batch of fixes. */
export async function loadRecording(store: Store): Promise<Recording | null> {
  const stored = await activeRecording.getValue(store);
  if (!stored) return null;
  const { openChunk, ...fields } = stored;
  return { ...fields, unsealedPoints: openChunk ? decodeChunk(openChunk) : [], finish: null };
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
    finish: effects.find((effect) => effect.type === 'finish') ?? recording.finish,
  };
}

/** Writes the points with the recorder's state. Returns the recording as it is once committed. */
export async function saveRecording(
  context: AccountContext,
  transaction: Transaction,
  recording: Recording,
): Promise<Recording> {
  const saved = await sealChunks(context, transaction, recording);
  const { unsealedPoints, finish, ...fields } = saved;
  const openChunk = unsealedPoints.length > 0 ? encodeChunk(unsealedPoints) : null;
  activeRecording.setValue(transaction, finish ? null : { ...fields, openChunk });
  return saved;
}

export function queueChunks(
  { userId, services }: AccountContext,
  transaction: Transaction,
  chunks: Chunk[],
): Promise<void> {
  const mutations = chunks.map((sealedChunk) => createChunkMutation(userId, sealedChunk));
  return queueMutations(transaction, services, mutations);
}

/** Seals every full chunk, and also the partial one of a finished recording. */
async function sealChunks(
  context: AccountContext,
  transaction: Transaction,
  recording: Recording,
): Promise<Recording> {
  const { recordingId, sealedChunkCount, unsealedPoints, finish } = recording;
  const chunks = chunk(unsealedPoints, CHUNK_MAX_POINTS)
    .filter((points) => points.length === CHUNK_MAX_POINTS || finish !== null)
    .map((points, offset) => ({
      recordingId,
      index: sealedChunkCount + offset,
      data: encodeChunk(points),
    }));
  putChunks(transaction, chunks);
  if (!recording.isUnansweredLeg) await queueChunks(context, transaction, chunks);
  return {
    ...recording,
    sealedChunkCount: sealedChunkCount + chunks.length,
    unsealedPoints: unsealedPoints.slice(chunks.length * CHUNK_MAX_POINTS),
  };
}
