import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseOptions } from '../services/services';

export function createDatabaseAdapter({
  name,
  schema,
  migrations,
}: DatabaseOptions): DatabaseAdapter {
  // JSI mode needs manual native setup on Android, and runs queries on the JavaScript thread.
  return new SQLiteAdapter({ dbName: name, schema, migrations, jsi: false });
}
