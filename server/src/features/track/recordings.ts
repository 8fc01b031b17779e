import type { DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { createForbiddenError } from '../../http/request-error';

/**
 * Trips of several boats can share a recording, so a scope's lock does not protect it. Rows are
 * locked in id order to prevent deadlocks.
 */
export function lockRecordings(transaction: DatabaseTransaction, ids: string[]) {
  return transaction
    .selectFrom('recordings')
    .selectAll()
    .where('id', '=', matchAnyId(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Creates the recording for `userId` if it is new, and locks it. */
export async function claimRecording(transaction: DatabaseTransaction, userId: string, id: string) {
  await transaction
    .insertInto('recordings')
    .values({ id, userId, isDeleted: false })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const [recording] = await lockRecordings(transaction, [id]);
  // Another user may have created the recording since the access check.
  if (recording?.userId !== userId) throw createForbiddenError();
  return recording;
}

/** Deletes the points of each recording in `ids` that no trip refers to. Returns their ids. */
export async function deleteUnusedRecordings(
  transaction: DatabaseTransaction,
  ids: string[],
): Promise<string[]> {
  await lockRecordings(transaction, ids);
  const deletedRecordings = await transaction
    .updateTable('recordings')
    .set({ isDeleted: true })
    .where('id', '=', matchAnyId(ids))
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom('tripRecordings').whereRef('recordingId', '=', 'recordings.id')),
      ),
    )
    .returning('id')
    .execute();
  const deletedIds = deletedRecordings.map(({ id }) => id);
  await transaction
    .deleteFrom('chunks')
    .where('recordingId', '=', matchAnyId(deletedIds))
    .execute();
  return deletedIds;
}
