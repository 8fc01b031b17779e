import type { DatabaseOptions, SecureStore } from '@boat-logging/app/src/services/services';
import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { getStorageKey } from '../simulator/phone-storage';

/** Unlike SQLite, LokiJS saves on a timer. This is shorter than the time between two clicks. */
const AUTOSAVE_INTERVAL_MS = 20;

export function createLokiAdapter(
  phoneId: string,
  { name, schema, migrations }: DatabaseOptions,
): DatabaseAdapter {
  return new LokiJSAdapter({
    dbName: getStorageKey(phoneId, name),
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
  });
}

export function createFakeSecureStore(phoneId: string): SecureStore {
  const getItemKey = (key: string) => getStorageKey(phoneId, `secure.${key}`);
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(getItemKey(key))),
    setItem(key, value) {
      localStorage.setItem(getItemKey(key), value);
      return Promise.resolve();
    },
    deleteItem(key) {
      localStorage.removeItem(getItemKey(key));
      return Promise.resolve();
    },
  };
}
