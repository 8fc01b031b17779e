import { quantiseFix } from './chunk-codec';
import { findRejectionReason, type FixCheckReason } from './fix-checks';
import { isGapBetween } from './gaps';
import { hasFewPositions, isPlausibleAfterGap, isPlausibleStart } from './isolated-fixes';
import { getImpliedSpeedKn, isJumpBetween } from './kinematics';
import {
  classifyOutlierCandidates,
  isConfirmedSequence,
  isNearPrediction,
  type TrackTail,
} from './outliers';
import type { Fix, TrackPoint } from './types';

type RejectionReason = FixCheckReason | 'futureTime' | 'jump' | 'outlier' | 'stale' | 'isolated';

/** Plain JSON. */
export interface FilterState {
  startedAt: number;
  /** The times of the last two fixes that passed `fix-checks`. */
  previousTime: number | null;
  lastTime: number | null;
  lastAccepted: TrackPoint | null;
  /** The highest speed between consecutive accepted fixes. */
  maxSpeedKn: number;
  tail: TrackTail | null;
  /** The trip's first fixes if a gap left them unconfirmed. The fixes after the gap decide. */
  initialFixes: TrackPoint[];
  /** The first fixes after Start or a gap, buffered because they may repeat a cached position. */
  unconfirmed: TrackPoint[];
  /** Consecutive fixes that disagree with `tail`, buffered until later fixes decide. */
  outlierCandidates: TrackPoint[];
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
    lastAccepted: null,
    maxSpeedKn: 0,
    tail: null,
    initialFixes: [],
    unconfirmed: [],
    outlierCandidates: [],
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
  resolveOutlierCandidates(result, null);
  resolveUnconfirmed(result, null);
  return result;
}

/** The unconfirmed fixes that would be accepted if no more came. */
export function getProvisionalFixes(state: FilterState): TrackPoint[] {
  const result = createResult({ ...state });
  resolveUnconfirmed(result, null);
  return result.accepted;
}

/** The fixes that are neither accepted nor rejected yet, in time order. */
export function getBufferedFixes(state: FilterState): TrackPoint[] {
  return [...state.initialFixes, ...state.unconfirmed, ...state.outlierCandidates];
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
  resolveOutlierCandidates(result, fix);

  const { state } = result;
  const { tail, outlierCandidates } = state;
  if (outlierCandidates.length > 0 || (tail && isJumpBetween(tail.last, fix))) {
    state.outlierCandidates = [...outlierCandidates, fix];
  } else if (!tail || isGapBetween(tail.last, fix)) {
    startSequence(result, fix);
  } else if (isNearPrediction(tail, fix)) {
    extendTail(result, fix);
  } else {
    state.outlierCandidates = [fix];
  }
}

/** Empties `outlierCandidates` if `nextFix` decides it. Null means that no fix follows. */
function resolveOutlierCandidates(result: FilterResult, nextFix: TrackPoint | null): void {
  const { tail, outlierCandidates, unconfirmed } = result.state;
  const [firstCandidate, ...laterCandidates] = outlierCandidates;
  if (!tail || !firstCandidate) return;

  const classification = classifyOutlierCandidates(
    tail,
    outlierCandidates,
    nextFix,
    unconfirmed.length,
  );
  if (classification === 'undecided') return;

  result.state.outlierCandidates = [];
  switch (classification) {
    case 'manoeuvre':
      extendTail(result, firstCandidate);
      for (const fix of laterCandidates) addFix(result, fix);
      break;
    case 'relocation':
      resetTail(result, 'stale');
      for (const fix of outlierCandidates) addFix(result, fix);
      break;
    case 'outliers':
      for (const fix of outlierCandidates) {
        result.rejected.push({ fix, reason: isJumpBetween(tail.last, fix) ? 'jump' : 'outlier' });
      }
      break;
  }
  // Adding the fixes again can make the last of them a candidate against the new tail.
  resolveOutlierCandidates(result, nextFix);
}

function startSequence(result: FilterResult, fix: TrackPoint): void {
  const { state } = result;
  const isFirstSequence = !state.lastAccepted && state.initialFixes.length === 0;
  if (isFirstSequence && hasFewPositions(state.unconfirmed)) state.initialFixes = state.unconfirmed;
  else if (state.unconfirmed.length > 0) resolveUnconfirmed(result, fix);

  state.tail = { previous: null, last: fix };
  state.unconfirmed = [fix];
}

function extendTail(result: FilterResult, fix: TrackPoint): void {
  const { state } = result;
  state.tail = { previous: state.tail?.last ?? null, last: fix };
  if (state.unconfirmed.length === 0) {
    acceptFixes(result, [fix]);
    return;
  }

  state.unconfirmed = [...state.unconfirmed, fix];
  if (isConfirmedSequence(state.unconfirmed)) resolveUnconfirmed(result, null);
}

/** Empties `initialFixes` and `unconfirmed`. `nextFix` is the fix after a gap that follows them. */
function resolveUnconfirmed(result: FilterResult, nextFix: TrackPoint | null): void {
  const { state } = result;
  const { initialFixes, unconfirmed } = state;
  state.initialFixes = [];
  state.unconfirmed = [];

  if (isPlausibleStart(initialFixes, unconfirmed, nextFix)) acceptFixes(result, initialFixes);
  else rejectFixes(result, initialFixes, 'stale');

  if (isPlausibleAfterGap(state, unconfirmed, nextFix)) acceptFixes(result, unconfirmed);
  else rejectFixes(result, unconfirmed, 'isolated');
}

function acceptFixes({ state, accepted }: FilterResult, fixes: readonly TrackPoint[]): void {
  for (const fix of fixes) {
    if (state.lastAccepted && !isJumpBetween(state.lastAccepted, fix)) {
      state.maxSpeedKn = Math.max(state.maxSpeedKn, getImpliedSpeedKn(state.lastAccepted, fix));
    }
    state.lastAccepted = fix;
    accepted.push(fix);
  }
}

function rejectFixes(result: FilterResult, fixes: readonly Fix[], reason: RejectionReason): void {
  result.rejected.push(...fixes.map((fix) => ({ fix, reason })));
}

function resetTail(result: FilterResult, reason: RejectionReason): void {
  rejectFixes(result, result.state.unconfirmed, reason);
  result.state.unconfirmed = [];
  result.state.tail = null;
}
