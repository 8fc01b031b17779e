// The contract between the dev server and the browser simulator. Keep it free of Node imports.

import type { TileSource } from '@boat-logging/core/sharing/map-scene';

export const DEV_PATHS = {
  config: '/dev/config',
  /** A server-sent event stream of `DevServerState`, starting with the current value. */
  state: '/dev/state',
  clock: '/dev/clock',
  mail: '/dev/mail',
  pushes: '/dev/pushes',
  /** Served rather than imported, because Metro cannot bundle the images that it references. */
  leafletCss: '/dev/leaflet.css',
} as const;

export const DEMO_CREDENTIALS = { email: 'alex@demo.example', password: 'fair-winds-demo' };

export interface DevConfig {
  /** Null when TILE_URL is empty. */
  tileSource: TileSource | null;
}

export type { TileSource };

export interface DevServerState {
  /** Simulated time minus real time. */
  clockOffsetMs: number;
  mailCount: number;
  pushCount: number;
  isDemoReady: boolean;
}

/** An Expo push message that the local push service accepted. */
export interface CaughtPush {
  /** The id of its ticket. */
  id: string;
  to: string;
  title: string;
  body: string;
  data: { path: string };
  /** In seconds. */
  ttl: number;
  /** In real time. */
  expiresAt: number;
}
