import { sql } from 'kysely';
import type { Position } from '@boat-logging/core/positions/position';
import { batchQueries } from '../../database/batch-queries';
import { selectLiveLinks } from '../sharing/queries';
import { TRAIL_BUCKET_MS } from './trail';

interface Upload extends Position {
  userId: string;
  receivedAt: number;
}

/**
 * Resolves after the commit. Ignores a position that no link may show, or that is not the user's
 * latest. Rows are written in user order to prevent deadlocks between batches.
 */
export const storePosition = batchQueries(async (database, uploads: readonly Upload[]) => {
  const now = Math.max(...uploads.map(({ receivedAt }) => receivedAt));
  await sql`
    with stored as (
      insert into positions (user_id, lat, lon, sog_kn, cog_deg, updated_at)
      select distinct on ("userId") *
      from json_to_recordset(${JSON.stringify(uploads)}) as upload (
        "userId" uuid, lat float8, lon float8, "sogKn" float8, "cogDeg" float8, "updatedAt" bigint
      )
      where exists (
        select from ${selectLiveLinks(database, now)} as link
        where link.user_id = upload."userId" and link.created_at <= upload."updatedAt"
      )
      order by "userId", "updatedAt" desc
      on conflict (user_id) do update
      set lat = excluded.lat, lon = excluded.lon, sog_kn = excluded.sog_kn,
        cog_deg = excluded.cog_deg, updated_at = excluded.updated_at
      where excluded.updated_at > positions.updated_at
      returning *
    )
    insert into trail_points (user_id, time_bucket, t, lat, lon)
    select user_id, updated_at / ${TRAIL_BUCKET_MS}, updated_at, lat, lon from stored
    on conflict do nothing
  `.execute(database);
  return uploads.map(() => undefined);
});
