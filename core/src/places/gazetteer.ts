import { minBy } from 'es-toolkit/array';
import { getDistanceNm, type Coordinates } from '../geo/coordinates';
import { createNameIndex } from './name-index';
import type { GeoBounds, Place } from './place';
import { createPlaceSearch, type SearchOptions } from './place-search';
import { createPlaceTable } from './place-table';
import type { PlacesFile } from './places-file';
import { createSpatialIndex } from './spatial-index';

const DEFAULT_MAX_DISTANCE_NM = 5;
/** A town's position is its centre, not its waterfront, so smaller distances are not significant. */
const POSITION_TOLERANCE_NM = 0.25;
/** A place with 16 times the population (12 more prominence) names water twice as far away. */
const PROMINENCE_PER_DOUBLED_DISTANCE = 12;

export interface Gazetteer {
  /** The nearest place within `maxDistanceNm`, with distances weighted in favour of larger places. */
  findNearestPlace: (coordinates: Coordinates, maxDistanceNm?: number) => Place | null;
  /** The name for a trip's end. Null if no place is within the default distance. */
  getPlaceName: (coordinates: Coordinates) => string | null;
  /** Best match first. `query` may end with a region or country: "Newport, Rhode". */
  searchPlaces: (query: string, options: SearchOptions) => Place[];
  /** The places worth labelling on a chart of `bounds`, most prominent first. */
  findPlacesInBounds: (bounds: GeoBounds, limit: number) => Place[];
}

export function createGazetteer(file: PlacesFile): Gazetteer {
  const table = createPlaceTable(file);
  const spatialIndex = createSpatialIndex(table, file.bands);
  const nameIndexes = file.nameIndexes.map((records) => createNameIndex(table, records));
  const searchRows = createPlaceSearch(table, nameIndexes);

  function getWeightedDistance(row: number, coordinates: Coordinates): number {
    const distanceNm = getDistanceNm(coordinates, table.getCoordinates(row));
    const weight = 2 ** (table.getProminence(row) / PROMINENCE_PER_DOUBLED_DISTANCE);
    return (distanceNm + POSITION_TOLERANCE_NM) / weight;
  }

  function findNearestPlace(coordinates: Coordinates, maxDistanceNm = DEFAULT_MAX_DISTANCE_NM) {
    const rows = spatialIndex.findRowsWithin(coordinates, maxDistanceNm);
    const nearestRow = minBy(rows, (row) => getWeightedDistance(row, coordinates));
    return nearestRow === undefined ? null : table.getPlace(nearestRow);
  }

  return {
    findNearestPlace,
    getPlaceName: (coordinates) => findNearestPlace(coordinates)?.name ?? null,
    searchPlaces: (query, options) => searchRows(query, options).map(table.getPlace),
    findPlacesInBounds: (bounds, limit) =>
      spatialIndex
        .findRowsInBounds(bounds)
        .map((row) => ({ row, prominence: table.getProminence(row) }))
        .sort((first, second) => second.prominence - first.prominence)
        .slice(0, limit)
        .map(({ row }) => table.getPlace(row)),
  };
}

let gazetteer: Gazetteer | undefined;

/** Reads places.json on first use. A failed read is not cached. */
export async function loadGazetteer(): Promise<Gazetteer> {
  const { default: file } = await import('./places.json');
  gazetteer ??= createGazetteer(file);
  return gazetteer;
}
