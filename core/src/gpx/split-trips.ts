import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { foldPoints, getFigures } from '../track/figures';
import { getImpliedSpeedKn } from '../track/kinematics';
import type { TrackPoint } from '../track/types';

const TRIP_GAP_MS = 3 * HOUR_MS;
/** The period on each side of a gap that shows whether the boat was under way. */
const SPEED_WINDOW_MS = 10 * MINUTE_MS;
const MIN_PASSAGE_SPEED_KN = 1;
/** Tacking or a change of wind can halve or double the speed made good. */
const MAX_SPEED_RATIO = 2;

/** Starts a new trip after each long gap, unless the boat sailed on through it. */
export function splitIntoTrips(points: readonly TrackPoint[]): TrackPoint[][] {
  const trips: TrackPoint[][][] = [];
  let previousRun: TrackPoint[] = [];
  for (const run of splitAtLongGaps(points)) {
    if (hasSailedThroughGap(previousRun, run)) trips.at(-1)?.push(run);
    else trips.push([run]);
    previousRun = run;
  }
  return trips.map((runs) => runs.flat());
}

function splitAtLongGaps(points: readonly TrackPoint[]): TrackPoint[][] {
  const runs: TrackPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.t - previousTime >= TRIP_GAP_MS) runs.push([point]);
    else runs.at(-1)?.push(point);
    previousTime = point.t;
  }
  return runs;
}

/** True if the boat was under way on both sides of the gap, and crossed it at a similar speed. */
function hasSailedThroughGap(before: TrackPoint[], after: TrackPoint[]): boolean {
  const from = before.at(-1);
  const [to] = after;
  if (!from || !to) return false;

  const gapSpeedKn = getImpliedSpeedKn(from, to);
  // Each window has at least two points, however sparse the track.
  const windows = [
    before.filter(({ t }, index) => from.t - t <= SPEED_WINDOW_MS || index >= before.length - 2),
    after.filter(({ t }, index) => t - to.t <= SPEED_WINDOW_MS || index < 2),
  ];
  const speedsKn = windows.map(getMeanSpeedKn).filter((speedKn) => speedKn !== null);
  if (Math.min(gapSpeedKn, ...speedsKn) < MIN_PASSAGE_SPEED_KN) return false;
  // A satellite tracker that reports every few hours has only the gap's own speed.
  if (speedsKn.length === 0) return true;
  return (
    gapSpeedKn >= Math.min(...speedsKn) / MAX_SPEED_RATIO &&
    gapSpeedKn <= Math.max(...speedsKn) * MAX_SPEED_RATIO
  );
}

/** Null for a single point. */
function getMeanSpeedKn(points: readonly TrackPoint[]): number | null {
  const durationMs = (points.at(-1)?.t ?? 0) - (points[0]?.t ?? 0);
  if (durationMs === 0) return null;
  return getFigures(foldPoints(points)).distanceNm / (durationMs / HOUR_MS);
}
