import { bisector } from 'd3-array';
import { clamp } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import { MINUTE_MS } from '../time/durations';
import type { Trip } from '../trips/trip';
import { decodeRows, encodeRows, type DeltaFormat } from './delta-codec';
import { foldPoints, getFigures, type Figures, type FiguresState } from './figures';
import type { TrackPoint } from './types';

/** Midnight in every time zone falls on a UTC quarter hour. */
const INTERVAL_MS = 15 * MINUTE_MS;

/** Steps of 1.8 m. With a power of two, differences of distances have no rounding error. */
const DISTANCE_SCALE = 1024;

/** Running totals since departure. */
interface Progress {
  distanceNm: number;
  movingMs: number;
}

interface Checkpoint extends Progress {
  t: number;
}

/** In time order. Progress between two checkpoints is linear. */
export type Activity = readonly Checkpoint[];

type TripTimes = Pick<Trip, 'startedAt' | 'endedAt'>;

const NO_PROGRESS: Progress = { distanceNm: 0, movingMs: 0 };
const timeBisector = bisector((checkpoint: Checkpoint) => checkpoint.t);

/** One row for the end of each interval that the trip touches. */
const ACTIVITY_FORMAT: DeltaFormat<keyof Progress> = {
  version: 1,
  // 125 days. At no more than 6 bytes a row, that fits the length limit of `Trip.activity`.
  maxRowCount: 12_000,
  columns: [
    { name: 'distanceNm', scale: DISTANCE_SCALE, min: 0, max: 1_000_000 },
    { name: 'movingMs', scale: 1, min: 0, max: Number.MAX_SAFE_INTEGER },
  ],
};

/** The fold of a trip's points so far. A caller that must yield can fill it in batches. */
export interface ActivityAccumulator {
  state: FiguresState | null;
  checkpoints: Checkpoint[];
}

export function accumulatePoints(
  points: readonly TrackPoint[],
  accumulator: ActivityAccumulator = { state: null, checkpoints: [] },
): ActivityAccumulator {
  for (const point of points) {
    accumulator.state = foldPoints([point], accumulator.state);
    const { distanceNm, movingMs } = getFigures(accumulator.state);
    accumulator.checkpoints.push({ t: point.t, distanceNm, movingMs });
  }
  return accumulator;
}

/** A trip's figures and encoded activity, from the fold of all its points. */
export function measureTrip(
  { state, checkpoints }: ActivityAccumulator,
  trip: TripTimes,
): Figures & Pick<Trip, 'activity'> {
  correctCheckpoints(checkpoints);
  return { ...getFigures(state), activity: encodeActivity(checkpoints, trip) };
}

/** Returns '' for a trip with no duration or too many intervals. */
function encodeActivity(activity: Activity, trip: TripTimes): string {
  const intervalCount = countIntervals(trip);
  if (intervalCount === 0 || intervalCount > ACTIVITY_FORMAT.maxRowCount) return '';

  const rows = Array.from({ length: intervalCount }, (_, index) => {
    const { distanceNm, movingMs } = getProgressAt(activity, getIntervalEnd(trip, index));
    return { distanceNm: roundDistanceUp(distanceNm), movingMs };
  });
  return encodeRows(ACTIVITY_FORMAT, rows);
}

/**
 * Runs from zero to exactly the trip's figures. Never throws: if `trip.activity` is empty, malformed
 * or inconsistent with the trip, the figures are spread evenly over its duration.
 */
export function decodeActivity(trip: TripTimes & Progress & Pick<Trip, 'activity'>): Activity {
  const departure = { t: trip.startedAt, ...NO_PROGRESS };
  const [, rows] = attempt(() => decodeRows(ACTIVITY_FORMAT, trip.activity, readProgress));
  if (!rows || !isConsistentWithTrip(rows, trip)) {
    return [departure, { t: trip.endedAt, distanceNm: trip.distanceNm, movingMs: trip.movingMs }];
  }
  const intervalEnds = rows.map(({ distanceNm, movingMs }, index) => ({
    t: getIntervalEnd(trip, index),
    distanceNm: Math.min(distanceNm, trip.distanceNm),
    movingMs,
  }));
  return [departure, ...intervalEnds];
}

export function getProgressAt(activity: Activity, t: number): Progress {
  const nextIndex = timeBisector.right(activity, t);
  const previous = activity[nextIndex - 1];
  const next = activity[nextIndex];
  if (!previous) return NO_PROGRESS;
  if (!next) return previous;

  const fraction = (t - previous.t) / (next.t - previous.t);
  return {
    distanceNm: previous.distanceNm + (next.distanceNm - previous.distanceNm) * fraction,
    movingMs: previous.movingMs + Math.round((next.movingMs - previous.movingMs) * fraction),
  };
}

/**
 * The fold withdraws movement that proves to be a swing at anchor, and credits a slow departure
 * late, so each checkpoint is corrected in place by the one after it.
 */
function correctCheckpoints(checkpoints: readonly Checkpoint[]): void {
  let next: Checkpoint | undefined;
  for (const checkpoint of [...checkpoints].reverse()) {
    if (next) {
      const minMovingMs = next.movingMs - (next.t - checkpoint.t);
      checkpoint.movingMs = clamp(checkpoint.movingMs, minMovingMs, next.movingMs);
      checkpoint.distanceNm = Math.min(checkpoint.distanceNm, next.distanceNm);
    }
    next = checkpoint;
  }
}

function isConsistentWithTrip(rows: readonly Progress[], trip: TripTimes & Progress): boolean {
  const isAscending = rows.every((row, index) => {
    const previous = rows[index - 1] ?? NO_PROGRESS;
    return row.distanceNm >= previous.distanceNm && row.movingMs >= previous.movingMs;
  });
  const lastRow = rows.at(-1);
  return (
    isAscending &&
    rows.length === countIntervals(trip) &&
    lastRow?.movingMs === trip.movingMs &&
    lastRow.distanceNm === roundDistanceUp(trip.distanceNm)
  );
}

function countIntervals({ startedAt, endedAt }: TripTimes): number {
  if (endedAt <= startedAt) return 0;
  return Math.ceil(endedAt / INTERVAL_MS) - Math.floor(startedAt / INTERVAL_MS);
}

function getIntervalEnd({ startedAt, endedAt }: TripTimes, index: number): number {
  return Math.min((Math.floor(startedAt / INTERVAL_MS) + index + 1) * INTERVAL_MS, endedAt);
}

function roundDistanceUp(distanceNm: number): number {
  return Math.ceil(distanceNm * DISTANCE_SCALE) / DISTANCE_SCALE;
}

function readProgress(readValue: () => number): Progress {
  return { distanceNm: readValue(), movingMs: readValue() };
}
