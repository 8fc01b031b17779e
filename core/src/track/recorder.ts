import { MINUTE_MS } from '../time/durations';
import { createClockState, type ClockState } from './clock-offset';
import { foldPoints, getFigures, getStillness, type Figures } from './figures';
import {
  createFilterState,
  filterFix,
  flushFilter,
  getProvisionalFixes,
  type FilterState,
} from './fix-filter';
import { isGapBetween } from './gaps';
import {
  finishAtLastFix,
  finishByStop,
  finishIfStill,
  hasFixTimeoutElapsed,
} from './recorder-finish';
import { foldSkippedFix, selectPoints, type SamplerState } from './sampler';
import { getCurrentVelocity } from './speed-window';
import type { Fix, TrackPoint } from './types';

/** The time that the system gets to deliver buffered fixes after the app resumes. */
export const LATE_BATCH_GRACE_MS = MINUTE_MS;

/** Plain JSON of bounded size. Save it in the same transaction as the kept points. */
export interface RecorderState extends SamplerState {
  startedAt: number;
  clock: ClockState;
  filter: FilterState;
  /** The time of the first tick that found the fix timeout elapsed. */
  timeoutDetectedAt: number | null;
  isFinished: boolean;
}

export type RecorderEvent =
  { type: 'fix'; fix: Fix } | { type: 'tick'; now: number } | { type: 'stop'; now: number };

export interface RecorderSettings {
  /** Null turns Auto-Stop off. */
  autoStopMinutes: number | null;
}

export interface FinishEffect {
  type: 'finish';
  startedAt: number;
  endedAt: number;
  endReason: 'manual' | 'autostop' | null;
  cause: 'stop' | 'stillness' | 'noFixes';
}

export type RecorderEffect = { type: 'keepPoint'; point: TrackPoint } | FinishEffect;

export interface RecorderResult {
  state: RecorderState;
  /** `finish` occurs once, and is the last effect of a trip. */
  effects: RecorderEffect[];
}

export interface RecorderReadout extends Figures {
  status: 'acquiring' | 'recording' | 'paused';
  sogKn: number | null;
  cogDeg: number | null;
  lastFix: TrackPoint | null;
  stillSince: number | null;
}

export function createRecorderState(startedAt: number): RecorderState {
  return {
    startedAt: Math.floor(startedAt),
    clock: createClockState(),
    filter: createFilterState(startedAt),
    figures: null,
    skippedFix: null,
    timeoutDetectedAt: null,
    isFinished: false,
  };
}

/** Pure. If the event changes nothing, the result holds the same `state` object. */
export function stepRecorder(
  state: RecorderState,
  event: RecorderEvent,
  settings: RecorderSettings,
): RecorderResult {
  if (state.isFinished) return { state, effects: [] };

  switch (event.type) {
    case 'fix':
      return handleFix(state, event.fix, settings);
    case 'tick':
      return handleTick(state, event.now, settings);
    case 'stop':
      return handleStop(state, event.now, settings);
  }
}

/** Steps through fixes in the phone's time, which can be in any order. */
export function recordFixBatch(
  state: RecorderState,
  fixes: readonly Fix[],
  settings: RecorderSettings,
): RecorderResult {
  const result: RecorderResult = { state, effects: [] };
  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    const step = stepRecorder(result.state, { type: 'fix', fix }, settings);
    result.state = step.state;
    result.effects.push(...step.effects);
  }
  return result;
}

export function getRecorderReadout(state: RecorderState, now: number): RecorderReadout {
  const { tail } = state.filter;
  const figures = foldPoints(getProvisionalFixes(state.filter), foldSkippedFix(state));
  const readout = {
    ...getFigures(figures),
    sogKn: null,
    cogDeg: null,
    lastFix: tail?.last ?? null,
    stillSince: null,
  };
  if (!tail || !figures) return { ...readout, status: 'acquiring' };
  if (isGapBetween(tail.last, { t: now })) return { ...readout, status: 'paused' };

  const stillness = getStillness(figures);
  return {
    ...readout,
    ...getCurrentVelocity(figures.speedWindow, stillness.isStill),
    status: 'recording',
    stillSince: stillness.isStill ? stillness.since : null,
  };
}

function handleFix(state: RecorderState, fix: Fix, settings: RecorderSettings): RecorderResult {
  const filtered = filterFix(state.filter, fix);
  if (filtered.state === state.filter) return { state, effects: [] };

  const result = recordAcceptedFixes(
    { ...state, filter: filtered.state },
    filtered.accepted,
    settings,
  );
  if (result.state.isFinished) return result;

  // Two fixes prove the time, so the timeout need not wait until their position is confirmed.
  const [first, second] = [...filtered.state.initialFixes, ...filtered.state.unconfirmed];
  return first && second && hasFixTimeoutElapsed(result.state, first.t)
    ? finishAtLastFix(result)
    : result;
}

/** A tick changes nothing but the timeout, so a late batch gives the same trip as prompt fixes. */
function handleTick(state: RecorderState, now: number, settings: RecorderSettings): RecorderResult {
  const stopped = handleStop(state, now, settings);
  const isTimeout = stopped.effects.some(
    (effect) => effect.type === 'finish' && effect.cause === 'noFixes',
  );
  if (!isTimeout) return { state, effects: [] };
  if (state.timeoutDetectedAt === null) {
    return { state: { ...state, timeoutDetectedAt: now }, effects: [] };
  }
  return now - state.timeoutDetectedAt >= LATE_BATCH_GRACE_MS ? stopped : { state, effects: [] };
}

function handleStop(state: RecorderState, now: number, settings: RecorderSettings): RecorderResult {
  const flushed = flushFilter(state.filter, now);
  const result = recordAcceptedFixes(
    { ...state, filter: flushed.state },
    flushed.accepted,
    settings,
  );
  if (result.state.isFinished) return result;
  return hasFixTimeoutElapsed(result.state, now)
    ? finishAtLastFix(result)
    : finishByStop(result, now);
}

function recordAcceptedFixes(
  initialState: RecorderState,
  fixes: readonly TrackPoint[],
  settings: RecorderSettings,
): RecorderResult {
  let state = initialState;
  const effects: RecorderEffect[] = [];
  for (const fix of fixes) {
    if (hasFixTimeoutElapsed(state, fix.t)) return finishAtLastFix({ state, effects });

    const points = selectPoints(state, fix);
    for (const point of points) effects.push({ type: 'keepPoint', point });
    state = {
      ...state,
      figures: foldPoints(points, state.figures),
      skippedFix: points.length === 0 ? fix : null,
      timeoutDetectedAt: null,
    };

    const finished = finishIfStill({ state, effects }, settings);
    if (finished) return finished;
  }
  return { state, effects };
}
