import '../../test/native/native-modules';
import * as Notifications from 'expo-notifications';
import { collectValues } from '../../test/native/collect-values';
import { testOnAndroid } from '../../test/native/platform-test';
import { createNotificationService } from './notifications';

jest.mock('expo-notifications');

const NOTIFICATION = { title: 'Trip ended', body: 'Auto-Stop ended your trip.', path: '/trips/1' };

const responseListeners = new Set();
let storedResponse;
let channelIds;
let service;

function tapNotification(identifier, data) {
  const response = { notification: { request: { identifier, content: { data } } } };
  storedResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  responseListeners.clear();
  storedResponse = null;
  channelIds = [];
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  Notifications.getLastNotificationResponse.mockImplementation(() => storedResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (storedResponse = null));
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => channelIds.push(id));
  service = createNotificationService();
});

describe('requestPermission', () => {
  test.each([true, false])('resolves to %p when the system does', async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await service.requestPermission()).toBe(granted);
  });

  testOnAndroid('creates a channel before the prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: channelIds.length > 0,
    }));

    expect(await service.requestPermission()).toBe(true);
  });
});

describe('showNotification', () => {
  test('posts the text and path with a sound', async () => {
    await service.showNotification(NOTIFICATION);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.content).toEqual({
      title: 'Trip ended',
      body: 'Auto-Stop ended your trip.',
      sound: true,
      data: { path: '/trips/1' },
    });
  });

  testOnAndroid('posts immediately to a channel that exists', async () => {
    await service.showNotification(NOTIFICATION);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toStrictEqual({ channelId: channelIds[0] });
  });

  test('is visible while the app is in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('setScheduledNotifications', () => {
  const triggersById = new Map();
  const createReminder = (id, delayMs) => ({ ...NOTIFICATION, id, showAt: Date.now() + delayMs });

  beforeEach(() => {
    triggersById.clear();
    Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
      [...triggersById.keys()].map((identifier) => ({ identifier })),
    );
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
      triggersById.set(identifier, trigger),
    );
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
      triggersById.delete(id),
    );
  });

  test('schedules a notification for its time', async () => {
    const reminder = createReminder('first', 60_000);

    await service.setScheduledNotifications([reminder]);

    expect(triggersById.get('first')).toMatchObject({ type: 'date', date: reminder.showAt });
  });

  testOnAndroid('uses a channel that exists', async () => {
    await service.setScheduledNotifications([createReminder('first', 60_000)]);

    expect(channelIds).toContain(triggersById.get('first').channelId);
  });

  test('cancels what is no longer listed', async () => {
    await service.setScheduledNotifications([createReminder('first', 60_000)]);

    await service.setScheduledNotifications([createReminder('second', 60_000)]);

    expect([...triggersById.keys()]).toEqual(['second']);
  });

  test('does not repeat a notification that the system has shown', async () => {
    await service.setScheduledNotifications([createReminder('shown', -1)]);

    expect(triggersById.size).toBe(0);
  });

  test('replaces a notification that the system has delayed with an immediate one', async () => {
    triggersById.set('delayed', { type: 'date' });

    await service.setScheduledNotifications([createReminder('delayed', -1)]);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('delayed');
    expect(triggersById.get('delayed')).toStrictEqual({ channelId: 'reminders' });
  });
});

describe('getPushToken', () => {
  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getExpoPushTokenAsync.mockImplementation(async ({ projectId }) => ({
      data: `token of ${projectId}`,
    }));
  });

  test("resolves to the EAS project's token", async () => {
    expect(await createNotificationService('project').getPushToken()).toBe('token of project');
  });

  test('resolves to null without an EAS project', async () => {
    expect(await service.getPushToken()).toBeNull();
  });

  test('resolves to null without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNotificationService('project').getPushToken()).toBeNull();
  });

  testOnAndroid('creates the channels that pushes name', async () => {
    await createNotificationService('project').getPushToken();

    expect(channelIds).toEqual(expect.arrayContaining(['messages', 'assists']));
  });
});

describe('pushTokenChanged$', () => {
  let reportToken;

  beforeEach(() => {
    Notifications.addPushTokenListener.mockImplementation((listener) => {
      reportToken = (data) => listener({ data });
      return { remove() {} };
    });
  });

  test('emits when the permission is granted', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    const changes = collectValues(service.pushTokenChanged$);

    await service.requestPermission();

    expect(changes.values).toHaveLength(1);
  });

  test('ignores a repeated report of the same token', () => {
    const changes = collectValues(service.pushTokenChanged$);

    ['first', 'first', 'second'].forEach(reportToken);

    expect(changes.values).toHaveLength(2);
  });
});

describe('openedPath$', () => {
  test('emits the path of each tapped notification', () => {
    const paths = collectValues(service.openedPath$);

    tapNotification('first', { path: '/trips/1' });
    tapNotification('second', { path: '/trips/2' });

    expect(paths.values).toEqual(['/trips/1', '/trips/2']);
  });

  test('emits the tap that launched the app', () => {
    tapNotification('launch', { path: '/trips/1' });

    expect(collectValues(service.openedPath$).values).toEqual(['/trips/1']);
  });

  test('emits the launching tap once when it also arrives as an event', () => {
    tapNotification('launch', { path: '/trips/1' });
    const paths = collectValues(service.openedPath$);

    tapNotification('launch', { path: '/trips/1' });

    expect(paths.values).toEqual(['/trips/1']);
  });

  test('does not replay a handled tap to a later subscriber', () => {
    tapNotification('launch', { path: '/trips/1' });
    collectValues(service.openedPath$).subscription.unsubscribe();

    expect(collectValues(service.openedPath$).values).toEqual([]);
  });

  test.each([
    undefined,
    {},
    { path: 7 },
    { path: 'https://site.test/chat' },
    { path: '//site.test' },
    { path: '/\\site.test' },
    { path: 'tel:123' },
  ])('ignores a notification whose data is %p', (data) => {
    const paths = collectValues(service.openedPath$);

    tapNotification('invalid', data);
    tapNotification('valid', { path: '/trips/1' });

    expect(paths.values).toEqual(['/trips/1']);
  });
});
