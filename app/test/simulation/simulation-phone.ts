import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { logger } from '@nozbe/watermelondb/utils/common';
import { BehaviorSubject, firstValueFrom, Subject } from 'rxjs';
import { createApiClient } from '../../src/api/api-client';
import { loadRecording } from '../../src/features/track/active-recording';
import { createRecorder } from '../../src/features/track/recorder';
import type { Account } from '../../src/runtime/account';
import { schema } from '../../src/store/schema';
import { openStore } from '../../src/store/store';
import { startSync } from '../../src/sync/sync';

logger.silence();

export const WRITE_FAULTS = ['crashBeforeWrite', 'crashAfterWrite'] as const;
export const REQUEST_FAULTS = [
  'loseRequest',
  'loseResponse',
  'repeatRequest',
  'crashBeforeResponse',
] as const;

/** Affects the step's SQLite batch or request with this `index`. */
export interface Fault {
  kind: (typeof WRITE_FAULTS | typeof REQUEST_FAULTS)[number];
  index: number;
}

export type SimulationPhone = Awaited<ReturnType<typeof startSimulationPhone>>;

const locationUpdates = { startUpdatesFor: (start) => start(), stopUnusedUpdates: async () => {} };
const backgroundWork = { startWork() {}, waitUntilIdle: async () => {} };

/** The app's store, recorder, API client and sync, which run only while a step drives them. */
export async function startSimulationPhone({ name, session, generateUuid, sendToServer }) {
  const crashed$ = new Subject<'crashed'>();
  let fault: Fault | null = null;
  let counts = { writes: 0, requests: 0 };
  const getFaultKind = (index: number) => (fault?.index === index ? fault.kind : null);

  /** A crashed process runs no further code, so the operation in progress never settles. */
  function crashProcess() {
    crashed$.next('crashed');
    return new Promise<never>(() => {});
  }

  function createDatabaseAdapter({ migrations }) {
    // A shared in-memory database outlives its adapter, as a file does.
    const dbName = `file:${name}?mode=memory&cache=shared`;
    const adapter = new SQLiteAdapter({ dbName, schema, migrations });
    const writeBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) => {
      const kind = getFaultKind(counts.writes++);
      if (kind === 'crashBeforeWrite') void crashProcess();
      else writeBatch(operations, kind === 'crashAfterWrite' ? crashProcess : callback);
    };
    return adapter;
  }

  async function fetchWithFault(path: string, init: RequestInit) {
    const kind = getFaultKind(counts.requests++);
    if (phone.isOffline || kind === 'loseRequest') throw new TypeError('Network request failed');
    const send = () => sendToServer(phone, path, init);
    const [response] = await Promise.all(kind === 'repeatRequest' ? [send(), send()] : [send()]);
    if (path === '/sync/push') phone.repeatLastPush = send;
    if (kind === 'loseResponse') throw new TypeError('Network request failed');
    return kind === 'crashBeforeResponse' ? crashProcess() : response;
  }

  async function launchApp() {
    const { userId } = phone;
    const services = {
      clock: { now: () => phone.now, getTimeZone: () => 'Europe/London' },
      network: { serverUrl: '', isOnline$: new BehaviorSubject(true), fetch: fetchWithFault },
      isForeground$: new BehaviorSubject(false),
      createDatabaseAdapter,
      generateUuid,
      showToast() {},
    };
    const store = openStore(services, userId);
    const api = createApiClient(services.network, new BehaviorSubject(session));
    const context = { userId, services, store, api };
    const sync = startSync(context);
    // Its timers and triggers would make a seed irreproducible. `requestSync` still works.
    sync.stopSync();
    const recording = await loadRecording(store);
    const recorder = createRecorder(context, locationUpdates, backgroundWork, recording);
    phone.account = { ...context, sync, recorder };
  }

  const phone = {
    name,
    userId: session.user.id,
    email: session.user.email,
    account: null as Account,
    now: Date.UTC(2026, 5, 1, 9),
    isOffline: false,
    repeatLastPush: null as (() => Promise<Response>) | null,
    launchApp,

    /** Resolves to the result of `action`, or to "crashed" once the app has been relaunched. */
    async runWithFault(nextFault: Fault | null, action: () => Promise<unknown>) {
      fault = nextFault;
      counts = { writes: 0, requests: 0 };
      const result = await Promise.race([firstValueFrom(crashed$), action()]).finally(() => {
        fault = null;
      });
      if (result === 'crashed') await launchApp();
      return result;
    },

    /** Empties the database, which the next seed's phone of the same `name` reuses. */
    clearDatabase() {
      const { store } = phone.account;
      return store.runTransaction(async (transaction) => {
        for (const table of Object.keys(schema.tables)) {
          transaction.deleteRows(table, await store.getRows(table));
        }
      });
    },
  };
  await launchApp();
  return phone;
}
