import { sql } from 'kysely';
import type { Position } from '@boat-logging/core/positions/position';
import { batchQueries } from '../../database/batch-queries';
import type { PositionOrigin } from '../../database/tables';
import { selectLiveLinks } from '../sharing/queries';
import { TRAIL_BUCKET_MS } from './trail';

interface Upload extends Position, PositionOrigin {
  receivedAt: number;
}

/**
 * Resolves after the commit. Ignores a position that no link may show, or that is not the user's
 * latest for its boat. Rows are written in key order to prevent deadlocks between batches.
 */
export const storePosition = batchQueries(async (database, uploads: readonly Upload[]) => {
  const now = Math.max(...uploads.map(({ receivedAt }) => receivedAt));
  await sql`
    with stored as (
      insert into positions (user_id, boat_id, lat, lon, sog_kn, cog_deg, updated_at, reported_at)
      select distinct on ("userId", "boatId") *
      from json_to_recordset(${JSON.stringify(uploads)}) as upload (
        "userId" uuid, "boatId" uuid, lat float8, lon float8, "sogKn" float8, "cogDeg" float8,
        "updatedAt" bigint, "reportedAt" bigint
      )
      where exists (
        select from ${selectLiveLinks(database, now)} as link
        where link.user_id = upload."userId" and link.boat_id = upload."boatId"
          and link.created_at <= upload."reportedAt"
      )
      order by "userId", "boatId", "reportedAt" desc
      on conflict (user_id, boat_id) do update
      set lat = excluded.lat, lon = excluded.lon, sog_kn = excluded.sog_kn,
        cog_deg = excluded.cog_deg, updated_at = excluded.updated_at,
        reported_at = excluded.reported_at
      where excluded.reported_at > positions.reported_at
      returning *
    )
    insert into trail_points (user_id, boat_id, time_bucket, t, reported_at, lat, lon)
    select user_id, boat_id, updated_at / ${TRAIL_BUCKET_MS}, updated_at, reported_at, lat, lon
    from stored
    on conflict do nothing
  `.execute(database);
  return uploads.map(() => undefined);
});
