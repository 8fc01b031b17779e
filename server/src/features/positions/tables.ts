import type { Position } from '@boat-logging/core/positions/position';

export interface PositionOrigin {
  userId: string;
  boatId: string;
  /** The fix's time by the phone's clock, which also dates the start of a link. */
  reportedAt: number;
}

interface TrailPointRow extends PositionOrigin {
  timeBucket: number;
  t: number;
  lat: number;
  lon: number;
}

export interface PositionTables {
  positions: Position & PositionOrigin;
  trailPoints: TrailPointRow;
}
