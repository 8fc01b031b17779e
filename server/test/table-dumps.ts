import { sql } from 'kysely';

/** In the order of creation, which satisfies the foreign keys. */
export async function getTableNames(database) {
  const { rows } = await sql`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname not like 'kysely%'
    order by oid
  `.execute(database);
  return rows.map(({ name }) => name);
}

/** The rows of each table as JSON text, from one snapshot. `json` is null for an empty table. */
export async function dumpTables(database, tableNames) {
  const selections = tableNames.map((name) => `(select json_agg(${name}.*)::text from ${name})`);
  const { rows } = await sql.raw(`select array[${selections.join()}] as dumps`).execute(database);
  return tableNames.map((name, index) => ({ name, json: rows[0].dumps[index] }));
}

/** The statements that replace the tables' rows. They ignore the columns that a table lacks. */
export function buildRestoreStatements(dumps) {
  // For a few rows, `delete` is much faster than `truncate`.
  const deletions = dumps.map(({ name }) => sql`delete from ${sql.raw(name)}`).reverse();
  const insertions = dumps
    .filter(({ json }) => json !== null)
    .map(
      ({ name, json }) => sql`
        insert into ${sql.raw(name)} overriding system value
        select * from json_populate_recordset(null::${sql.raw(name)}, ${sql.lit(json)})
      `,
    );
  return sql.join([...deletions, ...insertions], sql`;`);
}
