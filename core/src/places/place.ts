import type { Coordinates } from '../geo/coordinates';

/** `harbour` covers every coastal feature: harbours, bays, inlets, islands and headlands. */
export const PLACE_KINDS = ['town', 'port', 'harbour'] as const;

export interface Place extends Coordinates {
  name: string;
  /** The state or province. Empty when unknown. */
  region: string;
  country: string;
  kind: (typeof PLACE_KINDS)[number];
}

/** `west <= east`, so bounds across the antimeridian have a longitude beyond ±180°. */
export interface GeoBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}
