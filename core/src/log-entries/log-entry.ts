import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, Timestamp, Uuid } from '../api/primitives';
import { PhotoReference } from '../photos/photo';
import { Weather } from '../weather/weather';

export const NOTE_MAX_LENGTH = 500;

const WeatherObservation = StrictObject({
  kind: Type.Literal('weather'),
  /** Null if it could not be fetched at the time. It is never filled in later. */
  weather: Nullable(Weather),
  /** The phone's own reading, not reduced to sea level. */
  barometerHpa: Nullable(Type.Number({ minimum: 300, maximum: 1200 })),
});
export type WeatherObservation = Static<typeof WeatherObservation>;

const Note = StrictObject({
  kind: Type.Literal('note'),
  text: Type.String({ format: 'non-blank', maxLength: NOTE_MAX_LENGTH }),
});

const Photo = StrictObject({ kind: Type.Literal('photo'), photo: PhotoReference });

/**
 * A timed item of a recording. It belongs to the trip whose ranges contain its time, and its
 * position is the track's at that time, so editing a trip's ranges never rewrites an entry.
 */
export const LogEntry = StrictObject({
  id: Uuid,
  userId: Uuid,
  recordingId: Uuid,
  t: Timestamp,
  content: Type.Union([WeatherObservation, Note, Photo]),
});
export type LogEntry = Static<typeof LogEntry>;
