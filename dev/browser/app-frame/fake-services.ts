import { showToast } from '@boat-logging/app/src/device/toast';
import { createServerWeatherSource } from '@boat-logging/app/src/features/weather/server-weather-source';
import type { Services } from '@boat-logging/app/src/services/services';
import { once } from 'es-toolkit';
import type { Observable } from 'rxjs';
import { estimateWeather } from '../../weather/estimate-weather';
import { isAppInForeground, type PhoneState } from '../simulator/phone-state';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import type { Simulator } from '../simulator/simulator';
import { pickDocuments } from './fake-document-picker';
import { createFakeFileStore } from './fake-files';
import { createFakeLocation } from './fake-location';
import { createFakeNetwork } from './fake-network';
import { createFakeNotifications } from './fake-notifications';
import { createFakePhotoPicker } from './fake-photo-picker';
import { createFakeSecureStore, createLokiAdapter } from './fake-storage';
import { createLeafletMap } from './leaflet-map';
import { observeValue } from './phone-observables';

export function createFakeServices(
  { server, getNow }: Simulator,
  phone: SimulatedPhone,
  state$: Observable<PhoneState>,
): Services {
  const { tileSource } = server.config;
  const isOnline$ = observeValue(state$, ({ isAirplaneMode }) => !isAirplaneMode);
  const network = createFakeNetwork(server.url, isOnline$);
  const changeWakeLockCount = (delta: number) =>
    phone.store.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + delta }));

  return {
    clock: { now: getNow, getTimeZone: () => phone.store.getState().timeZone },
    network,
    location: createFakeLocation(phone, state$),
    notifications: createFakeNotifications(phone, state$),
    secureStore: createFakeSecureStore(phone.id),
    files: createFakeFileStore(phone.id),
    photoPicker: createFakePhotoPicker(phone, state$),
    pickDocuments,
    openAppSettings() {
      phone.store.setState({ screen: 'settings' });
      return Promise.resolve();
    },
    shareSheet: {
      shareFile(file) {
        phone.addSharedFile(file);
        return Promise.resolve();
      },
      async shareDownload({ url, headers, ...file }) {
        const response = await network.fetch(url, { headers });
        if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
        phone.addSharedFile({ ...file, content: new Uint8Array(await response.arrayBuffer()) });
      },
      // The control panel lists the receiver's copies. The app keeps none.
      deleteSharedFiles: () => Promise.resolve(),
      shareText(message) {
        phone.addSharedText(message);
        return Promise.resolve();
      },
    },
    printHtml(html) {
      phone.addPrintJob(html);
      return Promise.resolve();
    },
    createWeatherSource: createServerWeatherSource,
    readBarometerHpa() {
      const { lat, lon } = phone.boat.store.getState().position;
      return Promise.resolve(estimateWeather(lat, lon, getNow()).pressureHpa);
    },
    isForeground$: observeValue(state$, isAppInForeground),
    createDatabaseAdapter: (options) => createLokiAdapter(phone.id, options),
    generateUuid: () => crypto.randomUUID(),
    generateRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    acquireWakeLock() {
      changeWakeLockCount(1);
      return once(() => changeWakeLockCount(-1));
    },
    showToast,
    TileMap: tileSource && createLeafletMap(tileSource),
  };
}
