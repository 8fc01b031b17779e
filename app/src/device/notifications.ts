import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { distinct, filter, map, Observable, tap } from 'rxjs';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../services/notifications';

const TRIP_CHANNEL_ID = 'trips';
const REMINDER_CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const response$ = new Observable<Notifications.NotificationResponse>((subscriber) => {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
    subscriber.next(response),
  );
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) subscriber.next(launchResponse);
  return () => subscription.remove();
});

const openedPath$ = response$.pipe(
  // The stored response would otherwise be replayed to the next subscriber.
  tap(() => Notifications.clearLastNotificationResponse()),
  map((response) => response.notification.request),
  // The launching tap can arrive both as the stored response and as an event.
  distinct((request) => request.identifier),
  map((request) => request.content.data?.path),
  filter((path) => typeof path === 'string'),
);

export function createNotificationService(): NotificationService {
  // Without a handler, notifications are hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  return {
    requestPermission,
    hasPermission,
    showNotification,
    setScheduledNotifications,
    openedPath$,
  };
}

async function requestPermission(): Promise<boolean> {
  // Android 13 and later show the prompt only once a channel exists.
  await createChannels();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

function createContent({ title, body, path }: LocalNotification) {
  return { title, body, sound: true, data: { path } };
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    content: createContent(notification),
    // A trigger with only a channel delivers immediately on both platforms.
    trigger: { channelId: TRIP_CHANNEL_ID },
  });
}

async function setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (notifications.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const notification of notifications.filter(({ showAt }) => showAt > Date.now())) {
    await createChannels();
    // This replaces a request with the same identifier, whose alarm a force stop may have cleared.
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.showAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

/** Idempotent. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(TRIP_CHANNEL_ID, {
    name: 'Trips',
    description: 'Tells you when Auto-Stop ends a trip.',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    description: 'Reminds you to check in when a float plan is due.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
