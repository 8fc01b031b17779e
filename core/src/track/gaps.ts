import { MINUTE_MS } from '../time/durations';

/** A longer interval without an accepted fix pauses the trip and leaves a gap in the track. */
export const MAX_FIX_INTERVAL_MS = 2 * MINUTE_MS;

export function isGapBetween(from: { t: number }, to: { t: number }): boolean {
  return to.t - from.t > MAX_FIX_INTERVAL_MS;
}
