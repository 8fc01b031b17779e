import { isGapBetween } from './gaps';
import { getImpliedSpeedKn, getReportedSpeedKn } from './kinematics';
import { isConfirmedSequence, isWithinRange } from './outliers';
import type { TrackPoint } from './types';

/** A cache repeats a few positions, whereas those of a working receiver all differ. */
const MAX_CACHED_POSITION_COUNT = 5;
/** How much faster than its known speeds a boat may have been during a gap. */
const MAX_GAP_SPEED_RATIO = 1.5;
/** An ordinary cruising speed, which is plausible even if the trip has not yet shown it. */
const CRUISING_SPEED_KN = 8;

export function hasFewPositions(fixes: readonly TrackPoint[]): boolean {
  return new Set(fixes.map(({ lat, lon }) => `${lat},${lon}`)).size <= MAX_CACHED_POSITION_COUNT;
}

/** True if the speeds of `laterFixes` and on to `nextFix` explain the gap after `initialFixes`. */
export function isPlausibleStart(
  initialFixes: readonly TrackPoint[],
  laterFixes: readonly TrackPoint[],
  nextFix: TrackPoint | null,
): boolean {
  const from = initialFixes.at(-1);
  const [to, ...rest] = laterFixes;
  if (!from || !to) return true;

  const onwardFix = nextFix ?? rest.at(-1);
  const speedLimitKn = getGapSpeedLimitKn([
    ...laterFixes.map(getReportedSpeedKn),
    onwardFix ? getImpliedSpeedKn(to, onwardFix) : null,
  ]);
  const minSpeedLimitKn = isConfirmedSequence(laterFixes) ? 0 : CRUISING_SPEED_KN;
  return isWithinRange(from, to, Math.max(speedLimitKn, minSpeedLimitKn));
}

/** True if the trip's speeds explain the gap before `fixes`, which no later fix confirmed. */
export function isPlausibleAfterGap(
  { lastAccepted, maxSpeedKn }: { lastAccepted: TrackPoint | null; maxSpeedKn: number },
  fixes: readonly TrackPoint[],
  nextFix: TrackPoint | null,
): boolean {
  const [first] = fixes;
  if (!lastAccepted || !first || !isGapBetween(lastAccepted, first)) return true;
  if (isConfirmedSequence(fixes) || !hasFewPositions(fixes)) return true;

  const speedLimitKn = getGapSpeedLimitKn([
    maxSpeedKn,
    ...fixes.map(getReportedSpeedKn),
    // This omits `fixes`, because the return from a wrong position is as fast as the way to it.
    nextFix && getImpliedSpeedKn(lastAccepted, nextFix),
  ]);
  return isWithinRange(lastAccepted, first, Math.max(speedLimitKn, CRUISING_SPEED_KN));
}

function getGapSpeedLimitKn(knownSpeedsKn: readonly (number | null)[]): number {
  return MAX_GAP_SPEED_RATIO * Math.max(...knownSpeedsKn.map((speedKn) => speedKn ?? 0));
}
