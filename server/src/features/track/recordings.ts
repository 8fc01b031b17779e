import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connect';

/** One array parameter: a boat can have more recordings than a statement can have parameters. */
function matchAnyId(ids: string[]) {
  return sql<string>`any(${ids})`;
}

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

/** Deletes the points of each recording in `ids` that no trip refers to. */
export async function deleteUnusedRecordings(
  transaction: DatabaseTransaction,
  ids: string[],
): Promise<void> {
  await lockRecordings(transaction, ids);
  const deletedRecordings = await transaction
    .updateTable('recordings')
    .set({ isDeleted: true })
    .where('id', '=', matchAnyId(ids))
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('tripRanges').whereRef('recordingId', '=', 'recordings.id'))),
    )
    .returning('id')
    .execute();
  await transaction
    .deleteFrom('chunks')
    .where('recordingId', '=', matchAnyId(deletedRecordings.map(({ id }) => id)))
    .execute();
}
