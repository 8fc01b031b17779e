import { Linking, Platform } from 'react-native';
import { createServerWeatherSource } from '../features/weather/server-weather-source';
import type { Services } from '../services/services';
import { isForeground$ } from './app-state';
import {
  setFixHandler,
  startBackgroundUpdates,
  stopBackgroundUpdates,
} from './background-location';
import { readBarometerHpa } from './barometer';
import { getBuildSettings } from './build-settings';
import { clock } from './clock';
import { createDatabaseAdapter } from './database';
import { pickDocuments } from './document-picker';
import { files } from './files';
import { foregroundFix$ } from './foreground-location';
import { createLocationAccessService } from './location-access';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { photoPicker } from './photo-picker';
import { printHtml } from './printer';
import { generateRandomBytes } from './random-bytes';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';
import { TileMap } from './tile-map';
import { showToast } from './toast';
import { generateUuid } from './uuid';
import { acquireWakeLock } from './wake-lock';

export function createDeviceServices(): Services {
  const { serverUrl, hasGoogleMapsKey, easProjectId } = getBuildSettings();
  return {
    clock,
    network: createNetworkService(serverUrl),
    location: {
      ...createLocationAccessService(),
      setFixHandler,
      startBackgroundUpdates,
      stopBackgroundUpdates,
      foregroundFix$,
    },
    notifications: createNotificationService(easProjectId),
    secureStore,
    files,
    photoPicker,
    pickDocuments,
    openAppSettings: () => Linking.openSettings(),
    shareSheet,
    printHtml,
    createWeatherSource: createServerWeatherSource,
    readBarometerHpa,
    isForeground$,
    createDatabaseAdapter,
    generateUuid,
    generateRandomBytes,
    acquireWakeLock,
    showToast,
    // Mounting Google Maps without a key crashes the app. Apple Maps needs none.
    TileMap: Platform.OS === 'android' && !hasGoogleMapsKey ? null : TileMap,
  };
}
