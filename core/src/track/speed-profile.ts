import { bisectRight } from 'd3-array';
import { clamp, range } from 'es-toolkit/math';
import { getSpeedSeriesKn } from './speed-series';
import type { TrackPoint } from './types';

/** Also limits how often the band changes, and so the number of polylines on a map. */
const BUCKET_COUNT = 90;
const BAND_COUNT = 4;

export interface SpeedProfile {
  /** The mean speeds of equal intervals of the trip. */
  speedsKn: number[];
  /** The lower bound of each band. The bands divide 0 to the highest of `speedsKn` equally. */
  bandMinimumsKn: number[];
  getSpeedKn: (t: number) => number;
  getSpeedBand: (t: number) => number;
}

export function createSpeedProfile(
  points: readonly TrackPoint[],
  trip: { startedAt: number; endedAt: number; maxSogKn: number },
): SpeedProfile {
  const speedsKn = getSpeedSeriesKn(points, trip, BUCKET_COUNT);
  const bandWidthKn = Math.max(...speedsKn) / BAND_COUNT;
  const bandMinimumsKn = range(BAND_COUNT).map((band) => band * bandWidthKn);
  const bands = speedsKn.map((speedKn) => bisectRight(bandMinimumsKn, speedKn) - 1);

  const bucketMs = Math.max(1, trip.endedAt - trip.startedAt) / BUCKET_COUNT;
  const getBucketIndex = (t: number) =>
    clamp(Math.floor((t - trip.startedAt) / bucketMs), 0, BUCKET_COUNT - 1);

  return {
    speedsKn,
    bandMinimumsKn,
    getSpeedKn: (t) => speedsKn[getBucketIndex(t)] ?? 0,
    getSpeedBand: (t) => bands[getBucketIndex(t)] ?? 0,
  };
}
