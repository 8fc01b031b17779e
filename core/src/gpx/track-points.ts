import { getDistanceNm } from '../geo/coordinates';
import { HOUR_MS } from '../time/durations';
import { quantiseFix } from '../track/chunk-codec';
import { foldPoints } from '../track/figures';
import { findRejectionReason } from '../track/fix-checks';
import { createFilterState, filterFix, flushFilter } from '../track/fix-filter';
import { isSparseTrack } from '../track/gaps';
import { getImpliedSpeedKn } from '../track/kinematics';
import { selectPoints, type SamplerState } from '../track/sampler';
import type { Fix, TrackPoint } from '../track/types';
import { visitInBatches, type BatchListener } from './batches';
import type { GpxPoint } from './parse-gpx';

/** The cruising speed of a planing boat. */
const MAX_SPARSE_SPEED_KN = 30;
/** Under the speed that counts as a jump, and high enough to keep a long track within its date. */
const UNTIMED_SPACING_KN = 60;

/** Runs the recorder's filter over `fixes`, which are in time order. */
export async function filterFixes(
  fixes: readonly Fix[],
  onBatch: BatchListener,
): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  const unconfirmedTimes = new Set<number>();
  let state = createFilterState(0);

  function applyResult(result: ReturnType<typeof filterFix>) {
    state = result.state;
    points.push(...result.accepted);
    for (const { fix, reason } of result.rejected) {
      if (reason === 'stale' || reason === 'isolated') unconfirmedTimes.add(fix.t);
    }
  }
  await visitInBatches(fixes, onBatch, (fix) => applyResult(filterFix(state, fix)));
  applyResult(flushFilter(state, Infinity));
  if (unconfirmedTimes.size === 0 || !isSparseTrack(fixes)) return points;

  // The filter rejects a fast leg that no nearby fix confirms, and a sparse track has no such fix.
  const reachableFixes = fixes.filter(
    (fix, index) =>
      unconfirmedTimes.has(fix.t) && isReachable(fix, fixes[index - 1] ?? fixes[index + 1]),
  );
  return [...points, ...reachableFixes.map(quantiseFix)].sort((a, b) => a.t - b.t);
}

function isReachable(fix: Fix, neighbour: Fix | undefined): boolean {
  return !neighbour || Math.abs(getImpliedSpeedKn(neighbour, fix)) <= MAX_SPARSE_SPEED_KN;
}

/** Keeps the points that the recorder would store: fewer while the boat is still. */
export async function samplePoints(
  fixes: readonly TrackPoint[],
  onBatch: BatchListener,
): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  const state: SamplerState = { figures: null, skippedFix: null };
  await visitInBatches(fixes, onBatch, (fix) => {
    const selected = selectPoints(state, fix);
    points.push(...selected);
    state.figures = foldPoints(selected, state.figures);
    state.skippedFix = selected.length === 0 ? fix : null;
  });
  return state.skippedFix ? [...points, state.skippedFix] : points;
}

/** Chunks need ascending times, so these start at 0 and grow with the distance along the track. */
export async function sequenceUntimedPoints(
  gpxPoints: readonly GpxPoint[],
  onBatch: BatchListener,
): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  await visitInBatches(gpxPoints, onBatch, ({ lat, lon }) => {
    const point = quantiseFix({ t: 0, lat, lon, sogKn: null, cogDeg: null, accuracyM: null });
    if (findRejectionReason(point, { startedAt: 0, lastTime: null })) return;

    const previous = points.at(-1) ?? point;
    const stepMs = Math.round((getDistanceNm(previous, point) / UNTIMED_SPACING_KN) * HOUR_MS);
    if (points.length === 0 || stepMs > 0) points.push({ ...point, t: previous.t + stepMs });
  });
  return points;
}
