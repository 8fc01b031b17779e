import type { Coordinates } from '../geo/coordinates';
import { createNameIndex } from './name-index';
import type { GeoBounds, Place } from './place';
import { createPlaceLookup } from './place-lookup';
import { createPlaceSearch, type SearchOptions } from './place-search';
import { createPlaceTable } from './place-table';
import type { PlacesFile } from './places-file';
import { createSpatialIndex } from './spatial-index';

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
  const findNearestPlace = createPlaceLookup(table, spatialIndex.findRowsWithin);

  return {
    findNearestPlace,
    getPlaceName: (coordinates) => findNearestPlace(coordinates)?.name ?? null,
    searchPlaces: createPlaceSearch(table, nameIndexes),
    findPlacesInBounds: (bounds, limit) =>
      spatialIndex
        .findRowsInBounds(bounds)
        .map((row) => ({ row, prominence: table.getProminence(row) }))
        .sort((first, second) => second.prominence - first.prominence)
        .slice(0, limit)
        .map(({ row }) => table.getPlace(row)),
  };
}

export async function loadPlacesFile(): Promise<PlacesFile> {
  return (await import('./places.json')).default;
}

let gazetteer: Gazetteer | undefined;

/** Reads places.json on first use. A failed read is not cached. */
export async function loadGazetteer(): Promise<Gazetteer> {
  const file = await loadPlacesFile();
  gazetteer ??= createGazetteer(file);
  return gazetteer;
}
