import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, Timestamp, Uuid } from '../api/primitives';

export const SHARE_HOURS = { min: 1, max: 48 } as const;
export const GRACE_MINUTES = { min: 15, max: 240, default: 60 } as const;
export const PEOPLE_ABOARD = { min: 1, max: 99 } as const;
export const PLAN_MAX_LENGTH = 1000;
export const MAX_DUE_DAYS = 60;

export const ShareToken = Type.String({ pattern: '^[A-Za-z0-9_-]{32}$' });

const liveOptions = { showSpeed: Type.Boolean(), showWeather: Type.Boolean() };

const TimedShare = StrictObject({
  kind: Type.Literal('timed'),
  hours: Type.Integer({ minimum: SHARE_HOURS.min, maximum: SHARE_HOURS.max }),
  ...liveOptions,
});

const UntilTripEndShare = StrictObject({
  kind: Type.Literal('untilTripEnd'),
  tripId: Uuid,
  ...liveOptions,
});

const FloatPlan = StrictObject({
  kind: Type.Literal('floatPlan'),
  graceMinutes: Type.Integer({ minimum: GRACE_MINUTES.min, maximum: GRACE_MINUTES.max }),
  contactEmail: Type.String({ format: 'email-address' }),
  /** Set by the server when the mail server permanently refuses `contactEmail`. */
  isContactRefused: Type.Optional(Type.Boolean()),
  peopleAboard: Type.Integer({ minimum: PEOPLE_ABOARD.min, maximum: PEOPLE_ABOARD.max }),
  plan: Type.String({ maxLength: PLAN_MAX_LENGTH }),
  ...liveOptions,
});

/** A finished trip. It never shows the live position. */
const FinishedTripShare = StrictObject({
  kind: Type.Literal('trip'),
  tripId: Uuid,
  isWholeTrack: Type.Boolean(),
});

export const ShareLink = StrictObject({
  id: Uuid,
  userId: Uuid,
  boatId: Uuid,
  /** Generated on the phone, so that a link can go out by SMS before there is a data connection. */
  token: ShareToken,
  createdAt: Timestamp,
  /** A float plan's due time. Null for every other kind. */
  dueAt: Nullable(Timestamp),
  /** When the link was revoked, its trip ended, or the skipper checked in. It is never cleared. */
  endedAt: Nullable(Timestamp),
  options: Type.Union([TimedShare, UntilTripEndShare, FloatPlan, FinishedTripShare]),
});
export type ShareLink = Static<typeof ShareLink>;
