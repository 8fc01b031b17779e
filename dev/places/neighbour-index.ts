import { METRES_PER_NM, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Returns a function that finds the `items` near a position, nearest first. */
export function createNeighbourIndex<Item extends Coordinates>(items: Item[]) {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  return function findNeighbours(
    { lat, lon }: Coordinates,
    radiusNm: number,
    limit = Infinity,
  ): Item[] {
    const radiusKm = (radiusNm * METRES_PER_NM) / 1000;
    return around(tree, lon, lat, limit, radiusKm).flatMap((index) => items[index] ?? []);
  };
}
