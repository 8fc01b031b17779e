import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, StringEnum, Timestamp } from '../api/primitives';

const NullableNumber = (minimum: number, maximum: number) =>
  Nullable(Type.Number({ minimum, maximum }));

/** A value is null if the source has none. */
export const Weather = StrictObject({
  t: Timestamp,
  tempC: NullableNumber(-100, 70),
  windKn: NullableNumber(0, 300),
  /** The direction that the wind comes from. */
  windDirDeg: NullableNumber(0, 360),
  gustKn: NullableNumber(0, 300),
  /** At sea level. */
  pressureHpa: NullableNumber(800, 1100),
  waveHeightM: NullableNumber(0, 40),
  summary: Type.String({ maxLength: 60 }),
  source: StringEnum(['open-meteo', 'estimate']),
});
export type Weather = Static<typeof Weather>;

export interface WeatherSource {
  /** Rejects if the weather at `t` is not available. */
  getWeather: (lat: number, lon: number, t: number) => Promise<Weather>;
}
