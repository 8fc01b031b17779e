import { memoize } from 'es-toolkit/function';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { METRES_PER_NM, wrapLongitude, type Coordinates } from '../geo/coordinates';
import type { GeoBounds } from './place';
import type { PlaceTable } from './place-table';
import { DETAIL_LEVELS, type LatitudeBand } from './places-file';

/** geokdbush measures every point of a visited leaf, so leaves are smaller than the default 64. */
const LEAF_SIZE = 16;

export interface SpatialIndex {
  findRowsWithin: (centre: Coordinates, radiusNm: number) => number[];
  /** Omits the detail levels that are too fine for the size of `bounds`. */
  findRowsInBounds: (bounds: GeoBounds) => number[];
}

/** One k-d tree per latitude band, built on first use: a boat only ever needs a few of them. */
export function createSpatialIndex(table: PlaceTable, bands: LatitudeBand[]): SpatialIndex {
  const getTree = memoize(({ firstRow, rowCount }: LatitudeBand) => {
    const tree = new KDBush(rowCount, LEAF_SIZE);
    for (let row = firstRow; row < firstRow + rowCount; row++) {
      const { lat, lon } = table.getCoordinates(row);
      tree.add(lon, lat);
    }
    return tree.finish();
  });

  const findBands = (south: number, north: number) =>
    bands.filter((band) => band.south <= north && band.north >= south);

  const queryBands = (selectedBands: LatitudeBand[], queryTree: (tree: KDBush) => number[]) =>
    selectedBands.flatMap((band) => queryTree(getTree(band)).map((id) => band.firstRow + id));

  function findRowsWithin({ lat, lon }: Coordinates, radiusNm: number): number[] {
    // A nautical mile is one minute of latitude.
    const radiusDeg = radiusNm / 60;
    const radiusKm = (radiusNm * METRES_PER_NM) / 1000;
    return queryBands(findBands(lat - radiusDeg, lat + radiusDeg), (tree) =>
      around(tree, wrapLongitude(lon), lat, Infinity, radiusKm),
    );
  }

  function findRowsInBounds({ south, north, ...bounds }: GeoBounds): number[] {
    const widthDeg = Math.min(bounds.east - bounds.west, 360);
    const spanDeg = Math.sqrt(widthDeg * (north - south));
    const levelCount = DETAIL_LEVELS.filter((level) => spanDeg <= level.maxSpanDeg).length;
    const west = wrapLongitude(bounds.west);
    const east = west + widthDeg;
    return queryBands(
      findBands(south, north).filter((band) => band.detailLevel < levelCount),
      // The second range is the part beyond the antimeridian, and is usually empty.
      (tree) =>
        tree.range(west, south, east, north).concat(tree.range(-180, south, east - 360, north)),
    );
  }

  return { findRowsWithin, findRowsInBounds };
}
