import { minBy } from 'es-toolkit/array';
import { getDistanceNm, type Coordinates } from '../geo/coordinates';
import type { Place } from './place';
import type { PlaceTable } from './place-table';
import type { SpatialIndex } from './spatial-index';

const DEFAULT_MAX_DISTANCE_NM = 5;
/** A town's position is its centre, not its waterfront, so smaller distances are not significant. */
const POSITION_TOLERANCE_NM = 0.25;
/** A place with 16 times the population (12 more prominence) names water twice as far away. */
const PROMINENCE_PER_DOUBLED_DISTANCE = 12;

/** Returns a function from a position to the place that names it. */
export function createPlaceLookup(
  table: PlaceTable,
  findRowsWithin: SpatialIndex['findRowsWithin'],
) {
  function getWeightedDistance(row: number, coordinates: Coordinates): number {
    const distanceNm = getDistanceNm(coordinates, table.getCoordinates(row));
    const weight = 2 ** (table.getProminence(row) / PROMINENCE_PER_DOUBLED_DISTANCE);
    return (distanceNm + POSITION_TOLERANCE_NM) / weight;
  }

  return function findNearestPlace(
    coordinates: Coordinates,
    maxDistanceNm = DEFAULT_MAX_DISTANCE_NM,
  ): Place | null {
    const rows = findRowsWithin(coordinates, maxDistanceNm);
    const nearestRow = minBy(rows, (row) => getWeightedDistance(row, coordinates));
    return nearestRow === undefined ? null : table.getPlace(nearestRow);
  };
}
