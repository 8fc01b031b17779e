import { expandRectangle } from '@boat-logging/core/chart/geometry';
import { fitProjection, unwrapSegments } from '@boat-logging/core/chart/projection';
import { wrapLongitude, type Coordinates } from '@boat-logging/core/geo/coordinates';
import type { TrackSegment } from '@boat-logging/core/track/types';
import type { LatLng, Region } from 'react-native-maps';

const PADDING_FRACTION = 0.16;
/** Keeps some shoreline in view around a single position. */
const MIN_SPAN_NM = 0.5;
/** Google Maps reads a span of 360° as empty, and MapKit throws on a larger one. */
const MAX_LONGITUDE_SPAN_DEG = 359;

export interface Size {
  width: number;
  height: number;
}

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/**
 * The region that shows all content in a viewport of `size`; null without content or visible area.
 * The library's `fitToCoordinates` has no minimum span, so it zooms fully in on a single position.
 */
export function getContentRegion(
  segments: TrackSegment[],
  positions: Coordinates[],
  { width, height }: Size,
): Region | null {
  const content = unwrapSegments([...segments, { isGap: false, coordinates: positions }]).flatMap(
    (segment) => segment.coordinates,
  );
  const shorterSide = Math.min(width, height);
  if (content.length === 0 || shorterSide <= 0) return null;

  const viewport = { left: 0, top: 0, right: width, bottom: height };
  const frame = expandRectangle(viewport, -shorterSide * PADDING_FRACTION);
  const projection = fitProjection(content, frame, MIN_SPAN_NM);
  const { south, north, west, east } = projection.getBounds(viewport);
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, MAX_LONGITUDE_SPAN_DEG),
  };
}

/** Android reports `longitudeDelta` as east minus west, which is negative across the antimeridian. */
export function getPointsPerDegree({ longitudeDelta }: Region, { width }: Size): number {
  return width / (longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360);
}

/** Splits a segment wherever it crosses ±180°, so that no map draws the crossing around the globe. */
export function splitAtAntimeridian(segment: TrackSegment): TrackSegment[] {
  const parts: TrackSegment[] = [];
  let current: Coordinates[] = [];
  for (const position of segment.coordinates) {
    const previous = current.at(-1);
    if (previous && Math.abs(position.lon - previous.lon) > 180) {
      const crossing = getAntimeridianCrossing(previous, position);
      parts.push({ ...segment, coordinates: [...current, crossing] });
      current = [{ lat: crossing.lat, lon: -crossing.lon }];
    }
    current.push(position);
  }
  return [...parts, { ...segment, coordinates: current }];
}

/** The returned longitude is 180 with the sign of `from.lon`. */
function getAntimeridianCrossing(from: Coordinates, to: Coordinates): Coordinates {
  const lon = Math.sign(from.lon) * 180;
  const lonDelta = wrapLongitude(to.lon - from.lon);
  const fraction = lonDelta === 0 ? 0 : (lon - from.lon) / lonDelta;
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon };
}
