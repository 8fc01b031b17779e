import { Type, type Static } from 'typebox';
import { envSchema } from 'env-schema';
import type { TileSource } from './dev-api';

export const LOOPBACK_HOST = '127.0.0.1';

const Port = (defaultPort: number) =>
  Type.Integer({ minimum: 0, maximum: 65_535, default: defaultPort });

const DevEnvironment = Type.Object({
  HOST: Type.String({ minLength: 1, default: LOOPBACK_HOST }),
  PORT: Port(3000),
  WEB_PORT: Port(8081),
  TILE_URL: Type.String({
    pattern: String.raw`^$|^https?://.*\{z\}`,
    default: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  }),
  TILE_ATTRIBUTION: Type.String({
    default:
      '© <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a> contributors',
  }),
});
export type DevEnvironment = Static<typeof DevEnvironment>;

/** Throws an error that names every invalid variable. */
export function readDevEnvironment(variables: NodeJS.Dict<string>): DevEnvironment {
  return envSchema<DevEnvironment>({ schema: DevEnvironment, data: variables, env: false });
}

export function getTileSource({ TILE_URL, TILE_ATTRIBUTION }: DevEnvironment): TileSource | null {
  return TILE_URL === '' ? null : { urlTemplate: TILE_URL, attributionHtml: TILE_ATTRIBUTION };
}
