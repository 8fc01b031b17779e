import type { LocationAccess, LocationService } from '@boat-logging/app/src/services/location';
import { filter, skip, type Observable } from 'rxjs';
import {
  hasLocationPermission,
  isAppInForeground,
  type PhoneState,
} from '../simulator/phone-state';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { observeValue, showPrompt } from './phone-observables';

export function createFakeLocation(
  phone: SimulatedPhone,
  state$: Observable<PhoneState>,
): LocationService {
  const { getState, setState } = phone.store;

  function getAccess(): Promise<LocationAccess> {
    const state = getState();
    return Promise.resolve({
      permission: state.locationPermission,
      isPrecise: state.isLocationPrecise,
      isEnabled: state.isLocationEnabled,
    });
  }

  return {
    getAccess,
    async requestForegroundAccess() {
      if (getState().locationPermission === 'undetermined') {
        await showPrompt(phone, state$, 'foregroundLocation');
      }
      return getAccess();
    },
    async requestBackgroundAccess() {
      if (getState().locationPermission === 'whileUsing') {
        await showPrompt(phone, state$, 'backgroundLocation');
      }
      return getAccess();
    },
    openSettings() {
      setState({ screen: 'settings' });
      return Promise.resolve();
    },
    setFixHandler: phone.setFixHandler,
    startBackgroundUpdates() {
      if (!hasLocationPermission(getState())) {
        return Promise.reject(new Error('startBackgroundUpdates requires location permission'));
      }
      if (!isAppInForeground(getState())) {
        return Promise.reject(new Error('startBackgroundUpdates was called from the background'));
      }
      phone.startLocationUpdates();
      return Promise.resolve();
    },
    stopBackgroundUpdates() {
      setState({ locationUpdatesStartedAt: null });
      return Promise.resolve();
    },
    foregroundFix$: observeValue(state$, ({ lastFix }) => lastFix).pipe(
      // The value at subscription can predate a loss of signal or permission.
      skip(1),
      filter((fix) => fix !== null),
      filter(() => isAppInForeground(getState())),
    ),
  };
}
