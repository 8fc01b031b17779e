import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Fix } from '@boat-logging/core/track/types';
import { generateFixes, type Leg } from '../../simulation/fix-generator';

/** Constant, so that the same commands give the same track. */
export const RECEIVER_SEED = 1;

/** Fixes for a simulated boat to report. */
export interface Playback {
  label: string;
  origin: Coordinates;
  /** Where the boat idles afterwards. */
  destination: Coordinates;
  durationMs: number;
  /** In delivery order. `t` is milliseconds since the start of the playback. */
  fixes: Fix[];
}

export function createLegPlayback(
  label: string,
  origin: Coordinates,
  legs: readonly Leg[],
): Playback {
  let destination = origin;
  let durationMs = 0;
  for (const leg of legs) {
    destination = leg.getMotion(destination, leg.durationMs);
    durationMs += leg.durationMs;
  }
  const fixes = generateFixes({ seed: RECEIVER_SEED, origin, startedAt: 0, legs });
  return { label, origin, destination, durationMs, fixes };
}

/** Keeps the order and the intervals of `logFixes`, with repeated and backward timestamps. */
export function createLogPlayback(label: string, logFixes: readonly Fix[]): Playback {
  const origin = logFixes[0];
  const destination = logFixes.at(-1);
  if (!origin || !destination) throw new RangeError('logFixes must not be empty');

  const fixes = logFixes.map((fix) => ({ ...fix, t: fix.t - origin.t }));
  const durationMs = fixes.reduce((latest, { t }) => Math.max(latest, t), 0);
  return { label, origin, destination, durationMs, fixes };
}
