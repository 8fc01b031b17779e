import type { Coordinates } from '../geo/coordinates';

/** A raw receiver report. `t` is epoch milliseconds; null or negative values mean "not reported". */
export interface Fix extends Coordinates {
  t: number;
  sogKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
}

/** A fix that passed the filter, quantised to the precision of the chunk encoding. */
export type TrackPoint = Fix;

/** A polyline to draw. A gap joins the fixes on either side of a GPS outage and is drawn dashed. */
export interface TrackSegment {
  isGap: boolean;
  /** Set on a track that is coloured by speed. Band 0 is the slowest. */
  speedBand?: number;
  coordinates: Coordinates[];
}
