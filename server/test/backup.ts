import { sql } from 'kysely';
import type { Database } from '../src/database/connect';
import { recoverFromBackup } from '../src/features/backups/recover-from-backup';
import { reapplyRevocations } from '../src/features/revocations/reapply-revocations';
import type { FileStorage } from '../src/storage/file-storage';

/**
 * Copies every table. The result restores the copy and recovers from it, as an operator does.
 * Without `fileStorage`, the later revocations are lost with the database.
 */
export async function createBackup(database: Database, fileStorage?: FileStorage) {
  // Creation order satisfies the foreign keys.
  const { rows: tables } = await sql`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid
  `.execute(database);
  const selections = tables.map(({ name }) => `(select json_agg(${name}.*)::text from ${name})`);
  const { rows } = await sql.raw(`select array[${selections.join()}] as dumps`).execute(database);

  // For a few rows, `delete` is much faster than `truncate`.
  const deletions = tables.map(({ name }) => sql`delete from ${sql.raw(name)}`).reverse();
  const insertions = tables.flatMap(({ name }, index) => {
    const dump = rows[0].dumps[index];
    if (dump === null) return [];
    return sql`
      insert into ${sql.raw(name)} overriding system value
      select * from json_populate_recordset(null::${sql.raw(name)}, ${sql.lit(dump)})
    `;
  });
  // These statements fire the triggers, which pg_restore creates only after loading the data.
  const triggerCleanup = sql`
    delete from revocations where created_at_us >= extract(epoch from now()) * 1000000
  `;

  return async function restoreBackup() {
    await sql.join([...deletions, ...insertions, triggerCleanup], sql`;`).execute(database);
    if (fileStorage) await reapplyRevocations({ database, fileStorage, clock: { now: Date.now } });
    await recoverFromBackup(database, Date.now());
  };
}
