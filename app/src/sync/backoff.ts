import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';

const MAX_DELAY_MS = 2 * MINUTE_MS;

/** Exponential, capped and jittered, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}
