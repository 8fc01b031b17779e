import { getDistanceM, METRES_PER_NM } from '../geo/coordinates';
import {
  createDisplacement,
  extendDisplacement,
  type Displacement,
  type Movement,
} from './displacement';
import { createDwell, DWELL_MAX_SPEED_KN, extendDwell, isInsideDwell, type Dwell } from './dwell';
import { isGapBetween } from './gaps';
import { getSpeedKn, isJumpBetween, MAX_SPEED_KN, STILL_SPEED_KN } from './kinematics';
import {
  extendSpeedWindow,
  getSupportedSpeedKn,
  isSustainedAbove,
  type SpeedWindow,
} from './speed-window';
import type { TrackPoint } from './types';

export interface Figures {
  distanceNm: number;
  movingMs: number;
  maxSogKn: number;
  avgSogKn: number;
}

interface Totals extends Movement {
  maxSogKn: number;
  /** The time of the point that ended the last movement or gap. */
  lastMovedAt: number;
  /** The time since `lastMovedAt` that is covered by fixes. */
  stillMs: number;
}

/** The accumulator of the fold: plain JSON of constant size. It is null before the first point. */
export interface FiguresState {
  lastPoint: TrackPoint;
  speedWindow: SpeedWindow;
  displacement: Displacement;
  dwell: Dwell;
  /** The totals if the boat is passing through the dwell's circle. */
  totalsIfMoving: Totals;
  /** The totals if the boat is lying in it: they lack the movements since the dwell began. */
  totalsIfStill: Totals;
}

/** Folds stored points in time order, from the beginning or from a saved state. */
export function foldPoints(
  points: readonly TrackPoint[],
  state: FiguresState | null = null,
): FiguresState | null {
  return points.reduce(addPoint, state);
}

export function getFigures(state: FiguresState | null): Figures {
  if (!state) return { distanceNm: 0, movingMs: 0, maxSogKn: 0, avgSogKn: 0 };

  const { distanceM, movingMs, maxSogKn } = getTotals(state);
  const avgSogKn = movingMs > 0 ? getSpeedKn(distanceM, movingMs) : 0;
  // A sparse track may have no supported speed, but the boat did reach its average.
  return {
    distanceNm: distanceM / METRES_PER_NM,
    movingMs,
    maxSogKn: Math.max(maxSogKn, avgSogKn),
    avgSogKn,
  };
}

/** The period since the last movement. `isStill` is false while it is too short to classify. */
export function getStillness(state: FiguresState) {
  const { lastMovedAt, stillMs } = getTotals(state);
  const isStill = state.dwell.isConfirmed || state.displacement.followsStillness;
  return { isStill, since: lastMovedAt, durationMs: stillMs };
}

function getTotals(state: FiguresState): Totals {
  return state.dwell.isConfirmed ? state.totalsIfStill : state.totalsIfMoving;
}

function addPoint(state: FiguresState | null, point: TrackPoint): FiguresState {
  if (!state) return createState(point, { distanceM: 0, movingMs: 0, maxSogKn: 0 });

  const { lastPoint } = state;
  const isContinuous = !isGapBetween(lastPoint, point) && !isJumpBetween(lastPoint, point);
  return isContinuous ? addInterval(state, point) : addDiscontinuity(state, point);
}

function createState(point: TrackPoint, sums: Movement & { maxSogKn: number }): FiguresState {
  const totals = { ...sums, lastMovedAt: point.t, stillMs: 0 };
  return {
    lastPoint: point,
    speedWindow: [point],
    displacement: createDisplacement(point, false),
    dwell: createDwell(point),
    totalsIfMoving: totals,
    totalsIfStill: totals,
  };
}

function addInterval(state: FiguresState, point: TrackPoint): FiguresState {
  const intervalMs = point.t - state.lastPoint.t;
  const speedWindow = extendSpeedWindow(state.speedWindow, point);
  const { displacement, movement } = extendDisplacement(state.displacement, point);
  const isFast = movement !== null && isSustainedAbove(speedWindow, DWELL_MAX_SPEED_KN);
  const dwell = isFast ? null : extendDwell(state.dwell, state.lastPoint, point);

  let totalsIfStill = addStillTime(state.totalsIfStill, intervalMs);
  let totalsIfMoving = movement
    ? addMovement(state.totalsIfMoving, movement, point.t, getSupportedSpeedKn(speedWindow))
    : addStillTime(state.totalsIfMoving, intervalMs);

  if (!dwell) {
    // A slow exit from a confirmed dwell may be a wind shift, so the next dwell decides.
    if (isFast || !state.dwell.isConfirmed) totalsIfStill = totalsIfMoving;
  } else if (dwell.isConfirmed && !isPossibleDeparture(movement)) {
    totalsIfMoving = totalsIfStill;
  }

  return {
    lastPoint: point,
    speedWindow,
    displacement,
    dwell: dwell ?? createDwell(point),
    totalsIfMoving,
    totalsIfStill,
  };
}

/** A fast movement inside a confirmed dwell counts if the boat goes on to leave the circle. */
function isPossibleDeparture(movement: Movement | null): boolean {
  return (
    movement !== null && getSpeedKn(movement.distanceM, movement.movingMs) > DWELL_MAX_SPEED_KN
  );
}

function addDiscontinuity(state: FiguresState, point: TrackPoint): FiguresState {
  // Stillness continues across a gap that ends where it began, but the gap adds no still time.
  if (getStillness(state).isStill && isInsideDwell(state.dwell, point)) {
    const displacement = createDisplacement(point, true);
    return { ...state, lastPoint: point, speedWindow: [point], displacement };
  }

  const distanceM = getDistanceM(state.lastPoint, point);
  const movingMs = point.t - state.lastPoint.t;
  const speedKn = getSpeedKn(distanceM, movingMs);
  if (speedKn < STILL_SPEED_KN || speedKn > MAX_SPEED_KN) {
    return createState(point, getTotals(state));
  }
  return createState(point, addMovement(state.totalsIfMoving, { distanceM, movingMs }, point.t, 0));
}

function addMovement(totals: Totals, movement: Movement, endedAt: number, sogKn: number): Totals {
  return {
    distanceM: totals.distanceM + movement.distanceM,
    movingMs: totals.movingMs + movement.movingMs,
    maxSogKn: Math.max(totals.maxSogKn, sogKn),
    lastMovedAt: endedAt,
    stillMs: 0,
  };
}

function addStillTime(totals: Totals, intervalMs: number): Totals {
  return { ...totals, stillMs: totals.stillMs + intervalMs };
}
