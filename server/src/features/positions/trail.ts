import { sql } from 'kysely';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import { SHARE_HOURS, type ShareLink } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { selectLiveLinks } from '../sharing/queries';

/** A trail keeps one point per bucket. At half the interval, jitter loses no regular upload. */
export const TRAIL_BUCKET_MS = PUBLISH_INTERVAL_MS / 2;
/** Counted back from the latest position, so that a silent boat keeps its trail. */
const TRAIL_DURATION_MS = SHARE_HOURS.max * HOUR_MS;

/** The points from the start of the link until just before `to`, oldest first. */
export function getTrailPoints(
  database: Database,
  { userId, boatId, createdAt }: Pick<ShareLink, 'userId' | 'boatId' | 'createdAt'>,
  to: number,
) {
  return database
    .selectFrom('trailPoints')
    .select(['t', 'lat', 'lon'])
    .where('userId', '=', userId)
    .where('boatId', '=', boatId)
    .where('reportedAt', '>=', createdAt)
    .where('t', '<', to)
    .orderBy('timeBucket')
    .execute();
}

/** Deletes the positions and trail points that no link shows. */
export async function purgePositions({ database, clock }: ServerServices): Promise<void> {
  const liveLinks = selectLiveLinks(database, clock.now());
  await sql`
    delete from positions where (user_id, boat_id) in (
      select user_id, boat_id from positions
      where not exists (
        select from ${liveLinks} as link
        where link.user_id = positions.user_id and link.boat_id = positions.boat_id
          and link.created_at <= positions.reported_at
      )
      for update skip locked
    )
  `.execute(database);
  await sql`
    delete from trail_points using (
      select user_id, boat_id, min(link.created_at) as starts_at, max(updated_at) as ends_at
      from positions join ${liveLinks} as link using (user_id, boat_id)
      group by user_id, boat_id
    ) as trail
    where trail_points.user_id = trail.user_id and trail_points.boat_id = trail.boat_id
      and (reported_at < trail.starts_at or t < trail.ends_at - ${TRAIL_DURATION_MS})
  `.execute(database);
}
