import { sql } from 'kysely';
import type { Database } from '../src/database/connect';
import { recoverFromBackup } from '../src/features/backups/recover-from-backup';

/** Copies every table. The result restores the copy and recovers from it, as an operator does. */
export async function createBackup(database: Database) {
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

  return async function restoreBackup() {
    await sql.join([...deletions, ...insertions], sql`;`).execute(database);
    await recoverFromBackup(database, Date.now());
  };
}
