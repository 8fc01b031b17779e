import { getDistanceM } from '../geo/coordinates';
import { quantiseFix } from './chunk-codec';
import { findRejectionReason, type FixCheckReason } from './fix-checks';
import { isGapBetween, MAX_FIX_INTERVAL_MS } from './gaps';
import { isJumpBetween } from './kinematics';
import {
  getToleranceM,
  hasReturnedToPrediction,
  isNearPrediction,
  isReachable,
  type TrackTail,
} from './outliers';
import type { Fix, TrackPoint } from './types';

/** Two fixes give a velocity, and the third verifies it. */
const MIN_CONFIRMING_FIX_COUNT = 3;
/** Bounds both buffers, and so the size of the state. */
const MAX_BUFFER_DURATION_MS = MAX_FIX_INTERVAL_MS;

type RejectionReason = FixCheckReason | 'futureTime' | 'jump' | 'outlier' | 'stale';

/** Plain JSON. */
export interface FilterState {
  startedAt: number;
  /** The times of the last two fixes that passed `fix-checks`. */
  previousTime: number | null;
  lastTime: number | null;
  tail: TrackTail | null;
  /** The first fixes after Start or a gap, buffered because they may repeat a cached position. */
  unconfirmed: TrackPoint[];
  /** Consecutive fixes that disagree with `tail`, buffered until later fixes decide. */
  suspects: TrackPoint[];
}

interface FilterResult {
  state: FilterState;
  /** Quantised and in time order. Both lists can include fixes buffered by earlier calls. */
  accepted: TrackPoint[];
  rejected: { fix: Fix; reason: RejectionReason }[];
}

export function createFilterState(startedAt: number): FilterState {
  return {
    startedAt,
    previousTime: null,
    lastTime: null,
    tail: null,
    unconfirmed: [],
    suspects: [],
  };
}

export function filterFix(state: FilterState, fix: Fix): FilterResult {
  const isLastTimeWrong = isContradictedTime(state, fix);
  const lastTime = isLastTimeWrong ? state.previousTime : state.lastTime;
  const reason = findRejectionReason(fix, { startedAt: state.startedAt, lastTime });
  if (reason) return { state, accepted: [], rejected: [{ fix, reason }] };

  const result = createResult({ ...state, previousTime: lastTime, lastTime: fix.t });
  if (isLastTimeWrong) resetTail(result, 'futureTime');
  addFix(result, quantiseFix(fix));
  return result;
}

/** Decides the buffered fixes when no more will come. */
export function flushFilter(state: FilterState): FilterResult {
  const result = createResult({ ...state });
  while (result.state.suspects.length > 0) resolveSuspects(result, null);
  acceptUnconfirmed(result);
  return result;
}

/** The functions below update the result in place, so `state` must be a copy. */
function createResult(state: FilterState): FilterResult {
  return { state, accepted: [], rejected: [] };
}

/** One fix dated in the future must not make every real fix after it out of order. */
function isContradictedTime({ unconfirmed, lastTime }: FilterState, fix: Fix): boolean {
  const [first] = unconfirmed;
  return first?.t === lastTime && isGapBetween(fix, first);
}

function addFix(result: FilterResult, fix: TrackPoint): void {
  resolveSuspects(result, fix);

  const { state } = result;
  const { tail, suspects } = state;
  if (suspects.length > 0 || (tail && isJumpBetween(tail.last, fix))) {
    state.suspects = [...suspects, fix];
  } else if (!tail || isGapBetween(tail.last, fix)) {
    acceptUnconfirmed(result);
    state.tail = { previous: null, last: fix };
    state.unconfirmed = [fix];
  } else if (isNearPrediction(tail, fix)) {
    extendTail(result, fix);
  } else {
    state.suspects = [fix];
  }
}

/** Accepts or rejects the suspects, or leaves them buffered if `nextFix` does not decide. */
function resolveSuspects(result: FilterResult, nextFix: TrackPoint | null): void {
  const { tail, suspects, unconfirmed } = result.state;
  const [first, ...remaining] = suspects;
  if (!tail || !first) return;

  const last = remaining.at(-1) ?? first;
  const isRefuted =
    nextFix && (isJumpBetween(last, nextFix) || hasReturnedToPrediction(tail, last, nextFix));

  if (!isRefuted && isReachable(tail, first, remaining[0] ?? nextFix)) {
    result.state.suspects = [];
    extendTail(result, first);
    for (const fix of remaining) addFix(result, fix);
  } else if (
    isRefuted ||
    !nextFix ||
    (isGapBetween(last, nextFix) && !isJumpBetween(tail.last, nextFix))
  ) {
    result.state.suspects = [];
    for (const fix of suspects) {
      result.rejected.push({ fix, reason: isJumpBetween(tail.last, fix) ? 'jump' : 'outlier' });
    }
  } else if (
    suspects.length + 1 >= MIN_CONFIRMING_FIX_COUNT &&
    ((unconfirmed.length > 0 && suspects.length >= unconfirmed.length) ||
      nextFix.t - first.t >= MAX_BUFFER_DURATION_MS)
  ) {
    result.state.suspects = [];
    resetTail(result, 'stale');
    for (const fix of suspects) addFix(result, fix);
  }
}

function extendTail(result: FilterResult, fix: TrackPoint): void {
  const { state } = result;
  state.tail = { previous: state.tail?.last ?? null, last: fix };
  const [first] = state.unconfirmed;
  if (!first) {
    result.accepted.push(fix);
    return;
  }

  state.unconfirmed = [...state.unconfirmed, fix];
  // A cached position does not move, and the receiver soon replaces it.
  const isLive =
    getDistanceM(first, fix) > getToleranceM(first, fix) ||
    fix.t - first.t >= MAX_BUFFER_DURATION_MS;
  if (isLive && state.unconfirmed.length >= MIN_CONFIRMING_FIX_COUNT) acceptUnconfirmed(result);
}

function acceptUnconfirmed(result: FilterResult): void {
  result.accepted.push(...result.state.unconfirmed);
  result.state.unconfirmed = [];
}

function resetTail(result: FilterResult, reason: RejectionReason): void {
  result.rejected.push(...result.state.unconfirmed.map((fix) => ({ fix, reason })));
  result.state.unconfirmed = [];
  result.state.tail = null;
}
