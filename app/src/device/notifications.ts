import { ASSIST_CHANNEL_ID, MESSAGE_CHANNEL_ID } from '@boat-logging/core/push/channels';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { distinct, distinctUntilChanged, filter, map, merge, Observable, Subject, tap } from 'rxjs';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../services/notifications';

const TRIP_CHANNEL_ID = 'trips';
const REMINDER_CHANNEL_ID = 'reminders';

/** A push's data comes from outside, and the router would open a URL or `//host` in the browser. */
const IN_APP_PATH_PATTERN = /^\/(?!\/)[\w/?=&-]*$/;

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
  filter((path) => IN_APP_PATH_PATTERN.test(path)),
);

const permissionGranted$ = new Subject<void>();

const deviceToken$ = new Observable<unknown>((subscriber) => {
  const subscription = Notifications.addPushTokenListener(({ data }) => subscriber.next(data));
  return () => subscription.remove();
});

// Reading the token also calls the listener, so without the comparison registration would loop.
const pushTokenChanged$ = merge(permissionGranted$, deviceToken$.pipe(distinctUntilChanged()));

export function createNotificationService(easProjectId?: string): NotificationService {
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
    getPushToken: () => getPushToken(easProjectId),
    pushTokenChanged$,
  };
}

async function requestPermission(): Promise<boolean> {
  // Android 13 and later show the prompt only once a channel exists.
  await createChannels();
  const { granted } = await Notifications.requestPermissionsAsync();
  if (granted) permissionGranted$.next();
  return granted;
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function getPushToken(projectId: string | undefined): Promise<string | null> {
  if (projectId === undefined || !(await hasPermission())) return null;
  // Android may drop a push whose channel does not exist.
  await createChannels();
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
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
    const notification = notifications.find(({ id }) => id === identifier);
    if (notification && notification.showAt > Date.now()) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
    if (!notification) continue;
    // Android 14 and later deny exact alarms by default, and the inexact one has not fired yet.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: createContent(notification),
      trigger: { channelId: REMINDER_CHANNEL_ID },
    });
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
  await Notifications.setNotificationChannelAsync(MESSAGE_CHANNEL_ID, {
    name: 'Messages and groups',
    description: 'Messages from other boaters and news from your groups.',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(ASSIST_CHANNEL_ID, {
    name: 'Requests for assistance',
    description: 'Tells you when another boater asks for your help.',
    importance: Notifications.AndroidImportance.MAX,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    description: 'Reminds you to check in when a float plan is due.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
