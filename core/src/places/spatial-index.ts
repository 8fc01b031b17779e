import {
  EARTH_RADIUS_M,
  getDistanceNm,
  METRES_PER_NM,
  toDegrees,
  toRadians,
  wrapLongitude,
  type Coordinates,
} from '../geo/coordinates';
import { findFirstIndex } from './binary-search';
import type { GeoBounds } from './place';
import type { PlaceTable } from './place-table';
import { DETAIL_LEVELS, type LatitudeBand } from './places-file';

export interface SpatialIndex {
  findRowsWithin: (centre: Coordinates, radiusNm: number) => number[];
  /** Omits the detail levels that are too fine for the size of `bounds`. */
  findRowsInBounds: (bounds: GeoBounds) => number[];
}

function getCircleBounds({ lat, lon }: Coordinates, radiusNm: number): GeoBounds {
  const radiusRad = (radiusNm * METRES_PER_NM) / EARTH_RADIUS_M;
  const radiusDeg = toDegrees(radiusRad);
  const containsPole = Math.abs(lat) + radiusDeg >= 90;
  const halfWidthDeg = containsPole
    ? 180
    : toDegrees(Math.asin(Math.sin(radiusRad) / Math.cos(toRadians(lat))));
  return {
    south: lat - radiusDeg,
    north: lat + radiusDeg,
    west: lon - halfWidthDeg,
    east: lon + halfWidthDeg,
  };
}

const getWidthDeg = ({ west, east }: GeoBounds) => Math.min(east - west, 360);

/** Divides `bounds` at the antimeridian, into parts with longitudes in [-180, 180]. */
function splitBounds(bounds: GeoBounds): GeoBounds[] {
  const widthDeg = getWidthDeg(bounds);
  const west = widthDeg === 360 ? -180 : wrapLongitude(bounds.west);
  const east = west + widthDeg;
  if (east <= 180) return [{ ...bounds, west, east }];
  return [
    { ...bounds, west, east: 180 },
    { ...bounds, west: -180, east: east - 360 },
  ];
}

/** The file has each band's rows in order of longitude, so nothing is built at run time. */
export function createSpatialIndex(table: PlaceTable, bands: LatitudeBand[]): SpatialIndex {
  function findBandRows(band: LatitudeBand, { south, north, west, east }: GeoBounds): number[] {
    const endRow = band.firstRow + band.rowCount;
    const startRow = findFirstIndex(
      band.firstRow,
      endRow,
      (row) => table.getCoordinates(row).lon >= west,
    );
    const rows: number[] = [];
    for (let row = startRow; row < endRow; row++) {
      const { lat, lon } = table.getCoordinates(row);
      if (lon > east) break;
      if (lat >= south && lat <= north) rows.push(row);
    }
    return rows;
  }

  function findRows(bounds: GeoBounds, levelCount: number): number[] {
    const parts = splitBounds(bounds);
    return bands
      .filter(
        (band) =>
          band.south <= bounds.north && band.north >= bounds.south && band.detailLevel < levelCount,
      )
      .flatMap((band) => parts.flatMap((part) => findBandRows(band, part)));
  }

  function findRowsWithin(centre: Coordinates, radiusNm: number): number[] {
    return findRows(getCircleBounds(centre, radiusNm), DETAIL_LEVELS.length).filter(
      (row) => getDistanceNm(centre, table.getCoordinates(row)) <= radiusNm,
    );
  }

  function findRowsInBounds(bounds: GeoBounds): number[] {
    const spanDeg = Math.sqrt(getWidthDeg(bounds) * (bounds.north - bounds.south));
    return findRows(bounds, DETAIL_LEVELS.filter((level) => spanDeg <= level.maxSpanDeg).length);
  }

  return { findRowsWithin, findRowsInBounds };
}
