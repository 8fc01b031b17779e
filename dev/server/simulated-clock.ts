import type { Database } from '@boat-logging/server/database/connect';
import type { Clock } from '@boat-logging/server/services';
import { sql } from 'kysely';

/** Real time plus an offset that only grows, so the clock runs at real speed between jumps. */
interface SimulatedClock extends Clock {
  getOffsetMs: () => number;
  /** Ignores an `offsetMs` below the current one, so repeated or reordered calls are harmless. */
  raiseOffset: (offsetMs: number) => Promise<void>;
}

/** The offset is stored in `database`, so it lasts exactly as long as the rows that it dated. */
export async function loadSimulatedClock(database: Database): Promise<SimulatedClock> {
  await sql`create schema if not exists dev`.execute(database);
  await sql`create table if not exists dev.clock as select 0::bigint as offset_ms`.execute(
    database,
  );
  const { rows } = await sql<{ offsetMs: number }>`select offset_ms from dev.clock`.execute(
    database,
  );
  let currentOffsetMs = rows[0]?.offsetMs ?? 0;

  return {
    now: () => Date.now() + currentOffsetMs,
    getOffsetMs: () => currentOffsetMs,
    async raiseOffset(offsetMs) {
      await sql`update dev.clock set offset_ms = greatest(offset_ms, ${offsetMs})`.execute(
        database,
      );
      currentOffsetMs = Math.max(currentOffsetMs, offsetMs);
    },
  };
}
