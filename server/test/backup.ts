import { sql } from 'kysely';
import type { Database } from '../src/database/connect';
import { recoverFromBackup } from '../src/features/backups/recover-from-backup';
import { reapplyRevocations } from '../src/features/revocations/reapply-revocations';
import type { FileStorage } from '../src/storage/file-storage';
import { buildRestoreStatements, dumpTables, getTableNames } from './table-dumps';

/**
 * Copies every table. The result restores the copy and recovers from it, as an operator does.
 * Without `fileStorage`, the later revocations are lost with the database.
 */
export async function createBackup(database: Database, fileStorage?: FileStorage) {
  const dumps = await dumpTables(database, await getTableNames(database));
  // The restore fires the triggers, which pg_restore creates only after loading the data.
  const triggerCleanup = sql`
    delete from revocations where created_at_us >= extract(epoch from now()) * 1000000
  `;

  return async function restoreBackup() {
    await sql`${buildRestoreStatements(dumps)}; ${triggerCleanup}`.execute(database);
    if (fileStorage) await reapplyRevocations({ database, fileStorage, clock: { now: Date.now } });
    await recoverFromBackup(database, Date.now());
  };
}
