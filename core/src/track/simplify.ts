import { at } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import simplify from 'simplify-js';
import { METRES_PER_NM, toRadians, wrapLongitude, type Coordinates } from '../geo/coordinates';
import type { TrackSegment } from './types';

const METRES_PER_DEGREE = 60 * METRES_PER_NM;
const DEFAULT_MIN_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Douglas-Peucker is quadratic on a zigzag, so its input is capped at this multiple of its output. */
const MAX_INPUT_FACTOR = 8;

/** A coordinate with its planar position in metres. */
interface Vertex {
  x: number;
  y: number;
  coordinates: Coordinates;
}

export function countCoordinates(segments: readonly TrackSegment[]): number {
  return segments.reduce((count, segment) => count + segment.coordinates.length, 0);
}

/** Reduces a track to at most `maxPointCount` coordinates (2 or more), keeping its two ends. */
export function simplifySegments(
  segments: TrackSegment[],
  maxPointCount: number,
  minToleranceM = DEFAULT_MIN_TOLERANCE_M,
): TrackSegment[] {
  if (maxPointCount < 2) throw new RangeError(`maxPointCount ${maxPointCount} is less than 2`);
  const pointCount = countCoordinates(segments);
  if (pointCount <= maxPointCount) return segments;

  const stride = Math.ceil(pointCount / (maxPointCount * MAX_INPUT_FACTOR));
  // A gap adds 4 segment ends, which are never removed. They get at most half of the output.
  const lines = limitGapCount(segments, Math.floor(maxPointCount / 8)).map((segment) => ({
    segment,
    vertices: projectCoordinates(decimateCoordinates(segment.coordinates, stride)),
  }));

  // Speed bands can add more segment ends than `maxPointCount`, and the loop must still terminate.
  const targetCount = Math.max(maxPointCount, 2 * lines.length);
  let toleranceM = minToleranceM;
  while (lines.reduce((count, line) => count + line.vertices.length, 0) > targetCount) {
    // The library returns a subset of the objects that it is given, but is not typed generically.
    for (const line of lines) line.vertices = simplify(line.vertices, toleranceM) as Vertex[];
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return lines.map(({ segment, vertices }) => ({
    ...segment,
    coordinates: vertices.map((vertex) => vertex.coordinates),
  }));
}

/** Keeps the longest gaps, and merges the others into the solid line around them. */
function limitGapCount(segments: TrackSegment[], maxGapCount: number): TrackSegment[] {
  const gaps = segments.filter((segment) => segment.isGap);
  if (gaps.length <= maxGapCount) return segments;

  const gapsByLength = gaps
    .map((gap) => ({ gap, lengthM: getExtentM(gap.coordinates) }))
    .sort((a, b) => b.lengthM - a.lengthM);
  const keptGaps = new Set(gapsByLength.slice(0, maxGapCount).map(({ gap }) => gap));

  const merged: TrackSegment[] = [];
  for (const segment of segments) {
    const isGap = keptGaps.has(segment);
    const previous = merged.at(-1);
    if (previous?.isGap === isGap && previous.speedBand === segment.speedBand) {
      for (const coordinates of segment.coordinates.slice(1))
        previous.coordinates.push(coordinates);
    } else {
      merged.push({ ...segment, isGap, coordinates: [...segment.coordinates] });
    }
  }
  return merged;
}

/** The greatest distance of a line from its first coordinate. */
function getExtentM(line: readonly Coordinates[]): number {
  return projectCoordinates(line).reduce((max, { x, y }) => Math.max(max, Math.hypot(x, y)), 0);
}

function decimateCoordinates(line: readonly Coordinates[], stride: number): Coordinates[] {
  const lastIndex = line.length - 1;
  return at(line, [...range(0, lastIndex, stride), lastIndex]);
}

/** Sums local offsets, so scale holds at every latitude and the antimeridian is no discontinuity. */
function projectCoordinates(line: readonly Coordinates[]): Vertex[] {
  let x = 0;
  let y = 0;
  return line.map((coordinates, index) => {
    const previous = line[index - 1] ?? coordinates;
    const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(toRadians(coordinates.lat));
    x += wrapLongitude(coordinates.lon - previous.lon) * metresPerLonDegree;
    y += (coordinates.lat - previous.lat) * METRES_PER_DEGREE;
    return { x, y, coordinates };
  });
}
