import { sql } from 'kysely';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import { SHARE_HOURS } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { selectLiveLinks } from '../sharing/queries';

/** A trail keeps one point per bucket. At half the interval, jitter loses no regular upload. */
export const TRAIL_BUCKET_MS = PUBLISH_INTERVAL_MS / 2;
/** Counted back from the latest position, so that a silent boat keeps its trail. */
const TRAIL_DURATION_MS = SHARE_HOURS.max * HOUR_MS;

/** The points with `from <= t < to`, oldest first. */
export function getTrailPoints(database: Database, userId: string, from: number, to: number) {
  return database
    .selectFrom('trailPoints')
    .select(['t', 'lat', 'lon'])
    .where('userId', '=', userId)
    .where('t', '>=', from)
    .where('t', '<', to)
    .orderBy('timeBucket')
    .execute();
}

/** Deletes the positions and trail points that no link shows. */
export async function purgePositions({ database, clock }: ServerServices): Promise<void> {
  const liveLinks = selectLiveLinks(database, clock.now());
  await sql`
    delete from positions where user_id in (
      select user_id from positions
      where not exists (
        select from ${liveLinks} as link
        where link.user_id = positions.user_id and link.created_at <= positions.updated_at
      )
      for update skip locked
    )
  `.execute(database);
  await sql`
    delete from trail_points using (
      select user_id, greatest(min(link.created_at), max(updated_at) - ${TRAIL_DURATION_MS}) as starts_at
      from positions join ${liveLinks} as link using (user_id)
      group by user_id
    ) as trail
    where trail_points.user_id = trail.user_id and t < trail.starts_at
  `.execute(database);
}
