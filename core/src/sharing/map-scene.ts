import type { UnitSystem } from '../accounts/user';
import type { NamedPosition } from '../chart/place-labels';

export interface TileSource {
  urlTemplate: string;
  attributionHtml: string;
}

/** Longitudes are continuous within a scene: 181° is just east of 180°. */
export type LatLon = [lat: number, lon: number];

export interface SceneMarker {
  kind: 'boat' | 'lastKnown' | 'start' | 'end';
  position: LatLon;
  cogDeg: number | null;
}

/** What the map on the watcher's page draws. The server embeds it in the page as JSON. */
export interface MapScene {
  lines: { isGap: boolean; positions: LatLon[] }[];
  markers: SceneMarker[];
  /** Names for the grid chart, most important first. */
  places: NamedPosition[];
  units: UnitSystem;
  /** Null selects the grid chart. */
  tileSource: TileSource | null;
}
