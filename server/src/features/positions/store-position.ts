import { sql } from 'kysely';
import type { Position } from '@boat-logging/core/positions/position';
import { batchQueries } from '../../database/batch-queries';
import { isConcurrentDeletion } from '../../database/concurrent-deletion';
import type { Database } from '../../database/connect';
import { publishEvent } from '../realtime/publish-event';
import { matchCommunityAudience, matchLinkAudience } from './audiences';
import type { PositionOrigin } from './tables';
import { TRAIL_BUCKET_MS } from './trail';

interface Upload extends Position, PositionOrigin {
  receivedAt: number;
}

/** Rows are written in key order to prevent deadlocks between batches. */
async function storeUploads(database: Database, uploads: readonly Upload[]): Promise<void> {
  const now = Math.max(...uploads.map(({ receivedAt }) => receivedAt));
  const { rows } = await sql<{ userId: string }>`
    with upload (user_id, boat_id, lat, lon, sog_kn, cog_deg, updated_at, reported_at) as (
      select * from json_to_recordset(${JSON.stringify(uploads)}) as fields (
        "userId" uuid, "boatId" uuid, lat float8, lon float8, "sogKn" float8, "cogDeg" float8,
        "updatedAt" bigint, "reportedAt" bigint
      )
    ), stored as (
      insert into positions (user_id, boat_id, lat, lon, sog_kn, cog_deg, updated_at, reported_at)
      select distinct on (user_id, boat_id) * from upload
      where ${matchLinkAudience(database, 'upload', now)} or ${matchCommunityAudience('upload')}
      order by user_id, boat_id, reported_at desc
      on conflict (user_id, boat_id) do update
      set lat = excluded.lat, lon = excluded.lon, sog_kn = excluded.sog_kn,
        cog_deg = excluded.cog_deg, updated_at = excluded.updated_at,
        reported_at = excluded.reported_at
      where excluded.reported_at > positions.reported_at
      returning *
    ), trail as (
      insert into trail_points (user_id, boat_id, time_bucket, t, reported_at, lat, lon)
      select user_id, boat_id, updated_at / ${TRAIL_BUCKET_MS}, updated_at, reported_at, lat, lon
      from stored
      where ${matchLinkAudience(database, 'stored', now)}
      on conflict do nothing
    )
    select user_id from stored where ${matchCommunityAudience('stored')}
  `.execute(database);
  const userIds = rows.map(({ userId }) => userId);
  await publishEvent(database, { type: 'positionsChanged', userIds });
}

/**
 * Resolves after the commit. Ignores a position that nobody may see, or that is not the user's
 * latest for its boat.
 */
export const storePosition = batchQueries(async (database, uploads: readonly Upload[]) => {
  try {
    await storeUploads(database, uploads);
  } catch (error) {
    if (!isConcurrentDeletion(error)) throw error;
    // One deleted account must not fail the batch. Its position now has no audience.
    await storeUploads(database, uploads);
  }
  return uploads.map(() => undefined);
});
