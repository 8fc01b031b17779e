import type { DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { releasePhoto, retainPhoto } from '../photos/photo-rows';
import type { MutationHandlers } from '../sync/mutation-handlers';
import { hasRecordedChange, recordChange, recordDeletion } from '../sync/scopes';
import { claimRecording } from '../track/recordings';

/** Deletes the entries whose `column` is in `ids`, with their photos, and leaves tombstones. */
export async function deleteLogEntries(
  transaction: DatabaseTransaction,
  column: 'id' | 'recordingId' | 'boatId',
  ids: string[],
): Promise<void> {
  const entries = await transaction
    .deleteFrom('logEntries')
    .where(column, '=', matchAnyId(ids))
    .returning(['id', 'boatId', 'photoId'])
    .execute();
  for (const { id, boatId, photoId } of entries) {
    if (photoId !== null) await releasePhoto(transaction, photoId);
    // A deleted boat's whole scope is removed, so its entries need no tombstones.
    if (column === 'boatId') continue;
    await recordDeletion(transaction, { scopeId: boatId, entity: 'logEntry', entityId: id });
  }
}

export const logEntryMutationHandlers = {
  async 'logEntry.create'({ transaction, userId }, { scopeId, entityId, fields }) {
    const changeKey = { scopeId, entity: 'logEntry', entityId } as const;
    // A re-sent create: the entry exists, or has been deleted.
    if (await hasRecordedChange(transaction, changeKey)) return;
    const recording = await claimRecording(transaction, userId, fields.recordingId);
    if (recording.isDeleted) return recordDeletion(transaction, changeKey);

    const photoId = fields.content.kind === 'photo' ? fields.content.photo.id : null;
    if (photoId !== null) await retainPhoto(transaction, userId, photoId);
    await transaction
      .insertInto('logEntries')
      .values({ ...fields, id: entityId, boatId: scopeId, photoId })
      .execute();
    await recordChange(transaction, changeKey);
  },

  async 'logEntry.delete'({ transaction }, { entityId }) {
    await deleteLogEntries(transaction, 'id', [entityId]);
  },
} satisfies Partial<MutationHandlers>;
