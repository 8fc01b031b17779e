import { PUBLISH_INTERVAL_MS, type Position } from '@boat-logging/core/positions/position';
import { recordDelivery } from '@boat-logging/core/track/backlog';
import { isGapBetween } from '@boat-logging/core/track/gaps';
import { STILL_SPEED_KN } from '@boat-logging/core/track/kinematics';
import {
  createRecorderState,
  getRecorderReadout,
  type RecorderState,
} from '@boat-logging/core/track/recorder';
import { hasIntervalElapsed } from '@boat-logging/core/track/sampler';
import type { Fix } from '@boat-logging/core/track/types';

/** Those who may see the position for one reason, such as the watchers of a link. */
export interface Audience {
  id: string;
  boatId: string;
  /** No earlier fix is published to this audience. */
  createdAt: number;
  /** False until the server knows of the audience. Until then it would discard a position. */
  isConfirmed: boolean;
}

/** Plain JSON of bounded size. */
export interface PublisherState {
  /** Filters fixes and measures speed by the rules of a trip. Its points are discarded. */
  recorder: RecorderState;
  lastAttempt: { fixTime: number; audienceIds: string[] } | null;
  lastSentAt: number | null;
  hasFailed: boolean;
}

export interface Publication {
  position: Position;
  /** Empty while no audience is confirmed. */
  audiences: Audience[];
}

export function createPublisherState(
  audiences: Audience[],
  lastSentAt: number | null,
): PublisherState {
  const recorder = createRecorderState(Math.min(...audiences.map(({ createdAt }) => createdAt)));
  return { recorder, lastAttempt: null, lastSentAt, hasFailed: false };
}

export function applyFixes(
  state: PublisherState,
  fixes: Fix[],
  receivedAt: number,
): PublisherState {
  const recorder = recordDelivery(
    { state: state.recorder, backlog: [] },
    { fixes, receivedAt },
    { autoStopMinutes: null },
  ).state;
  // Hours without a fix finish a recording, but must not end the publishing.
  return { ...state, recorder: recorder.isFinished ? createRecorderState(receivedAt) : recorder };
}

/** A position is due once per interval of fix time, and at once for a newly confirmed audience. */
export function getDuePublication(
  { recorder, lastAttempt }: PublisherState,
  allAudiences: Audience[],
  now: number,
): Publication | null {
  const position = getPosition(recorder, now);
  if (!position) return null;
  const audiences = allAudiences.filter(
    ({ isConfirmed, createdAt }) => isConfirmed && createdAt <= position.updatedAt,
  );
  const isDue =
    lastAttempt === null ||
    hasIntervalElapsed(position.updatedAt - lastAttempt.fixTime, PUBLISH_INTERVAL_MS) ||
    audiences.some(({ id }) => !lastAttempt.audienceIds.includes(id));
  return isDue ? { position, audiences } : null;
}

function getPosition(recorder: RecorderState, now: number): Position | null {
  const { lastFix, sogKn, cogDeg, stillSince } = getRecorderReadout(recorder, now);
  // A fix dated in the future would make every real one after it count as late.
  if (!lastFix || isGapBetween({ t: now }, lastFix)) return null;
  const isStill = stillSince !== null || (sogKn !== null && sogKn < STILL_SPEED_KN);
  const velocity = isStill ? { sogKn: 0, cogDeg: null } : { sogKn, cogDeg };
  return { lat: lastFix.lat, lon: lastFix.lon, ...velocity, updatedAt: lastFix.t };
}
