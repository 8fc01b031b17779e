import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Fix } from '@boat-logging/core/track/types';
import SqliteDatabase from 'better-sqlite3';
import { firstValueFrom } from 'rxjs';
import { afterAll, onTestFinished, vi } from 'vitest';
import { generateEmail, PASSWORD } from '../../server/test/api-client';
import { startTestServer } from '../../server/test/test-server';
import { observeUser } from '../src/features/accounts/queries';
import { createBoat } from '../src/features/boats/actions';
import { observeBoats } from '../src/features/boats/queries';
import { observeTrips } from '../src/features/trips/queries';
import type { Account } from '../src/runtime/account';
import type { AccountState } from '../src/runtime/account-lifecycle';
import { createRuntime } from '../src/runtime/runtime';
import { createTestDevice, type Interceptor } from './test-device';

export const BOAT_DETAILS = { name: 'Tern', type: 'sail', lengthM: 9.5, homePort: null } as const;

type ConfigureDevice = (device: ReturnType<typeof createTestDevice>) => void;
export type TestPhone = ReturnType<typeof launchPhone>;

/** Runs the app's real runtime until the test ends. */
function launchPhone(serverUrl: string, directory: string, configureDevice?: ConfigureDevice) {
  const device = createTestDevice(serverUrl, directory);
  configureDevice?.(device);
  const { auth, accountState$ } = createRuntime(device.services);
  let state: AccountState;
  accountState$.subscribe((nextState) => (state = nextState));

  const phone = {
    device,
    directory,
    auth,
    get state() {
      return state;
    },
    get account(): Account {
      if (state.status !== 'signedIn') throw new Error(`Account state is "${state.status}"`);
      return state.account;
    },
    getUser: () => firstValueFrom(observeUser(phone.account)),
    getBoats: () => firstValueFrom(observeBoats(phone.account)),
    getTrips: () => firstValueFrom(observeTrips(phone.account, { limit: 10_000 })),
    getActiveTrip: () => firstValueFrom(phone.account.recorder.activeTrip$),
    getSyncStatus: () => firstValueFrom(phone.account.sync.status$),
    getRequests: (path: string) => device.requests.filter((request) => request.path === path),
    getPushedEntries: () =>
      phone.getRequests('/sync/push').flatMap(({ body }) => JSON.parse(body).entries),
    /** Passes requests for `path` to `interceptor`, until the result is called. */
    interceptRequests(path: string, interceptor: Interceptor) {
      device.interceptors.set(path, interceptor);
      return () => device.interceptors.delete(path);
    },
    /** Sets the result of the next `pickDocuments` call. A string is encoded as UTF-8. */
    chooseDocuments(files: { name: string; content: string | Uint8Array; sizeBytes?: number }[]) {
      device.chosenDocuments = files.map(({ name, content, sizeBytes }) => ({
        name,
        sizeBytes: sizeBytes ?? Buffer.byteLength(content),
        readBytes: async () => Buffer.from(content),
      }));
    },
    setOnline: (isOnline: boolean) => device.isOnline$.next(isOnline),
    /** Goes online and waits for one sync attempt. */
    runSync() {
      phone.setOnline(true);
      return phone.account.sync.requestSync();
    },
    /** Delivers one batch, as the background task does, after moving the clock to its end. */
    deliverFixes(fixes: Fix[]) {
      device.now = fixes.reduce((latest, fix) => Math.max(latest, fix.t), device.now);
      return device.fixHandler(fixes);
    },
    /** Makes SQLite abort every batch that writes to `table`, until the result is called. */
    failWrites(table: string) {
      const database = new SqliteDatabase(join(directory, `account-${phone.account.userId}.db`));
      const action = `on "${table}" begin select raise(abort, 'disk is full'); end`;
      database.exec(`create trigger fail_insert before insert ${action}`);
      database.exec(`create trigger fail_update before update ${action}`);
      return () => database.exec('drop trigger fail_insert; drop trigger fail_update').close();
    },
    waitUntilLoaded: () => vi.waitUntil(() => state.status !== 'loading'),
    quitApp() {
      if (state.status === 'signedIn') state.account.closeAccount();
    },
    /** Quits, and returns a new runtime that shares only the files. It may still be loading. */
    relaunchApp(configureNextDevice?: ConfigureDevice) {
      phone.quitApp();
      return launchPhone(serverUrl, directory, (nextDevice) => {
        nextDevice.now = device.now;
        configureNextDevice?.(nextDevice);
      });
    },
  };
  onTestFinished(phone.quitApp);
  return phone;
}

/** Starts a server for the calling test file, and creates phones that use it. */
export async function setUpTestPhones() {
  const server = await startTestServer();
  afterAll(server.close);
  const rootDirectory = mkdtempSync(join(tmpdir(), 'boat-logging-phones-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  const createPhone = (configureDevice?: ConfigureDevice) =>
    launchPhone(server.url, mkdtempSync(join(rootDirectory, 'phone-')), configureDevice);

  async function signUp(displayName?: string) {
    const phone = createPhone();
    const email = generateEmail();
    await phone.auth.signUp({ email, password: PASSWORD, displayName });
    return { phone, email };
  }

  /** A new user's phone, with one boat that has synced. */
  async function signUpWithBoat() {
    const { phone, email } = await signUp();
    const boatId = await createBoat(phone.account, BOAT_DETAILS);
    await phone.runSync();
    phone.device.requests.length = 0;
    return { phone, email, boatId };
  }

  return {
    server,
    createPhone,
    signUp,
    signUpWithBoat,
    async signUpAndStartTrip() {
      const { phone, email, boatId } = await signUpWithBoat();
      await phone.account.recorder.startTrip(boatId);
      const { tripId, startedAt } = await phone.getActiveTrip();
      return { phone, email, boatId, tripId, startedAt };
    },
    /** Another phone of an existing user, after its first sync. */
    async signInOnNewPhone(email: string, configureDevice?: ConfigureDevice) {
      const phone = createPhone(configureDevice);
      await phone.auth.signIn({ email, password: PASSWORD });
      await phone.runSync();
      return phone;
    },
  };
}

/** An interceptor: the request never reaches the server. */
export const failRequest: Interceptor = () =>
  Promise.reject(new TypeError('Network request failed'));

/** An interceptor: the server handles the request, and its response never arrives. */
export const loseResponse: Interceptor = async (_request, forward) => {
  await forward();
  throw new TypeError('Network request failed');
};

/** Hides the warnings of failures that the current test causes on purpose. */
export function silenceWarnings() {
  const spy = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => spy.mockRestore());
}
