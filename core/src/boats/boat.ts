import { Type, type Static } from 'typebox';
import {
  Latitude,
  Longitude,
  Nullable,
  StrictObject,
  StringEnum,
  Timestamp,
  Uuid,
} from '../api/primitives';
import { Weights } from '../costs/cost';

export const BOAT_TYPES = ['sail', 'power', 'speedboat', 'kayak', 'jetski', 'other'] as const;
export type BoatType = (typeof BOAT_TYPES)[number];

export const BOAT_NAME_MAX_LENGTH = 40;
export const BOAT_LENGTH_M = { min: 1, max: 100 } as const;

const HomePort = StrictObject({
  name: Type.String({ minLength: 1, maxLength: 200 }),
  lat: Latitude,
  lon: Longitude,
});
export type HomePort = Static<typeof HomePort>;

export const BoatDetails = StrictObject({
  name: Type.String({ format: 'non-blank', maxLength: BOAT_NAME_MAX_LENGTH }),
  type: StringEnum(BOAT_TYPES),
  lengthM: Nullable(Type.Number({ minimum: BOAT_LENGTH_M.min, maximum: BOAT_LENGTH_M.max })),
  homePort: Nullable(HomePort),
});
export type BoatDetails = Static<typeof BoatDetails>;

export const BoatEdit = StrictObject({
  ...BoatDetails.properties,
  /** The members' percentages. They are equal until someone sets them. */
  shares: Type.Optional(Nullable(Weights)),
});

export const Boat = StrictObject({
  id: Uuid,
  ownerId: Uuid,
  createdAt: Timestamp,
  ...BoatEdit.properties,
});
export type Boat = Static<typeof Boat>;
