import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getStillness } from './figures';
import type { FinishEffect, RecorderResult, RecorderSettings, RecorderState } from './recorder';
import { foldSkippedFix, hasIntervalElapsed, MOVING_SAMPLE_INTERVAL_MS } from './sampler';

/** A trip without fixes for this long, as with a dead battery, ends at its last fix. */
export const FIX_TIMEOUT_MS = 3 * HOUR_MS;

const END_REASONS = { stop: 'manual', stillness: 'autostop', noFixes: null } as const;

export function hasFixTimeoutElapsed(state: RecorderState, now: number): boolean {
  return now - getLastFixTime(state) >= FIX_TIMEOUT_MS;
}

export function finishAtLastFix(result: RecorderResult): RecorderResult {
  return finishTrip(result, 'noFixes', getLastFixTime(result.state));
}

export function finishByStop(result: RecorderResult, now: number): RecorderResult {
  // The phone's clock can be behind the receiver's.
  return finishTrip(result, 'stop', Math.max(Math.ceil(now), getLastFixTime(result.state)));
}

/** Ends the trip at the time its stillness began, or returns null if Auto-Stop is not due. */
export function finishIfStill(
  result: RecorderResult,
  { autoStopMinutes }: RecorderSettings,
): RecorderResult | null {
  const figures = foldSkippedFix(result.state);
  if (autoStopMinutes === null || !figures) return null;

  const { since, durationMs } = getStillness(figures);
  // Each fix stands for one sample interval: 60 fixes span 4:55 and cover 5 min.
  const coveredMs = durationMs + MOVING_SAMPLE_INTERVAL_MS;
  const isDue = hasIntervalElapsed(coveredMs, autoStopMinutes * MINUTE_MS);
  return isDue ? finishTrip(result, 'stillness', since) : null;
}

export function getLastFixTime({ skippedFix, figures, startedAt }: RecorderState): number {
  return skippedFix?.t ?? figures?.lastPoint.t ?? startedAt;
}

function finishTrip(
  result: RecorderResult,
  cause: FinishEffect['cause'],
  endedAt: number,
): RecorderResult {
  const { state } = result;
  const endReason = END_REASONS[cause];
  const effects = [...result.effects];
  if (state.skippedFix) effects.push({ type: 'keepPoint', point: state.skippedFix });
  effects.push({ type: 'finish', startedAt: state.startedAt, endedAt, endReason, cause });
  return {
    state: { ...state, figures: foldSkippedFix(state), skippedFix: null, isFinished: true },
    effects,
  };
}
