import { getDestination, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { getTravelDistanceM } from '@boat-logging/core/track/kinematics';
import type { Fix } from '@boat-logging/core/track/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { randomLcg, randomNormal } from 'd3-random';

/** Satellite geometry and the atmosphere change slowly, so consecutive errors are correlated. */
const DEFAULT_ERROR = { deviationM: 3, correlationMs: MINUTE_MS };
const SPEED_DEVIATION_KN = 0.05;
/** Receivers report the radius that holds 68% of fixes: 1.5 deviations of a 2D normal. */
const ACCURACY_PER_DEVIATION = 1.5;

/** The position error on each axis, as a first-order Gauss-Markov process. */
type ErrorModel = typeof DEFAULT_ERROR;

/** A boat's true position and velocity. */
interface Motion extends Coordinates {
  sogKn: number;
  cogDeg: number;
}

export interface Leg {
  durationMs: number;
  getMotion: (origin: Coordinates, elapsedMs: number) => Motion;
  /** The boat follows the leg, but the receiver reports nothing. */
  isSilent?: boolean;
}

interface Voyage {
  seed: number;
  origin: Coordinates;
  startedAt: number;
  legs: readonly Leg[];
  intervalMs?: number;
  error?: ErrorModel;
}

/** Returns a seeded function that adds receiver error to true motions given in time order. */
export function createReceiver(
  seed: number,
  { deviationM, correlationMs }: ErrorModel = DEFAULT_ERROR,
): (t: number, motion: Motion) => Fix {
  const getNormalSample = randomNormal.source(randomLcg(seed))();
  let previousTime = -Infinity;
  let northErrorM = 0;
  let eastErrorM = 0;

  return (t, motion) => {
    const correlation = Math.exp(-Math.abs(t - previousTime) / correlationMs);
    const innovationM = deviationM * Math.sqrt(1 - correlation ** 2);
    northErrorM = correlation * northErrorM + innovationM * getNormalSample();
    eastErrorM = correlation * eastErrorM + innovationM * getNormalSample();
    previousTime = t;

    const speedErrorKn = motion.sogKn === 0 ? 0 : SPEED_DEVIATION_KN * getNormalSample();
    return {
      t,
      ...getDestination(getDestination(motion, 0, northErrorM), 90, eastErrorM),
      sogKn: Math.abs(motion.sogKn + speedErrorKn),
      cogDeg: motion.cogDeg,
      accuracyM: Math.ceil(deviationM * ACCURACY_PER_DEVIATION),
    };
  };
}

/** A great circle at constant speed. A speed of 0 stays at the origin. */
export function createStraightLeg(durationMs: number, sogKn: number, cogDeg: number): Leg {
  return {
    durationMs,
    getMotion: (origin, elapsedMs) => ({
      ...getDestination(origin, cogDeg, getTravelDistanceM(sogKn, elapsedMs)),
      sogKn,
      cogDeg,
    }),
  };
}

export function createDistanceLeg(distanceNm: number, sogKn: number, cogDeg: number): Leg {
  return createStraightLeg(Math.round((distanceNm / sogKn) * HOUR_MS), sogKn, cogDeg);
}

/** Fixes at `startedAt` and then every `intervalMs`, up to and including the end of the last leg. */
export function generateFixes(voyage: Voyage): Fix[] {
  const { seed, startedAt, legs, intervalMs = 5 * SECOND_MS, error } = voyage;
  const createFix = createReceiver(seed, error);
  const fixes: Fix[] = [];
  let legOrigin = voyage.origin;
  let legStartedAt = startedAt;
  let t = startedAt;

  for (const leg of legs) {
    for (; t <= legStartedAt + leg.durationMs; t += intervalMs) {
      if (!leg.isSilent) fixes.push(createFix(t, leg.getMotion(legOrigin, t - legStartedAt)));
    }
    legOrigin = leg.getMotion(legOrigin, leg.durationMs);
    legStartedAt += leg.durationMs;
  }
  return fixes;
}
