import type { NotificationService } from '@boat-logging/app/src/services/notifications';
import { filter, skip, tap, type Observable } from 'rxjs';
import type { PhoneState } from '../simulator/phone-state';
import { getPushToken } from '../simulator/push-delivery';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { observeValue, showPrompt } from './phone-observables';

export function createFakeNotifications(
  phone: SimulatedPhone,
  state$: Observable<PhoneState>,
): NotificationService {
  const { getState, setState } = phone.store;

  return {
    async requestPermission() {
      if (getState().notificationPermission === 'undetermined') {
        await showPrompt(phone, state$, 'notifications');
      }
      return getState().notificationPermission === 'granted';
    },
    hasPermission: () => Promise.resolve(getState().notificationPermission === 'granted'),
    showNotification(content) {
      phone.postNotification(content);
      return Promise.resolve();
    },
    setScheduledNotifications(notifications) {
      phone.setScheduledNotifications(notifications);
      return Promise.resolve();
    },
    getPushToken: () =>
      Promise.resolve(getState().notificationPermission === 'granted' ? getPushToken(phone) : null),
    pushTokenChanged$: observeValue(state$, (state) => state.notificationPermission).pipe(skip(1)),
    openedPath$: observeValue(state$, ({ openedPath }) => openedPath).pipe(
      filter((path) => path !== null),
      tap(() => setState({ openedPath: null })),
    ),
  };
}
