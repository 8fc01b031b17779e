import type { LocationAccess } from '@boat-logging/app/src/services/location';
import type { SharedFile } from '@boat-logging/app/src/services/files';
import type { PhotoSource } from '@boat-logging/app/src/services/photo-picker';
import type {
  LocalNotification,
  ScheduledNotification,
} from '@boat-logging/app/src/services/notifications';
import type { Fix } from '@boat-logging/core/track/types';
import { pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

export type PromptKind =
  'foregroundLocation' | 'backgroundLocation' | 'notifications' | PhotoSource;

type Permission = 'undetermined' | 'denied' | 'granted';

export interface PhotoRequest {
  source: PhotoSource;
  /** `files` is empty if the user cancels. */
  onPick: (files: Blob[]) => void;
}

export interface PostedNotification extends LocalNotification {
  id: string;
  postedAt: number;
}

/** The state of a simulated phone's operating system. */
export interface PhoneState {
  isAirplaneMode: boolean;
  hasGpsSignal: boolean;
  timeZone: string;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  locationPermission: LocationAccess['permission'];
  notificationPermission: Permission;
  cameraPermission: Permission;
  libraryPermission: Permission;
  /** Newest first. */
  notifications: PostedNotification[];
  scheduledNotifications: ScheduledNotification[];
  lastPushId: string | null;
  /** Every change restarts the app. */
  demoStatus: 'unopened' | 'signingIn' | 'opened' | 'failed';

  /** What fills the display. A running app is in the background unless this is 'app'. */
  screen: 'app' | 'home' | 'settings';
  isAppRunning: boolean;
  /** Unanswered permission prompts, oldest first. */
  prompts: PromptKind[];
  /** Set while the camera or the library covers the app. */
  photoRequest: PhotoRequest | null;
  /** Newest first. `url` is an object URL of the top-level page. */
  sharedFiles: (Pick<SharedFile, 'name' | 'mimeType'> & { url: string })[];
  /** Newest first. */
  sharedTexts: { id: string; message: string }[];
  /** Newest first. `url` is an object URL of the top-level page. */
  printJobs: { title: string; url: string }[];
  /** The path of a tapped notification, until the app has received it. */
  openedPath: string | null;
  /** Null while background location updates are stopped. */
  locationUpdatesStartedAt: number | null;
  /** The latest fix that the app was allowed to receive. */
  lastFix: Fix | null;
  wakeLockCount: number;
}

const PERSISTED_KEYS = [
  'isAirplaneMode',
  'hasGpsSignal',
  'timeZone',
  'isLocationEnabled',
  'isLocationPrecise',
  'locationPermission',
  'notificationPermission',
  'cameraPermission',
  'libraryPermission',
  'notifications',
  'scheduledNotifications',
  'lastPushId',
  'demoStatus',
] as const;

/** A fresh install: the app is open and has been granted nothing. */
function createInitialState(): PhoneState {
  return {
    isAirplaneMode: false,
    hasGpsSignal: true,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    isLocationEnabled: true,
    isLocationPrecise: true,
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    cameraPermission: 'undetermined',
    libraryPermission: 'undetermined',
    notifications: [],
    scheduledNotifications: [],
    lastPushId: null,
    demoStatus: 'unopened',
    screen: 'app',
    isAppRunning: true,
    prompts: [],
    photoRequest: null,
    sharedFiles: [],
    sharedTexts: [],
    printJobs: [],
    openedPath: null,
    locationUpdatesStartedAt: null,
    lastFix: null,
    wakeLockCount: 0,
  };
}

export function createPhoneStore(storageKey: string): StoreApi<PhoneState> {
  return createStore<PhoneState>()(
    persist(createInitialState, {
      name: storageKey,
      partialize: (state) => pick(state, PERSISTED_KEYS),
    }),
  );
}

export function isAppInForeground({ isAppRunning, screen }: PhoneState): boolean {
  return isAppRunning && screen === 'app';
}

export function hasLocationPermission({ locationPermission }: PhoneState): boolean {
  return locationPermission === 'whileUsing' || locationPermission === 'always';
}
