import type { Database } from '../../database/connect';

/** A report that was due at such a time may have been sent without the backup recording it. */
export async function isBeforeLastRestore(database: Database, t: number): Promise<boolean> {
  const { restoredAt } = await database
    .selectFrom('syncState')
    .select('restoredAt')
    .executeTakeFirstOrThrow();
  return restoredAt !== null && t <= restoredAt;
}
