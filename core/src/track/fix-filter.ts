import { quantiseFix } from './chunk-codec';
import { findRejectionReason, type FixCheckReason } from './fix-checks';
import { isGapBetween } from './gaps';
import { isJumpBetween } from './kinematics';
import {
  classifySuspects,
  isConfirmedSequence,
  isNearPrediction,
  type TrackTail,
} from './outliers';
import type { Fix, TrackPoint } from './types';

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
  const isLastTimeWrong = isContradictedTime(state, fix.t);
  const lastTime = isLastTimeWrong ? state.previousTime : state.lastTime;
  const reason = findRejectionReason(fix, { startedAt: state.startedAt, lastTime });
  if (reason) return { state, accepted: [], rejected: [{ fix, reason }] };

  const result = createResult({ ...state, previousTime: lastTime, lastTime: fix.t });
  if (isLastTimeWrong) resetTail(result, 'futureTime');
  addFix(result, quantiseFix(fix));
  return result;
}

/** Decides the buffered fixes when no more will come. */
export function flushFilter(state: FilterState, now: number): FilterResult {
  const result = createResult({ ...state });
  if (isContradictedTime(state, now)) resetTail(result, 'futureTime');
  resolveSuspects(result, null);
  acceptUnconfirmed(result);
  return result;
}

/** The functions below update the result in place, so `state` must be a copy. */
function createResult(state: FilterState): FilterResult {
  return { state, accepted: [], rejected: [] };
}

/** One fix dated in the future must not make every real fix after it out of order. */
function isContradictedTime({ unconfirmed, lastTime }: FilterState, t: number): boolean {
  const [first] = unconfirmed;
  return first?.t === lastTime && isGapBetween({ t }, first);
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

/** Empties the suspect buffer if `nextFix` decides it. Null means that no fix follows. */
function resolveSuspects(result: FilterResult, nextFix: TrackPoint | null): void {
  const { tail, suspects, unconfirmed } = result.state;
  const [firstSuspect, ...laterSuspects] = suspects;
  if (!tail || !firstSuspect) return;

  const classification = classifySuspects(tail, suspects, nextFix, unconfirmed.length);
  if (classification === 'undecided') return;

  result.state.suspects = [];
  switch (classification) {
    case 'manoeuvre':
      extendTail(result, firstSuspect);
      for (const fix of laterSuspects) addFix(result, fix);
      break;
    case 'relocation':
      resetTail(result, 'stale');
      for (const fix of suspects) addFix(result, fix);
      break;
    case 'outliers':
      for (const fix of suspects) {
        result.rejected.push({ fix, reason: isJumpBetween(tail.last, fix) ? 'jump' : 'outlier' });
      }
      break;
  }
  // Adding the suspects again can leave the last of them suspect against the new tail.
  resolveSuspects(result, nextFix);
}

function extendTail(result: FilterResult, fix: TrackPoint): void {
  const { state } = result;
  state.tail = { previous: state.tail?.last ?? null, last: fix };
  if (state.unconfirmed.length === 0) {
    result.accepted.push(fix);
    return;
  }

  state.unconfirmed = [...state.unconfirmed, fix];
  if (isConfirmedSequence(state.unconfirmed)) acceptUnconfirmed(result);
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
