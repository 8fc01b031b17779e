import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import { getBearingDeg, getDistanceNm, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { ShareView } from '@boat-logging/core/sharing/share-view';

/** A search visits every place in its radius, so it widens in steps. No sea is 2,000 nm from land. */
const SEARCH_RADII_NM = [5, 20, 60, 150, 300, 600, 900, 1200, 1600, 2000];
const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export async function findNearestPlace(position: Coordinates): Promise<ShareView['nearestPlace']> {
  const gazetteer = await loadGazetteer();
  for (const radiusNm of SEARCH_RADII_NM) {
    const place = gazetteer.findNearestPlace(position, radiusNm);
    if (!place) continue;
    return {
      name: place.name,
      distanceNm: getDistanceNm(place, position),
      bearingDeg: getBearingDeg(place, position),
    };
  }
  return undefined;
}

/** "1.6 nm east of Lymington": in words, because the reader may be no boater. */
export function describeNearestPlace(
  place: ShareView['nearestPlace'],
  units: UnitSystem,
): string | null {
  if (!place) return null;
  const distance = joinMeasurement(formatDistance(place.distanceNm, units));
  const directionIndex = Math.round((place.bearingDeg / 360) * DIRECTIONS.length);
  return `${distance} ${DIRECTIONS[directionIndex % DIRECTIONS.length]} of ${place.name}`;
}
