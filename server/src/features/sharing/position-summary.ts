import { LRUCache } from 'lru-cache';
import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import type { Position } from '@boat-logging/core/positions/position';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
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

interface SummaryInput {
  database: Database;
  link: ShareLink;
  position: Position;
}

async function summarizePosition({
  database,
  link,
  position,
}: SummaryInput): Promise<PositionSummary> {
  const { updatedAt, ...fix } = position;
  const earlierPoints = await getTrailPoints(database, link, updatedAt);
  const displacementM = getDistanceM(earlierPoints.at(-1) ?? fix, fix);
  const points = [...earlierPoints, { ...fix, t: updatedAt }];
  return {
    isMoving:
      fix.sogKn === null ? displacementM >= MIN_MOVING_DISTANCE_M : fix.sogKn >= STILL_SPEED_KN,
    trail: encodeOutline(
      points.map((point) => ({ ...point, sogKn: null, cogDeg: null, accuracyM: null })),
    ),
    nearestPlace: await findNearestPlace(fix),
  };
}

const summaries = new LRUCache<string, PositionSummary, SummaryInput>({
  max: 10_000,
  ttl: 5 * MINUTE_MS,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context }) => summarizePosition(context),
});

/** Computed once per link and position. The caller checks that the link is active. */
export function getPositionSummary(input: SummaryInput): Promise<PositionSummary> {
  return summaries.forceFetch(`${input.link.id}:${input.position.updatedAt}`, { context: input });
}
