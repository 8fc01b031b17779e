import { decodeRows, encodeRows, type DeltaFormat, type Row } from './delta-codec';
import type { Fix, TrackPoint } from './types';

/** One hour under way. */
export const CHUNK_MAX_POINTS = 720;

export class ChunkFormatError extends Error {
  override name = 'ChunkFormatError';
}

const TIME = { name: 't', scale: 1, min: 0, max: Date.UTC(2200, 0, 1) } as const;
// A millionth of a degree is 0.11 m, well under any receiver's error.
const LATITUDE = { name: 'lat', scale: 1e6, min: -90, max: 90 } as const;
const LONGITUDE = { name: 'lon', scale: 1e6, min: -180, max: 180 } as const;
// In an optional column, `min` is the stored integer -1 and stands for null.
const SPEED = { name: 'sogKn', scale: 100, min: -0.01, max: 1000 } as const;
const COURSE = { name: 'cogDeg', scale: 1, min: -1, max: 360 } as const;
const ACCURACY = { name: 'accuracyM', scale: 1, min: -1, max: 1000 } as const;

type OptionalColumn = typeof SPEED | typeof COURSE | typeof ACCURACY;

const CHUNK_FORMAT: DeltaFormat<keyof TrackPoint> = {
  version: 1,
  maxRowCount: CHUNK_MAX_POINTS,
  columns: [TIME, LATITUDE, LONGITUDE, SPEED, COURSE, ACCURACY],
};

/** False if the time or a coordinate is NaN or out of range. */
export function isEncodableFix(fix: Fix): boolean {
  return [TIME, LATITUDE, LONGITUDE].every(
    ({ name, min, max }) => fix[name] >= min && fix[name] <= max,
  );
}

/** Rounds a fix to what a chunk stores. Optional values that are out of range become null. */
export function quantiseFix(fix: Fix): TrackPoint {
  return {
    t: roundToScale(fix.t, TIME.scale),
    lat: roundToScale(fix.lat, LATITUDE.scale),
    lon: roundToScale(fix.lon, LONGITUDE.scale),
    sogKn: quantiseOptional(fix.sogKn, SPEED),
    cogDeg: quantiseOptional(fix.cogDeg, COURSE),
    accuracyM: quantiseOptional(fix.accuracyM, ACCURACY),
  };
}

/** Throws `RangeError` unless given 1 to `CHUNK_MAX_POINTS` valid points in time order. */
export function encodeChunk(points: readonly TrackPoint[]): string {
  assertTimeOrder(points);
  return encodeRows(CHUNK_FORMAT, points.map(convertPointToRow));
}

/** Safe on untrusted input: anything that is not a valid chunk throws `ChunkFormatError`. */
export function decodeChunk(data: string): TrackPoint[] {
  try {
    const points = decodeRows(CHUNK_FORMAT, data, readPoint);
    assertTimeOrder(points);
    return points;
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new ChunkFormatError(`Invalid chunk: ${detail}`, { cause: error });
  }
}

function roundToScale(value: number, scale: number): number {
  // Adding 0 turns -0, which varints cannot represent, into 0.
  return Math.round(value * scale) / scale + 0;
}

function quantiseOptional(value: number | null, { scale, max }: OptionalColumn): number | null {
  return value !== null && value >= 0 && value <= max ? roundToScale(value, scale) : null;
}

function convertPointToRow(point: TrackPoint): Row<keyof TrackPoint> {
  return {
    ...point,
    sogKn: point.sogKn ?? SPEED.min,
    cogDeg: point.cogDeg ?? COURSE.min,
    accuracyM: point.accuracyM ?? ACCURACY.min,
  };
}

function decodeOptional(value: number): number | null {
  return value < 0 ? null : value;
}

function readPoint(readValue: () => number): TrackPoint {
  return {
    t: readValue(),
    lat: readValue(),
    lon: readValue(),
    sogKn: decodeOptional(readValue()),
    cogDeg: decodeOptional(readValue()),
    accuracyM: decodeOptional(readValue()),
  };
}

function assertTimeOrder(points: readonly TrackPoint[]): void {
  let previousTime = -Infinity;
  for (const point of points) {
    const time = Math.round(point.t);
    if (time <= previousTime) throw new RangeError(`t ${time} is not after t ${previousTime}`);
    previousTime = time;
  }
}
