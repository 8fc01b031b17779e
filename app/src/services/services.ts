import type { WeatherSource } from '@boat-logging/core/weather/weather';
import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Observable } from 'rxjs';
import type { ApiClient } from '../api/api-client';
import type { FileStore, PickedDocument, ShareSheet } from './files';
import type { LocationService } from './location';
import type { NotificationService } from './notifications';
import type { PhotoPicker } from './photo-picker';
import type { TileMap } from './tile-map';

export interface Clock {
  /** Epoch milliseconds. Domain logic reads this; network timeouts and backoff use real timers. */
  now: () => number;
  /** The phone's current IANA time zone. */
  getTimeZone: () => string;
}

export interface NetworkService {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createSocket: (url: string) => WebSocket;
  /** Emits the current value on subscription. */
  isOnline$: Observable<boolean>;
}

export interface DatabaseOptions {
  name: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** Keys match `[A-Za-z0-9._-]+` and values stay under 2,048 bytes. Any call can reject. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

/** Everything outside the app. Entry points pass an implementation to `startApp`. */
export interface Services {
  clock: Clock;
  network: NetworkService;
  location: LocationService;
  notifications: NotificationService;
  secureStore: SecureStore;
  files: FileStore;
  photoPicker: PhotoPicker;
  /** Files of any type. Empty if the user cancels. */
  pickDocuments: () => Promise<PickedDocument[]>;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  shareSheet: ShareSheet;
  /** Opens the system's print dialog for a self-contained page. Also resolves if the user cancels. */
  printHtml: (html: string) => Promise<void>;
  createWeatherSource: (api: ApiClient) => WeatherSource;
  /** Null without a sensor or a timely reading. Never rejects. */
  readBarometerHpa: () => Promise<number | null>;
  /** Emits the current value on subscription. */
  isForeground$: Observable<boolean>;
  createDatabaseAdapter: (options: DatabaseOptions) => DatabaseAdapter;
  generateUuid: () => string;
  /** Cryptographically secure. */
  generateRandomBytes: (count: number) => Uint8Array;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  showToast: (toast: Toast) => void;
  /** Null when no tile provider is configured; the app then draws the grid chart. */
  TileMap: TileMap | null;
}
