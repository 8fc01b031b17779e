import type { Logger } from 'pino';
import type { Flags } from '@boat-logging/core/flags/flags';
import type { TileSource } from '@boat-logging/core/sharing/map-scene';
import type { WeatherSource } from '@boat-logging/core/weather/weather';
import type { Database } from './database/connect';
import type { PushSender } from './features/push/push-sender';
import type { Mailer } from './mail/mailer';
import type { FileStorage } from './storage/file-storage';

export interface Clock {
  /** Whole epoch milliseconds. */
  now: () => number;
}

interface ServerSettings {
  /** The job runner opens its own connections to this database. */
  databaseUrl: string;
  /** Signs access tokens and unsubscribe links, and keys the hashes of one-time codes. */
  authSecret: string;
  /** The base of the links in emails, without a trailing slash. */
  publicUrl: string;
  /** The absolute path of the built watcher page. */
  watchDirectory: string;
  /** Null makes the watcher page draw only the grid chart. */
  tileSource: TileSource | null;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string;
  flags: Flags;
  /** Receives the reports of abuse. */
  operatorEmail: string;
}

/** Everything outside the server. Entry points pass an implementation to `buildServer`. */
export interface ServerServices {
  database: Database;
  /** The time for domain rules. A dev entry may run it faster than real time. */
  clock: Clock;
  /** The time for tokens, one-time codes, rate limits and pushes. */
  realClock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  weather: WeatherSource;
  fileStorage: FileStorage;
  /** From `createLogger`, whose serializers keep secrets out of the log. */
  logger: Logger;
  settings: ServerSettings;
}
