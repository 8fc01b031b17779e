import { bisectRight, quantile } from 'd3-array';
import { clamp, range } from 'es-toolkit/math';
import { getSpeedSeriesKn } from './speed-series';
import type { TrackPoint } from './types';

/** Also limits how often the band changes, and so the number of polylines on a map. */
const BUCKET_COUNT = 72;
export const SPEED_BAND_COUNT = 4;
/** The quantiles that the bands span, which leave out harbour manoeuvres and a single surf. */
const SPANNED_QUANTILES = { low: 0.1, high: 0.95 };
/** Position error alone gives a moored boat a mean speed of about 0.5 kn. */
const MIN_SPANNED_SPEED_KN = 1;
/** As a fraction of the high quantile. Narrower bands would colour a steady speed's noise. */
const MIN_BAND_WIDTH = 0.08;
/** The middle of band 1, in band widths. A steady speed is neither slow nor fast. */
const STEADY_SPEED_OFFSET = 1.5;

export interface SpeedBandRun {
  speedBand: number;
  endsAt: number;
}

export interface SpeedProfile {
  /** The mean speeds of equal intervals of the trip. */
  speedsKn: number[];
  /** The band of each of `speedsKn`. Band 0 is the slowest. */
  speedBands: number[];
  /** Consecutive intervals of one band, in time order. The last run never ends. */
  bandRuns: SpeedBandRun[];
  getSpeedKn: (t: number) => number;
}

/** The boundaries between equal bands that span the trip's own speeds under way. */
function getBandBoundariesKn(speedsKn: number[]): number[] {
  const movingSpeedsKn = speedsKn.filter((speedKn) => speedKn >= MIN_SPANNED_SPEED_KN);
  const lowKn = quantile(movingSpeedsKn, SPANNED_QUANTILES.low) ?? MIN_SPANNED_SPEED_KN;
  const highKn = quantile(movingSpeedsKn, SPANNED_QUANTILES.high) ?? MIN_SPANNED_SPEED_KN;
  const bandWidthKn = Math.max((highKn - lowKn) / SPEED_BAND_COUNT, highKn * MIN_BAND_WIDTH);
  const startKn = Math.min(lowKn, (lowKn + highKn) / 2 - STEADY_SPEED_OFFSET * bandWidthKn);
  return range(1, SPEED_BAND_COUNT).map((band) =>
    Math.max(MIN_SPANNED_SPEED_KN, startKn + band * bandWidthKn),
  );
}

export function createSpeedProfile(
  points: readonly TrackPoint[],
  trip: { startedAt: number; endedAt: number; maxSogKn: number },
): SpeedProfile {
  const speedsKn = getSpeedSeriesKn(points, trip, BUCKET_COUNT);
  const boundariesKn = getBandBoundariesKn(speedsKn);
  const speedBands = speedsKn.map((speedKn) => bisectRight(boundariesKn, speedKn));

  const bucketMs = Math.max(1, trip.endedAt - trip.startedAt) / BUCKET_COUNT;
  const getBucketIndex = (t: number) =>
    clamp(Math.floor((t - trip.startedAt) / bucketMs), 0, BUCKET_COUNT - 1);
  const getBucketEnd = (index: number) =>
    index === BUCKET_COUNT - 1 ? Infinity : trip.startedAt + (index + 1) * bucketMs;

  return {
    speedsKn,
    speedBands,
    bandRuns: speedBands.flatMap((speedBand, index) =>
      speedBand === speedBands[index + 1] ? [] : { speedBand, endsAt: getBucketEnd(index) },
    ),
    getSpeedKn: (t) => speedsKn[getBucketIndex(t)] ?? 0,
  };
}
