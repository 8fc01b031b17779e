import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEV_DATABASE_NAME = 'boat_logging_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
/** The socket directories of Linux packages and of Homebrew, then TCP. */
const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];
const CONNECTION_TIMEOUT_MS = 5000;

/** Its message tells the developer what to do. */
export class PostgresUnavailableError extends Error {
  override name = 'PostgresUnavailableError';
}

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(url: string, databaseName: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(databaseName)}`);
}

function getCandidateUrls(): string[] {
  const { DATABASE_URL, PGUSER } = process.env;
  if (DATABASE_URL) {
    // The database that it names may not exist yet.
    return [DATABASE_URL, replaceDatabaseName(DATABASE_URL, MAINTENANCE_DATABASE_NAME)];
  }
  const user = encodeURIComponent(PGUSER ?? userInfo().username);
  return LOCAL_HOSTS.map(
    (host) => `postgres://${user}@${encodeURIComponent(host)}/${MAINTENANCE_DATABASE_NAME}`,
  );
}

async function connectToPostgres(): Promise<{ client: Client; url: string }> {
  const failures: string[] = [];
  for (const url of getCandidateUrls()) {
    const client = new Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
      await client.connect();
      return { client, url };
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      failures.push(`  ${client.host}:${client.port}: ${message || String(code)}`);
    }
  }
  throw new PostgresUnavailableError(
    [
      'Cannot connect to PostgreSQL. Tried:',
      ...new Set(failures),
      'Start PostgreSQL and give your user a role that can create databases:',
      '  sudo -u postgres createuser --createdb "$USER"',
      'Or set DATABASE_URL, such as postgres://user:password@localhost:5432/boat_logging_dev',
    ].join('\n'),
  );
}

async function runOnPostgres<Result>(
  runQueries: (client: Client, url: string) => Promise<Result>,
): Promise<Result> {
  const { client, url } = await connectToPostgres();
  try {
    return await runQueries(client, url);
  } finally {
    await client.end();
  }
}

function ensureDatabase(databaseName: string): Promise<string> {
  return runOnPostgres(async (client, url) => {
    const existing = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) {
      const identifier = escapeIdentifier(databaseName);
      await client.query(`create database ${identifier} template template0 encoding 'UTF8'`);
    }
    return replaceDatabaseName(url, databaseName);
  });
}

async function dropDatabase(databaseName: string): Promise<void> {
  const statement = `drop database if exists ${escapeIdentifier(databaseName)}`;
  // A plain drop waits 5 s for closing connections, which a forced one would end with an error.
  await runOnPostgres((client) =>
    client.query(statement).catch(() => client.query(`${statement} with (force)`)),
  );
}

/** Returns the URL of the database that DATABASE_URL names, else of a local one, creating it. */
export function ensureDevDatabase(): Promise<string> {
  const { DATABASE_URL } = process.env;
  const configuredName = DATABASE_URL ? new Client(DATABASE_URL).database : undefined;
  return ensureDatabase(configuredName ?? DEV_DATABASE_NAME);
}

/** Creates an empty database with a random name, on the same server as the dev database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `boat_logging_test_${randomBytes(8).toString('hex')}`;
  return { url: await ensureDatabase(databaseName), drop: () => dropDatabase(databaseName) };
}
