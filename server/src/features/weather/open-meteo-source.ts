import { round } from 'es-toolkit/math';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { Weather, type WeatherSource } from '@boat-logging/core/weather/weather';
import { compileJsonValidator } from '../../http/validation';
import type { Clock } from '../../services';
import { createOpenMeteoClient, type Cell, type CurrentValues } from './open-meteo-client';
import { describeWeatherCode } from './weather-codes';

/** 0.1° is 6 nm of latitude, about the resolution of the global models. */
const CELL_DECIMALS = 1;
/** Open-Meteo's current values advance in steps of this length. */
const CACHE_TTL_MS = 15 * MINUTE_MS;
const CACHE_MAX_CELLS = 10_000;
const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;

const FORECAST_PARAMETERS = {
  current:
    'temperature_2m,wind_speed_10m,wind_gusts_10m,wind_direction_10m,pressure_msl,weather_code',
  wind_speed_unit: 'kn',
};
const MARINE_PARAMETERS = { current: 'wave_height' };

interface OpenMeteoOptions {
  /** A base URL without a trailing slash, as is `marineUrl`. */
  forecastUrl: string;
  marineUrl: string;
  apiKey?: string;
  timeoutMs?: number;
  realClock: Clock;
  logger: Logger;
}

const validateWeather = compileJsonValidator(Weather);

function toNumber(value: unknown): number | null {
  return typeof value === 'number' ? value : null;
}

function parseWeather(t: number, forecast: CurrentValues, marine: CurrentValues): Weather {
  const weather: Weather = {
    t,
    tempC: toNumber(forecast.temperature_2m),
    windKn: toNumber(forecast.wind_speed_10m),
    windDirDeg: toNumber(forecast.wind_direction_10m),
    gustKn: toNumber(forecast.wind_gusts_10m),
    pressureHpa: toNumber(forecast.pressure_msl),
    waveHeightM: toNumber(marine.wave_height),
    summary: describeWeatherCode(toNumber(forecast.weather_code)),
    source: 'open-meteo',
  };
  // The phone sends it back in a log entry, which an invalid value would get rejected for good.
  const error = validateWeather(weather);
  if (error) throw new Error(`The Open-Meteo response is invalid: ${error.message}`);
  return weather;
}

/** Gives the current weather, so `t` must be the present. */
export function createOpenMeteoSource(options: OpenMeteoOptions): WeatherSource {
  const {
    forecastUrl,
    marineUrl,
    apiKey,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    realClock,
    logger,
  } = options;
  const clientOptions = { apiKey, timeoutMs, realClock };
  const forecastClient = createOpenMeteoClient(
    `${forecastUrl}/v1/forecast`,
    FORECAST_PARAMETERS,
    clientOptions,
  );
  const marineClient = createOpenMeteoClient(
    `${marineUrl}/v1/marine`,
    MARINE_PARAMETERS,
    clientOptions,
  );

  async function fetchWeather(cell: Cell): Promise<Weather> {
    const [forecast, marine] = await Promise.all([
      forecastClient.fetchCurrent(cell),
      marineClient.fetchCurrent(cell).catch((err: unknown) => {
        logger.warn({ err }, 'Marine weather request failed');
        return {};
      }),
    ]);
    return parseWeather(realClock.now(), forecast, marine);
  }

  // Concurrent fetches of one key share a call of fetchMethod, and a failure is not cached.
  const cache = new LRUCache<string, Weather, Cell>({
    max: CACHE_MAX_CELLS,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: realClock,
    fetchMethod: (_key, _staleValue, { context }) => fetchWeather(context),
  });

  return {
    async getWeather(lat, lon, t) {
      const cell = { lat: round(lat, CELL_DECIMALS), lon: round(lon, CELL_DECIMALS) };
      const weather = await cache.forceFetch(`${cell.lat},${cell.lon}`, { context: cell });
      return { ...weather, t };
    },
  };
}
