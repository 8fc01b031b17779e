import { sql } from 'kysely';
import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Blocks writes to `table` until `release`, which holds a request in mid-transaction. */
export async function lockTable(databaseUrl, table) {
  const client = new Client(databaseUrl);
  await client.connect();
  const release = () => client.end();
  onTestFinished(release);
  await client.query(`begin; lock table ${table} in exclusive mode`);

  async function hasBlockedWriter() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }

  return { release, waitForWriter: () => vi.waitUntil(hasBlockedWriter, { timeout: 15_000 }) };
}

export async function countBlockedQueries(database) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}
