import { Type, type Static } from 'typebox';
import { Nullable, StrictObject } from '../api/primitives';
import { Profile } from '../profiles/profile';
import { Position } from './position';

/** A user's boat on a map. `id` is the user's. */
export const Vessel = StrictObject({
  ...Profile.properties,
  position: Nullable(Position),
  /** Set for a group's owner on a member who has blocked them. Only `id` is then filled in. */
  isAnonymous: Type.Optional(Type.Boolean()),
});
export type Vessel = Static<typeof Vessel>;
