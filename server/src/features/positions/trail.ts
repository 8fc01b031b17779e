import { PUBLISH_INTERVAL_MS } from '@boat-logging/core/positions/position';
import type { Database } from '../../database/connect';

/** A trail keeps one point per bucket. At half the interval, jitter loses no regular upload. */
export const TRAIL_BUCKET_MS = PUBLISH_INTERVAL_MS / 2;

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
