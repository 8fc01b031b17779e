import { isEncodableFix } from './chunk-codec';
import { hasIntervalElapsed, MOVING_SAMPLE_INTERVAL_MS } from './sampler';
import type { Fix } from './types';

const MAX_ACCURACY_M = 50;

interface CheckContext {
  startedAt: number;
  /** The time of the last fix that passed these checks. */
  lastTime: number | null;
}

interface FixCheck {
  reason: string;
  rejects: (fix: Fix, context: CheckContext) => boolean;
}

/** The checks that need no neighbouring position, in the order in which they apply. */
const FIX_CHECKS = [
  { reason: 'outOfRange', rejects: (fix) => !isEncodableFix(fix) },
  // A receiver without a solution can report 0°, 0°.
  { reason: 'zeroCoordinates', rejects: (fix) => fix.lat === 0 && fix.lon === 0 },
  { reason: 'inaccurate', rejects: (fix) => (fix.accuracyM ?? 0) > MAX_ACCURACY_M },
  { reason: 'beforeStart', rejects: (fix, { startedAt }) => fix.t < startedAt },
  { reason: 'outOfOrder', rejects: (fix, { lastTime }) => lastTime !== null && fix.t <= lastTime },
  {
    reason: 'tooFrequent',
    rejects: (fix, { lastTime }) =>
      lastTime !== null && !hasIntervalElapsed(fix.t - lastTime, MOVING_SAMPLE_INTERVAL_MS),
  },
] as const satisfies readonly FixCheck[];

export type FixCheckReason = (typeof FIX_CHECKS)[number]['reason'];

export function findRejectionReason(fix: Fix, context: CheckContext): FixCheckReason | null {
  return FIX_CHECKS.find((check) => check.rejects(fix, context))?.reason ?? null;
}
