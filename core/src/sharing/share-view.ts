import { Type, type Static } from 'typebox';
import { UserSettings } from '../accounts/user';
import { Nullable, StrictObject, StrictPartial, StringEnum, Timestamp } from '../api/primitives';
import { BoatDetails } from '../boats/boat';
import { Position } from '../positions/position';
import { Weather } from '../weather/weather';

const { name, type, lengthM } = BoatDetails.properties;

/** What a watcher receives. Whatever the link hides is absent, as is the position before a fix. */
export const ShareView = StrictObject({
  ...StrictPartial(Position).properties,
  /** With `noSignal`, the speed and course are absent: they are no longer current. */
  status: StringEnum(['waiting', 'moving', 'stopped', 'noSignal']),
  /** The server's time. Ages are computed from it, because the watcher's clock can be wrong. */
  now: Timestamp,
  expiresAt: Nullable(Timestamp),
  boat: StrictObject({ name, type, lengthM }),
  /** Empty if the skipper has set no name. */
  skipperName: Type.String(),
  units: UserSettings.properties.units,
  timezone: Type.String(),
  /** The positions since the link began (see `track/outline`). */
  trail: Type.Optional(Type.String()),
  /** The boat lies `distanceNm` from the place, on `bearingDeg`. */
  nearestPlace: Type.Optional(
    StrictObject({ name: Type.String(), distanceNm: Type.Number(), bearingDeg: Type.Number() }),
  ),
  weather: Type.Optional(Weather),
  floatPlan: Type.Optional(
    StrictObject({
      dueAt: Timestamp,
      alertAt: Timestamp,
      peopleAboard: Type.Integer(),
      plan: Type.String(),
    }),
  ),
});
export type ShareView = Static<typeof ShareView>;
