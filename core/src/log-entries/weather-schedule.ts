import { MINUTE_MS } from '../time/durations';

export const WEATHER_INTERVAL_MS = 30 * MINUTE_MS;
/** Times this close count as the same moment for a reading. */
export const READING_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_DELAY_MS = WEATHER_INTERVAL_MS / 2;

export interface DueObservation {
  t: number;
  /** True if its time has passed, so it is stored without any reading. */
  isMissed: boolean;
}

/** The observations of a running trip from `nextDueAt` to its latest fix, one per interval. */
export function getDueObservations(
  nextDueAt: number,
  lastFixTime: number,
  now: number,
): DueObservation[] {
  return getDueTimes(nextDueAt, lastFixTime).map((dueAt) => {
    const delayMs = now - dueAt;
    if (delayMs > MAX_DELAY_MS) return { t: dueAt, isMissed: true };
    return { t: delayMs > READING_TOLERANCE_MS ? now : dueAt, isMissed: false };
  });
}

/** The observations that a trip still lacks when it finishes. */
export function getFinalObservations(
  nextDueAt: number,
  endedAt: number,
  now: number,
): DueObservation[] {
  // One that fell due while waiting for Auto-Stop is nearer to the end than a new one would be.
  if (nextDueAt - WEATHER_INTERVAL_MS >= endedAt) return [];
  const missedTimes = getDueTimes(nextDueAt, endedAt - READING_TOLERANCE_MS);
  const isEndMissed = now - endedAt >= WEATHER_INTERVAL_MS;
  return [
    ...missedTimes.map((t) => ({ t, isMissed: true })),
    { t: isEndMissed ? endedAt : Math.max(now, endedAt), isMissed: isEndMissed },
  ];
}

function getDueTimes(from: number, to: number): number[] {
  const times: number[] = [];
  for (let t = from; t <= to; t += WEATHER_INTERVAL_MS) times.push(t);
  return times;
}
