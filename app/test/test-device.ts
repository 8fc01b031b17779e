import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Fix } from '@boat-logging/core/track/types';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { logger } from '@nozbe/watermelondb/utils/common';
import { BehaviorSubject, NEVER, Subject } from 'rxjs';
import { WebSocket } from 'ws';
import { createServerWeatherSource } from '../src/features/weather/server-weather-source';
import type { FileStore, PickedDocument, SharedFile } from '../src/services/files';
import type { LocationAccess } from '../src/services/location';
import type { PickedPhoto } from '../src/services/photo-picker';
import type { LocalNotification, ScheduledNotification } from '../src/services/notifications';
import type { Services, Toast } from '../src/services/services';

logger.silence();

interface TestRequest {
  path: string;
  body: string;
  signal: AbortSignal;
}

/** Sits between the phone and the server. `forward` sends the request to the server. */
export type Interceptor = (
  request: TestRequest,
  forward: () => Promise<Response>,
) => Promise<Response>;

function createFileStore(directory: string): FileStore {
  const hasFile = (path: string) => existsSync(join(directory, path));
  mkdirSync(directory, { recursive: true });
  return {
    async writeFile(path, bytes) {
      mkdirSync(dirname(join(directory, path)), { recursive: true });
      writeFileSync(join(directory, path), bytes);
    },
    readFile: async (path) => (hasFile(path) ? readFileSync(join(directory, path)) : null),
    getFileUri: async (path) => (hasFile(path) ? pathToFileURL(join(directory, path)).href : null),
    deleteDirectory: async (path) =>
      rmSync(join(directory, path), { force: true, recursive: true }),
    deleteFile: async (path) => rmSync(join(directory, path), { force: true }),
  };
}

/** `Services` for Node: real SQLite and HTTP, with all that persists in `directory`. */
export function createTestDevice(serverUrl: string, directory: string) {
  const device = {
    now: Date.UTC(2026, 5, 1, 9),
    timeZone: 'Europe/London',
    access: { permission: 'always', isPrecise: true, isEnabled: true } as LocationAccess,
    isOnline$: new BehaviorSubject(true),
    isForeground$: new BehaviorSubject(true),
    /** False leaves sockets connecting for ever, so that only the test decides when to sync. */
    canOpenSockets: false,
    sockets: [] as WebSocket[],
    foregroundFix$: new Subject<Fix>(),
    isUpdatingLocation: false,
    barometerHpa: 1009.5 as number | null,
    pickResult: [] as PickedPhoto[] | 'denied',
    interruptedPick: [] as PickedPhoto[],
    chosenDocuments: [] as PickedDocument[],
    interceptors: new Map<string, Interceptor>(),
    fixHandler: null as ((fixes: Fix[]) => Promise<void>) | null,
    requests: [] as TestRequest[],
    notifications: [] as LocalNotification[],
    scheduledNotifications: [] as ScheduledNotification[],
    sharedFiles: [] as SharedFile[],
    printedPages: [] as string[],
    toasts: [] as Toast[],
  };
  const getAccess = async () => device.access;
  const getItemPath = (key: string) => join(directory, `${key}.secret`);

  const services: Services = {
    clock: { now: () => device.now, getTimeZone: () => device.timeZone },
    network: {
      serverUrl,
      isOnline$: device.isOnline$,
      createSocket(url) {
        if (!device.canOpenSockets) return { close() {} };
        device.sockets.push(new WebSocket(url));
        return device.sockets.at(-1);
      },
      async fetch(url, init) {
        if (!device.isOnline$.value) throw new TypeError('Network request failed');
        const request = { path: new URL(url).pathname, body: init.body, signal: init.signal };
        // Closing the server waits for open sockets, and Node's fetch opens a new one on abort.
        const headers = { ...init.headers, Connection: 'close' };
        const forward = () => fetch(url, { ...init, headers, signal: null });
        device.requests.push(request);
        return device.interceptors.get(request.path)?.(request, forward) ?? forward();
      },
    },
    location: {
      getAccess,
      requestForegroundAccess: getAccess,
      requestBackgroundAccess: getAccess,
      openSettings: async () => {},
      setFixHandler: (handleFixes) => (device.fixHandler = handleFixes),
      // As on Android, a start while location is switched off cancels the updates.
      startBackgroundUpdates: async () =>
        void (device.isUpdatingLocation = device.access.isEnabled),
      stopBackgroundUpdates: async () => void (device.isUpdatingLocation = false),
      foregroundFix$: device.foregroundFix$,
    },
    notifications: {
      requestPermission: async () => true,
      showNotification: async (notification) => void device.notifications.push(notification),
      setScheduledNotifications: async (schedule) =>
        void (device.scheduledNotifications = schedule),
      openedPath$: NEVER,
      getPushToken: async () => null,
      pushTokenChanged$: NEVER,
    },
    secureStore: {
      getItem: async (key) =>
        existsSync(getItemPath(key)) ? readFileSync(getItemPath(key), 'utf8') : null,
      async setItem(key, value) {
        if (Buffer.byteLength(value) >= 2048) throw new RangeError(`Item "${key}" exceeds 2 KB`);
        writeFileSync(getItemPath(key), value);
      },
      deleteItem: async (key) => rmSync(getItemPath(key), { force: true }),
    },
    files: createFileStore(join(directory, 'files')),
    photoPicker: {
      pickPhotos: async () => device.pickResult,
      getInterruptedPick: async () => device.interruptedPick.splice(0),
    },
    pickDocuments: async () => device.chosenDocuments.splice(0),
    shareSheet: {
      shareFile: async (file) => void device.sharedFiles.push(file),
      deleteSharedFiles: async () => void device.sharedFiles.splice(0),
      shareText: async () => {},
    },
    printHtml: async (html) => void device.printedPages.push(html),
    createWeatherSource: createServerWeatherSource,
    readBarometerHpa: async () => device.barometerHpa,
    isForeground$: device.isForeground$,
    createDatabaseAdapter: ({ name, schema, migrations }) =>
      new SQLiteAdapter({ dbName: join(directory, `${name}.db`), schema, migrations }),
    generateUuid: randomUUID,
    generateRandomBytes: randomBytes,
    acquireWakeLock: () => () => {},
    showToast: (toast) => device.toasts.push(toast),
    TileMap: null,
  };
  return Object.assign(device, { services });
}
