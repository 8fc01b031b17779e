import { orderBy } from 'es-toolkit/array';
import { createNeighbourIndex } from './neighbour-index';
import { getNameKey, getNameKeys, type SourcePlace } from './source-place';

/** Two towns of one name are usually distinct villages, unless they nearly coincide. */
const TOWN_MERGE_DISTANCE_NM = 2;
const COASTAL_MERGE_DISTANCE_NM = 8;
/** A town with a port or tide station ranks as if it had three times its population. */
const WATERFRONT_BONUS = 5;

function isDuplicate(place: SourcePlace, original: SourcePlace): boolean {
  // A town's aliases can include its neighbours' names, so they never merge two towns.
  const originalKeys = place.kind === 'town' ? [getNameKey(original.name)] : getNameKeys(original);
  return originalKeys.includes(getNameKey(place.name));
}

/** Keeps one entry per place, preferring a town, then the more prominent entry. */
export function mergePlaces(places: SourcePlace[]): SourcePlace[] {
  const findNeighbours = createNeighbourIndex(places);
  const mergedByOriginal = new Map<SourcePlace, SourcePlace>();

  for (const place of orderBy(places, [({ kind }) => kind === 'town', 'prominence'], ['desc'])) {
    const radiusNm = place.kind === 'town' ? TOWN_MERGE_DISTANCE_NM : COASTAL_MERGE_DISTANCE_NM;
    const original = findNeighbours(place, radiusNm).find(
      (neighbour) => mergedByOriginal.has(neighbour) && isDuplicate(place, neighbour),
    );
    if (!original) {
      mergedByOriginal.set(place, place);
    } else if (original.kind === 'town' && place.kind !== 'town') {
      const prominence = original.prominence + WATERFRONT_BONUS;
      mergedByOriginal.set(original, { ...original, kind: 'port', prominence });
    }
  }
  return [...mergedByOriginal.values()];
}
