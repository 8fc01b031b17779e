import { decodeRows, encodeRows, type DeltaFormat, type Row } from './delta-codec';
import { getTrackSegments } from './segments';
import type { TrackPoint, TrackSegment } from './types';

/** Enough for a thumbnail or an emailed chart. The worst case fits `TRIP_OUTLINE_MAX_LENGTH`. */
const OUTLINE_MAX_POINTS = 200;

type OutlineColumn = 'lat' | 'lon' | 'gapFlag';

const OUTLINE_FORMAT: DeltaFormat<OutlineColumn> = {
  version: 1,
  maxRowCount: OUTLINE_MAX_POINTS,
  columns: [
    { name: 'lat', scale: 1e5, min: -90, max: 90 },
    { name: 'lon', scale: 1e5, min: -180, max: 180 },
    { name: 'gapFlag', scale: 1, min: 0, max: 1 },
  ],
};

/** Encodes the simplified line of one or more points, to about 1 m. */
export function encodeOutline(points: readonly TrackPoint[]): string {
  const rows = getTrackSegments(points, OUTLINE_MAX_POINTS).flatMap(({ isGap, coordinates }) =>
    coordinates.map(({ lat, lon }) => ({ lat, lon, gapFlag: isGap ? 1 : 0 })),
  );
  return encodeRows(OUTLINE_FORMAT, rows);
}

/** A malformed outline gives no segments, so that one bad trip cannot break a list or a report. */
export function decodeOutline(outline: string): TrackSegment[] {
  try {
    return groupRows(decodeRows(OUTLINE_FORMAT, outline, readRow));
  } catch {
    return [];
  }
}

function readRow(readValue: () => number): Row<OutlineColumn> {
  return { lat: readValue(), lon: readValue(), gapFlag: readValue() };
}

/** Solid and gap segments alternate, so a change of `gapFlag` starts the next segment. */
function groupRows(rows: readonly Row<OutlineColumn>[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  for (const { lat, lon, gapFlag } of rows) {
    const isGap = gapFlag === 1;
    const segment = segments.at(-1);
    if (segment?.isGap === isGap) segment.coordinates.push({ lat, lon });
    else segments.push({ isGap, coordinates: [{ lat, lon }] });
  }
  return segments;
}
