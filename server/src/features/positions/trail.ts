import { sql } from 'kysely';
import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import { SHARE_HOURS } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { matchCommunityAudience, matchLinkAudience } from './audiences';

/** A trail keeps one point per bucket. At half the interval, jitter loses no regular upload. */
export const TRAIL_BUCKET_MS = PUBLISH_INTERVAL_MS / 2;
/** Counted back from the latest position, so that a silent boat keeps its trail. */
const TRAIL_DURATION_MS = SHARE_HOURS.max * HOUR_MS;

/** The points from the start of the link until just before `to`, oldest first. */
export function getTrailPoints(database: Database, token: string, to: number) {
  return database
    .selectFrom(['shareLinks as link', 'trailPoints as point'])
    .select(['t', 'lat', 'lon'])
    .where('token', '=', token)
    .whereRef('point.userId', '=', 'link.userId')
    .whereRef('point.boatId', '=', 'link.boatId')
    .whereRef('reportedAt', '>=', 'link.createdAt')
    .where('t', '<', to)
    .orderBy('timeBucket')
    .execute();
}

/** Deletes the positions that nobody may see, and the trail points that no link shows. */
export async function purgePositions({ database, clock }: ServerServices): Promise<void> {
  const now = clock.now();
  await sql`
    delete from positions where (user_id, boat_id) in (
      select user_id, boat_id from positions
      where not ${matchLinkAudience(database, 'positions', now)}
        and not ${matchCommunityAudience('positions')}
      for update skip locked
    )
  `.execute(database);
  await sql`
    delete from trail_points as point using positions
    where point.user_id = positions.user_id and point.boat_id = positions.boat_id
      and (
        point.t < positions.updated_at - ${TRAIL_DURATION_MS}
        or not ${matchLinkAudience(database, 'point', now)}
      )
  `.execute(database);
}
