import type { Logger } from 'pino';
import type { Database } from './database/connect';
import type { Mailer } from './mail/mailer';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

interface ServerSettings {
  /** The job runner opens its own connections to this database. */
  databaseUrl: string;
  /** Signs access tokens and keys the hashes of one-time codes. */
  authSecret: string;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string;
}

/** Everything outside the server. Entry points pass an implementation to `buildServer`. */
export interface ServerServices {
  database: Database;
  /** The time for domain rules. A dev entry may run it faster than real time. */
  clock: Clock;
  /** The time for tokens, one-time codes and rate limits. */
  realClock: Clock;
  mailer: Mailer;
  /** From `createLogger`, whose serializers keep secrets out of the log. */
  logger: Logger;
  settings: ServerSettings;
}
