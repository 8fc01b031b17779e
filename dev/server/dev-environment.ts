import { resolve } from 'node:path';
import { FLAG_VARIABLES } from '@boat-logging/server/features/flags/flag-variables';
import { TILE_VARIABLES } from '@boat-logging/server/features/watch/tile-source';
import { trimEnd } from 'es-toolkit';
import { Type, type Static } from 'typebox';
import { envSchema } from 'env-schema';

export const LOOPBACK_HOST = '127.0.0.1';

const Port = (defaultPort: number) =>
  Type.Integer({ minimum: 0, maximum: 65_535, default: defaultPort });

const HttpUrl = Type.String({ pattern: '^https?://' });

const DevEnvironment = Type.Object({
  HOST: Type.String({ minLength: 1, default: LOOPBACK_HOST }),
  PORT: Port(3000),
  WEB_PORT: Port(8081),
  STORAGE_DIR: Type.String({
    minLength: 1,
    default: resolve(import.meta.dirname, '../../.data/files'),
  }),
  WEATHER_URL: Type.Optional(HttpUrl),
  MARINE_WEATHER_URL: Type.Optional(HttpUrl),
  WEATHER_API_KEY: Type.Optional(Type.String()),
  ...TILE_VARIABLES,
  ...FLAG_VARIABLES,
});
export type DevEnvironment = Static<typeof DevEnvironment>;

/** Throws an error that names every invalid variable. */
export function readDevEnvironment(variables: NodeJS.Dict<string>): DevEnvironment {
  return envSchema<DevEnvironment>({ schema: DevEnvironment, data: variables, env: false });
}

export interface WeatherProvider {
  forecastUrl: string;
  marineUrl: string;
  apiKey?: string;
}

/** Undefined without WEATHER_URL. A self-hosted Open-Meteo serves both APIs from one URL. */
export function getWeatherProvider(environment: DevEnvironment): WeatherProvider | undefined {
  const { WEATHER_URL, MARINE_WEATHER_URL, WEATHER_API_KEY } = environment;
  if (WEATHER_URL === undefined) return undefined;
  return {
    forecastUrl: trimEnd(WEATHER_URL, '/'),
    marineUrl: trimEnd(MARINE_WEATHER_URL ?? WEATHER_URL, '/'),
    apiKey: WEATHER_API_KEY,
  };
}
