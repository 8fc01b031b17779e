import { Type, type Static } from 'typebox';
import { StrictObject, StringEnum, Timestamp, TimeZone, Uuid } from '../api/primitives';

export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const DISPLAY_NAME_MAX_LENGTH = 60;
export const ONE_TIME_CODE_LENGTH = 6;
export const AUTO_STOP_MINUTES = { min: 5, max: 60, default: 15 } as const;

const UNIT_SYSTEMS = ['nautical', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const UserSettings = StrictObject({
  displayName: Type.String({ maxLength: DISPLAY_NAME_MAX_LENGTH }),
  visibility: StringEnum(['public', 'hidden']),
  nightlyEmail: Type.Boolean(),
  autoStop: Type.Boolean(),
  autoStopMinutes: Type.Integer({ minimum: AUTO_STOP_MINUTES.min, maximum: AUTO_STOP_MINUTES.max }),
  standby: Type.Boolean(),
  units: StringEnum(UNIT_SYSTEMS),
  timezone: TimeZone,
});
export type UserSettings = Static<typeof UserSettings>;

/** Sent only to the user it describes: it contains the email address. */
export const User = StrictObject({
  id: Uuid,
  email: Type.String(),
  isEmailConfirmed: Type.Boolean(),
  createdAt: Timestamp,
  ...UserSettings.properties,
});
export type User = Static<typeof User>;
