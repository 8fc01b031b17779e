import type { Gazetteer } from '../places/gazetteer';
import type { Place } from '../places/place';
import { createSquare, type Point, type Rectangle } from './geometry';
import type { Projection } from './projection';

/** Square points of chart per name: about 16 names on a phone screen. */
const AREA_PER_LABEL = 14_000;
const CANDIDATES_PER_LABEL = 4;
const TRACK_SAMPLE_COUNT = 6;
const TRACK_SAMPLE_RADIUS = 24;

export type ChartGazetteer = Pick<Gazetteer, 'findNearestPlace' | 'findPlacesInBounds'>;

export function getMaxLabelCount({ left, top, right, bottom }: Rectangle): number {
  return Math.ceil(((right - left) * (bottom - top)) / AREA_PER_LABEL);
}

/** Places along the track come first: an island on the route matters more than a distant city. */
export function selectNearbyPlaces(
  gazetteer: ChartGazetteer,
  { getBounds }: Projection,
  viewport: Rectangle,
  trackPoints: Point[],
): Place[] {
  const sampleInterval = Math.ceil(trackPoints.length / TRACK_SAMPLE_COUNT);
  const placesAlongTrack = trackPoints
    .filter((_, index) => index % sampleInterval === 0)
    .flatMap((point) =>
      gazetteer.findPlacesInBounds(getBounds(createSquare(point, TRACK_SAMPLE_RADIUS)), 1),
    );
  const candidateCount = getMaxLabelCount(viewport) * CANDIDATES_PER_LABEL;
  return [
    ...placesAlongTrack,
    ...gazetteer.findPlacesInBounds(getBounds(viewport), candidateCount),
  ];
}
