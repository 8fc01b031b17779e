import { Type } from 'typebox';
import type { TileSource } from '@boat-logging/core/sharing/map-scene';

/** The schemas of the environment variables that choose the map's tiles. */
export const TILE_VARIABLES = {
  TILE_URL: Type.String({
    pattern: String.raw`^$|^https?://[\w.:{}-]+/.*\{z\}`,
    default: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  }),
  TILE_ATTRIBUTION: Type.String({
    default:
      '© <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a> contributors',
  }),
};

type TileVariables = Record<keyof typeof TILE_VARIABLES, string>;

export function getTileSource({ TILE_URL, TILE_ATTRIBUTION }: TileVariables): TileSource | null {
  return TILE_URL === '' ? null : { urlTemplate: TILE_URL, attributionHtml: TILE_ATTRIBUTION };
}
