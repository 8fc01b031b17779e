import { toDegrees, toRadians, wrapLongitude, type Coordinates } from '../geo/coordinates';
import type { GeoBounds } from '../places/place';
import type { TrackSegment } from '../track/types';
import type { Point, Rectangle } from './geometry';

const NM_PER_DEGREE = 60;
/** The Mercator projection is undefined at the poles. */
const MAX_LATITUDE = 89.9;

/** Mercator, as on nautical charts. Longitudes are continuous: 181° is just east of 180°. */
export interface Projection {
  centre: Coordinates;
  project: (coordinates: Coordinates) => Point;
  getBounds: (rectangle: Rectangle) => GeoBounds;
  getNmPerPoint: (lat: number) => number;
}

function toMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return toDegrees(Math.asinh(Math.tan(toRadians(clampedLat))));
}

const toLatitude = (mercatorY: number) => toDegrees(Math.atan(Math.sinh(toRadians(mercatorY))));
const getNmPerLongitudeDegree = (lat: number) => NM_PER_DEGREE * Math.cos(toRadians(lat));

/** Shifts `coordinates` by whole turns to within 180° of `referenceLon`. */
export function unwrapCoordinates({ lat, lon }: Coordinates, referenceLon: number): Coordinates {
  return { lat, lon: referenceLon + wrapLongitude(lon - referenceLon) };
}

/** Makes longitudes continuous along the track, so that an antimeridian crossing stays short. */
export function unwrapSegments(segments: TrackSegment[]): TrackSegment[] {
  let previousLon = 0;
  return segments.map((segment) => ({
    ...segment,
    coordinates: segment.coordinates.map((position) => {
      const unwrapped = unwrapCoordinates(position, previousLon);
      previousLon = unwrapped.lon;
      return unwrapped;
    }),
  }));
}

export function getEnclosingBounds(positions: Coordinates[]): GeoBounds {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Centres the unwrapped, non-empty `positions` in `frame`, showing at least `minSpanNm` each way. */
export function fitProjection(
  positions: Coordinates[],
  frame: Rectangle,
  minSpanNm: number,
): Projection {
  const { south, north, west, east } = getEnclosingBounds(positions);
  const centreMercatorY = (toMercatorY(south) + toMercatorY(north)) / 2;
  const centre = { lat: toLatitude(centreMercatorY), lon: (west + east) / 2 };
  const origin = { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };

  const minSpanDeg = minSpanNm / getNmPerLongitudeDegree(centre.lat);
  // A view has no size before its first layout; one point keeps the scale positive.
  const getScale = (size: number, spanDeg: number) =>
    Math.max(size, 1) / Math.max(spanDeg, minSpanDeg);
  const pointsPerDegree = Math.min(
    getScale(frame.right - frame.left, east - west),
    getScale(frame.bottom - frame.top, toMercatorY(north) - toMercatorY(south)),
  );
  return createProjection(centre, pointsPerDegree, origin);
}

/** Projects `centre` to `origin`, with `pointsPerDegree` of longitude. */
export function createProjection(
  centre: Coordinates,
  pointsPerDegree: number,
  origin: Point = { x: 0, y: 0 },
): Projection {
  const centreMercatorY = toMercatorY(centre.lat);
  const getLongitude = (x: number) => centre.lon + (x - origin.x) / pointsPerDegree;
  const getLatitude = (y: number) => toLatitude(centreMercatorY - (y - origin.y) / pointsPerDegree);

  return {
    centre,
    project: ({ lat, lon }) => ({
      x: origin.x + (lon - centre.lon) * pointsPerDegree,
      y: origin.y - (toMercatorY(lat) - centreMercatorY) * pointsPerDegree,
    }),
    getBounds: ({ left, top, right, bottom }) => ({
      south: getLatitude(bottom),
      north: getLatitude(top),
      west: getLongitude(left),
      east: getLongitude(right),
    }),
    getNmPerPoint: (lat) => getNmPerLongitudeDegree(lat) / pointsPerDegree,
  };
}
