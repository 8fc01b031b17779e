import { ChunkFormatError, decodeChunk } from '@boat-logging/core/track/chunk-codec';
import { createFieldError } from '../../http/request-error';
import { deleteLogEntries } from '../log-entries/mutations';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { claimRecording, deleteUnusedRecordings } from './recordings';

function parseChunk(base64: string) {
  try {
    const times = decodeChunk(base64).map((point) => point.t);
    return {
      firstPointAt: Math.min(...times),
      lastPointAt: Math.max(...times),
      data: Buffer.from(base64, 'base64'),
    };
  } catch (error) {
    if (!(error instanceof ChunkFormatError)) throw error;
    throw createFieldError('data', 'Data is not a readable track');
  }
}

export const recordingMutationHandlers = {
  async 'recording.appendChunk'({ transaction, userId }, { entityId: recordingId, fields }) {
    const chunk = parseChunk(fields.data);
    const recording = await claimRecording(transaction, userId, recordingId);
    if (recording.isDeleted) return;

    const key = { recordingId, index: fields.index };
    const storedChunk = await transaction
      .selectFrom('chunks')
      .select('data')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!storedChunk) {
      await transaction
        .insertInto('chunks')
        .values({ ...key, ...chunk })
        .execute();
    } else if (!storedChunk.data.equals(chunk.data)) {
      const message = 'Data differs from the track that is already saved';
      throw createFieldError('data', message, { statusCode: 409, code: 'chunk_conflict' });
    }
  },

  async 'recording.delete'({ transaction }, { entityId }) {
    const deletedIds = await deleteUnusedRecordings(transaction, [entityId]);
    await deleteLogEntries(transaction, 'recordingId', deletedIds);
  },
} satisfies Partial<MutationHandlers>;
