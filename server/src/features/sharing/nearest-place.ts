import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { formatBearing } from '@boat-logging/core/format/coordinates';
import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import { getBearingDeg, getDistanceNm, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { ShareView } from '@boat-logging/core/sharing/share-view';

/** A search visits every place in its radius, so it widens in steps. No sea is 2,000 nm from land. */
const SEARCH_RADII_NM = [5, 20, 60, 150, 300, 600, 900, 1200, 1600, 2000];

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

export function describeNearestPlace(
  place: ShareView['nearestPlace'],
  units: UnitSystem,
): string | null {
  if (!place) return null;
  const distance = joinMeasurement(formatDistance(place.distanceNm, units));
  return `${distance}, bearing ${formatBearing(place.bearingDeg)} from ${place.name}`;
}
