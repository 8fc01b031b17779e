import { uniqBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { selectNearbyPlaces } from '@boat-logging/core/chart/place-selection';
import { expandRectangle } from '@boat-logging/core/chart/geometry';
import {
  fitProjection,
  unwrapCoordinates,
  unwrapSegments,
} from '@boat-logging/core/chart/projection';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { LatLon, MapScene, SceneMarker } from '@boat-logging/core/sharing/map-scene';
import type { TrackSegment } from '@boat-logging/core/track/types';

/** The watcher's screen size is unknown, so places are selected for a chart of this size. */
const NOMINAL_VIEWPORT = { left: 0, top: 0, right: 400, bottom: 400 };
const NOMINAL_PADDING = 80;
const MIN_SPAN_NM = 4;
const MAX_PLACE_COUNT = 12;

interface SceneContent extends Pick<MapScene, 'units' | 'tileSource'> {
  segments: TrackSegment[];
  /** Without a boat, the last position of the track is marked as its end. */
  boat?: Coordinates & Omit<SceneMarker, 'position'>;
}

const toLatLon = ({ lat, lon }: Coordinates): LatLon => [round(lat, 5), round(lon, 5)];

async function selectPlaces(positions: Coordinates[]): Promise<MapScene['places']> {
  if (positions.length === 0) return [];
  const gazetteer = await loadGazetteer();
  const frame = expandRectangle(NOMINAL_VIEWPORT, -NOMINAL_PADDING);
  const projection = fitProjection(positions, frame, MIN_SPAN_NM);
  const ends = [...positions.slice(-1), ...positions.slice(0, 1)];
  const places = [
    ...ends.flatMap((end) => gazetteer.findNearestPlace(end) ?? []),
    ...selectNearbyPlaces(
      gazetteer,
      projection,
      NOMINAL_VIEWPORT,
      positions.map(projection.project),
    ),
  ];
  return uniqBy(places, ({ name }) => name)
    .slice(0, MAX_PLACE_COUNT)
    .map(({ name, lat, lon }) => ({ name, lat: round(lat, 4), lon: round(lon, 4) }));
}

export async function buildScene({ segments, boat, ...settings }: SceneContent): Promise<MapScene> {
  const lines = unwrapSegments(segments);
  const positions = lines.flatMap(({ coordinates }) => coordinates);
  const start = positions[0];
  const end = positions.at(-1);

  const markers: SceneMarker[] = [];
  if (start) markers.push({ kind: 'start', position: toLatLon(start), cogDeg: null });
  if (boat) {
    const position = unwrapCoordinates(boat, end?.lon ?? 0);
    positions.push(position);
    markers.push({ kind: boat.kind, position: toLatLon(position), cogDeg: boat.cogDeg });
  } else if (end) {
    markers.push({ kind: 'end', position: toLatLon(end), cogDeg: null });
  }

  return {
    lines: lines.map(({ isGap, coordinates }) => ({ isGap, positions: coordinates.map(toLatLon) })),
    markers,
    places: await selectPlaces(positions),
    ...settings,
  };
}
