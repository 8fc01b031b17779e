import { getDistanceM, METRES_PER_NM } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import type { FixDelivery } from './backlog';
import { convertToPhoneTime, type ClockState } from './clock-offset';
import { foldPoints, getStillness, type FiguresState } from './figures';
import { createFilterState, filterFix, getBufferedFixes, type FilterState } from './fix-filter';
import { isGapBetween } from './gaps';
import { getImpliedSpeedKn, isJumpBetween, STILL_SPEED_KN } from './kinematics';
import type { Outing } from './outing';
import {
  createRecorderState,
  LATE_BATCH_GRACE_MS,
  type FinishEffect,
  type RecorderState,
} from './recorder';
import { FIX_TIMEOUT_MS, getLastFixTime } from './recorder-finish';
import { selectPoints, type SamplerState } from './sampler';
import type { Fix, TrackPoint } from './types';

export const STANDBY_HOURS = 6;
/** In a straight line. A swing at anchor or a move along a lock is shorter. */
const DEPARTURE_DISTANCE_M = 0.1 * METRES_PER_NM;
/** 30 min under way. Only a boat that circles within `DEPARTURE_DISTANCE_M` exceeds it. */
const MAX_MOVEMENT_POINT_COUNT = 360;

/** Plain JSON. */
export interface StandbyState extends SamplerState {
  expiresAt: number;
  /** When the phone's clock was first seen past `expiresAt`. */
  expiryDetectedAt: number | null;
  clock: ClockState;
  filter: FilterState;
  /** The last point at rest, and every point since. */
  movementPoints: TrackPoint[];
  backlog: Fix[];
}

/** A recorder that starts where the movement began, with the fixes that it has yet to record. */
export interface Departure {
  type: 'departure';
  state: RecorderState;
  backlog: Fix[];
}

type StandbyResult = { type: 'waiting'; state: StandbyState } | { type: 'expired' } | Departure;

/** The standby that follows a finished recording, if any. `outing` includes that recording. */
export function createStandbyState(
  { state, backlog, outing }: { state: RecorderState; backlog: Fix[]; outing: Outing },
  { cause }: FinishEffect,
  now: number,
): StandbyState | null {
  if (cause === 'stop' || outing.status === 'returned') return null;

  const lastFixTime = getLastFixTime(state);
  return {
    // A battery can stay dead for longer than a standby lasts.
    expiresAt: (cause === 'noFixes' ? now : lastFixTime) + STANDBY_HOURS * HOUR_MS,
    expiryDetectedAt: null,
    clock: state.clock,
    filter: createFilterState(lastFixTime),
    figures: state.figures,
    skippedFix: null,
    movementPoints: state.figures ? [state.figures.lastPoint] : [],
    backlog,
  };
}

/** Pure. Steps through the backlog and a delivery, which has no fixes if only time has passed. */
export function stepStandby(
  initialState: StandbyState,
  { fixes, receivedAt }: FixDelivery,
): StandbyResult {
  const converted = convertToPhoneTime(initialState.clock, fixes, receivedAt, initialState.filter);
  const sortedFixes = initialState.backlog.concat(converted.fixes).sort((a, b) => a.t - b.t);
  let state: StandbyState = { ...initialState, clock: converted.state, backlog: [] };

  for (const [fixIndex, fix] of sortedFixes.entries()) {
    const { state: filter, accepted } = filterFix(state.filter, fix);
    state = { ...state, filter };
    for (const [acceptedIndex, acceptedFix] of accepted.entries()) {
      if (acceptedFix.t >= state.expiresAt) return { type: 'expired' };
      state = addAcceptedFix(state, acceptedFix);
      if (hasDeparted(state)) {
        return createDeparture(state, acceptedFix, [
          ...accepted.slice(acceptedIndex + 1),
          ...getBufferedFixes(filter),
          ...sortedFixes.slice(fixIndex + 1),
        ]);
      }
    }
  }
  return checkExpiry(state, receivedAt);
}

function addAcceptedFix(state: StandbyState, fix: TrackPoint): StandbyState {
  const points = selectPoints(state, fix);
  let { figures, movementPoints } = state;
  for (const point of points) {
    const earlierPoints = figures && isPossibleMovement(figures, point) ? movementPoints : [];
    movementPoints = [...earlierPoints, point].slice(-MAX_MOVEMENT_POINT_COUNT);
    figures = foldPoints([point], figures);
  }
  return { ...state, figures, movementPoints, skippedFix: points.length === 0 ? fix : null };
}

/** Whether the interval from the last point of `figures` to `point` can be part of a leg. */
function isPossibleMovement(figures: FiguresState, point: TrackPoint): boolean {
  const { lastPoint } = figures;
  if (point.t - lastPoint.t >= FIX_TIMEOUT_MS || isJumpBetween(lastPoint, point)) return false;
  // Under way, one slow interval is position error or a short pause.
  const isUnderWay = !getStillness(figures).isStill && !isGapBetween(lastPoint, point);
  return isUnderWay || getImpliedSpeedKn(lastPoint, point) >= STILL_SPEED_KN;
}

function hasDeparted({ movementPoints }: StandbyState): boolean {
  const first = movementPoints[0];
  const last = movementPoints.at(-1);
  return !!first && !!last && getDistanceM(first, last) >= DEPARTURE_DISTANCE_M;
}

function createDeparture(
  { movementPoints, clock }: StandbyState,
  lastFix: TrackPoint,
  laterFixes: Fix[],
): Departure {
  const [firstPoint = lastFix] = movementPoints;
  const state = { ...createRecorderState(firstPoint.t), clock };
  return { type: 'departure', state, backlog: movementPoints.concat(laterFixes) };
}

/** Waits for a late batch, which may hold a departure from before the expiry. */
function checkExpiry(state: StandbyState, now: number): StandbyResult {
  if (now < state.expiresAt) return { type: 'waiting', state };
  const expiryDetectedAt = state.expiryDetectedAt ?? now;
  return now - expiryDetectedAt >= LATE_BATCH_GRACE_MS
    ? { type: 'expired' }
    : { type: 'waiting', state: { ...state, expiryDetectedAt } };
}
