import '../../test/native/native-modules';
import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { NativeModules } from 'react-native';
import { createDatabaseAdapter } from './database';

const OPTIONS = {
  name: 'account-1',
  schema: appSchema({ version: 1, tables: [] }),
  migrations: schemaMigrations({ migrations: [] }),
};

test('the named database is opened through the asynchronous native module', async () => {
  await createDatabaseAdapter(OPTIONS).initializingPromise;

  const [, databaseName] = NativeModules.WMDatabaseBridge.initialize.mock.lastCall;
  expect(databaseName).toBe('account-1');
});

test('the adapter has the migrations, without which an upgrade resets the database', () => {
  expect(createDatabaseAdapter(OPTIONS).migrations).toBe(OPTIONS.migrations);
});
