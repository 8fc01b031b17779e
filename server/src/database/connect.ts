import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 20 * SECOND_MS;
/** Frees the locks of a process whose host has gone without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120 * SECOND_MS;

/** Connections open on demand. `destroy()` closes them. */
export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  // Every bigint column holds epoch milliseconds or a counter, both far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Detects a dead peer. pg's query_timeout would return an open transaction to the pool.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // An unhandled 'error' event ends the process. The pool listens only while a client is idle.
  const logError = (err: Error) => logger.warn({ err }, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
