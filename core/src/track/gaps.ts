import { median } from 'es-toolkit/math';
import { MINUTE_MS } from '../time/durations';

/** A longer interval without an accepted fix pauses the trip and leaves a gap in the track. */
export const MAX_FIX_INTERVAL_MS = 2 * MINUTE_MS;

export function isGapBetween(from: { t: number }, to: { t: number }): boolean {
  return to.t - from.t > MAX_FIX_INTERVAL_MS;
}

/** True if most intervals are gaps, as in the track of a satellite tracker. */
export function isSparseTrack(fixes: readonly { t: number }[]): boolean {
  const intervalsMs = fixes.flatMap((fix, index) => {
    const previous = fixes[index - 1];
    return previous ? fix.t - previous.t : [];
  });
  return median(intervalsMs) > MAX_FIX_INTERVAL_MS;
}
