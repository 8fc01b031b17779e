import { Type, type Static } from 'typebox';
import { Latitude, Longitude, Nullable, StrictObject, Timestamp } from '../api/primitives';
import { MINUTE_MS } from '../time/durations';

export const PUBLISH_INTERVAL_MS = MINUTE_MS;

export const Position = StrictObject({
  lat: Latitude,
  lon: Longitude,
  /** 0 while the boat is still. Null if unknown. */
  sogKn: Nullable(Type.Number({ minimum: 0, maximum: 100 })),
  cogDeg: Nullable(Type.Number({ minimum: 0, maximum: 360 })),
  /** The time of the fix, not of its upload. */
  updatedAt: Timestamp,
});
export type Position = Static<typeof Position>;
