import { LRUCache } from 'lru-cache';
import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import type { Position } from '@boat-logging/core/positions/position';
import type { ShareView } from '@boat-logging/core/sharing/share-view';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { STILL_SPEED_KN } from '@boat-logging/core/track/kinematics';
import { encodeOutline } from '@boat-logging/core/track/outline';
import type { Database } from '../../database/connect';
import { getTrailPoints } from '../positions/trail';
import { findNearestPlace } from './nearest-place';

/** Between consecutive positions. GPS noise and a swing at anchor stay below it. */
const MIN_MOVING_DISTANCE_M = 50;

interface PositionSummary extends Pick<ShareView, 'trail' | 'nearestPlace'> {
  isMoving: boolean;
}

async function summarizePosition(
  database: Database,
  token: string,
  { updatedAt, lat, lon, sogKn }: Position,
): Promise<PositionSummary> {
  const fix = { lat, lon, t: updatedAt };
  const earlierPoints = await getTrailPoints(database, token, updatedAt);
  const displacementM = getDistanceM(earlierPoints.at(-1) ?? fix, fix);
  const points = [...earlierPoints, fix];
  return {
    isMoving: sogKn === null ? displacementM >= MIN_MOVING_DISTANCE_M : sogKn >= STILL_SPEED_KN,
    trail: encodeOutline(
      points.map((point) => ({ ...point, sogKn: null, cogDeg: null, accuracyM: null })),
    ),
    nearestPlace: await findNearestPlace(fix),
  };
}

interface CacheEntry {
  updatedAt: number;
  /** A promise, so that concurrent watchers share one query. */
  summary: Promise<PositionSummary>;
}

const entriesByToken = new LRUCache<string, CacheEntry>({
  max: 10_000,
  ttl: 5 * MINUTE_MS,
  ttlAutopurge: true,
});

/** Computed once per link and position. The caller checks that the link is active. */
export function getPositionSummary(
  database: Database,
  token: string,
  position: Position,
): Promise<PositionSummary> {
  const { updatedAt } = position;
  const entry = entriesByToken.get(token);
  if (entry?.updatedAt === updatedAt) return entry.summary;
  const summary = summarizePosition(database, token, position);
  entriesByToken.set(token, { updatedAt, summary });
  summary.catch(() => entriesByToken.delete(token));
  return summary;
}
