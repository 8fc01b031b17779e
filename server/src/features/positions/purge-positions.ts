import { sql } from 'kysely';
import { SHARE_HOURS } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';
import { matchCommunityAudience, matchLinkAudience } from './audiences';

/** Counted back from the latest position, so that a silent boat keeps its trail. */
const TRAIL_DURATION_MS = SHARE_HOURS.max * HOUR_MS;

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
