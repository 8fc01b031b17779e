import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, StringEnum, Timestamp, TimeZone, Uuid } from '../api/primitives';

export const TRIP_TITLE_MAX_LENGTH = 80;
export const TRIP_NOTES_MAX_LENGTH = 5000;
export const TRIP_OUTLINE_MAX_LENGTH = 4000;

/** The points of a recording with `from <= t <= to`. */
const RecordingRange = StrictObject({ recordingId: Uuid, from: Timestamp, to: Timestamp });
export type RecordingRange = Static<typeof RecordingRange>;

export const TripDetails = StrictObject({
  /** Empty until the user sets one; the displayed title is then derived from the places. */
  title: Type.String({ maxLength: TRIP_TITLE_MAX_LENGTH }),
  notes: Type.String({ maxLength: TRIP_NOTES_MAX_LENGTH }),
  /** The engine time that the skipper typed. Null selects the estimate. */
  engineMs: Nullable(Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER })),
});
export type TripDetails = Static<typeof TripDetails>;

/** Null when the gazetteer has no entry in range. */
const PlaceName = Nullable(Type.String({ maxLength: 200 }));
const Speed = Type.Number({ minimum: 0, maximum: 1000 });

const Ranges = Type.Array(RecordingRange, { minItems: 1, maxItems: 500 });

/** A trip's ranges, and everything that is derived from them. */
export const TripTrack = StrictObject({
  startedAt: Timestamp,
  endedAt: Timestamp,
  /** Null if nothing stopped the trip: it had no fixes for 3 h, and ended at its last one. */
  endReason: Nullable(StringEnum(['manual', 'autostop'])),
  startPlace: PlaceName,
  endPlace: PlaceName,
  distanceNm: Type.Number({ minimum: 0, maximum: 1_000_000 }),
  movingMs: Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }),
  maxSogKn: Speed,
  avgSogKn: Speed,
  ranges: Ranges,
  /** The simplified track (see `track/outline`), so that lists and reports read no chunks. */
  outline: Type.String({ maxLength: TRIP_OUTLINE_MAX_LENGTH }),
  /** Distance and moving time per interval (see `track/activity`), to divide a trip by day. */
  activity: Type.String({ maxLength: 100_000 }),
});
export type TripTrack = Static<typeof TripTrack>;

/** A mutation's precondition: the server applies it only if these trips have these ranges. */
export const ExpectedTrips = Type.Array(StrictObject({ id: Uuid, ranges: Ranges }), {
  minItems: 1,
  maxItems: 2,
});
export type ExpectedTrips = Static<typeof ExpectedTrips>;

/** A finished trip. A trip in progress is recorder state, which never leaves the phone. */
export const Trip = StrictObject({
  id: Uuid,
  boatId: Uuid,
  userId: Uuid,
  /** The phone's time zone at departure. All times of the trip are displayed in it. */
  timezone: TimeZone,
  ...TripTrack.properties,
  /** Absent for a recorded trip. `edited` is a part that an edit separated from a recorded trip. */
  origin: Type.Optional(StringEnum(['imported', 'edited'])),
  /** Present for an import without times, whose point times only give the order. */
  hasTimes: Type.Optional(Type.Literal(false)),
  ...TripDetails.properties,
});
export type Trip = Static<typeof Trip>;

/** Replaces the measured values of a trip without times. */
export const UNTIMED_FIGURES = { movingMs: 0, maxSogKn: 0, avgSogKn: 0, activity: '' };

/** An immutable run of a recording's points. `data` is base64 (see `track/chunk-codec`). */
export const Chunk = StrictObject({
  recordingId: Uuid,
  index: Type.Integer({ minimum: 0, maximum: 1_000_000 }),
  data: Type.String({ minLength: 1, maxLength: 64_000 }),
});
export type Chunk = Static<typeof Chunk>;
