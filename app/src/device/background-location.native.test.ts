import { createLocationObject } from '../../test/native/location-object';

jest.mock('expo-location');
jest.mock('expo-task-manager');

let Location;
let adapter;
let taskName;
let runTask;
let isTaskRegistered;

beforeEach(() => {
  jest.resetModules();
  adapter = jest.requireActual('./background-location');
  [taskName, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

  isTaskRegistered = false;
  Location = jest.requireMock('expo-location');
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskRegistered);
  Location.startLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRegistered = true;
  });
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!isTaskRegistered) throw new Error('Task not found');
    isTaskRegistered = false;
  });
});

const deliverLocations = (...locations) => runTask({ data: { locations }, error: null });

describe('the task', () => {
  test('is defined on import under its persisted name', () => {
    expect(taskName).toBe('trip-location');
  });

  test('passes only valid positions to the handler', async () => {
    const handleFixes = jest.fn();
    adapter.setFixHandler(handleFixes);

    await deliverLocations(
      createLocationObject({ timestamp: 1000 }),
      createLocationObject({ timestamp: 2000, accuracy: -1 }),
      createLocationObject({ timestamp: 3000 }),
    );

    expect(handleFixes.mock.calls).toMatchObject([[[{ t: 1000 }, { t: 3000 }]]]);
  });

  test('keeps fixes that arrive before the handler is set', async () => {
    const handleFixes = jest.fn();

    const taskResult = deliverLocations(createLocationObject({ timestamp: 1000 }));
    adapter.setFixHandler(handleFixes);
    await taskResult;

    expect(handleFixes.mock.calls).toMatchObject([[[{ t: 1000 }]]]);
  });

  test('finishes only after the handler does', async () => {
    let isSaved = false;
    adapter.setFixHandler(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isSaved = true;
    });

    await deliverLocations(createLocationObject());

    expect(isSaved).toBe(true);
  });

  test('logs an error event, which carries no data', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await runTask({ data: null, error: { code: 1, message: 'Location access denied' } });

    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('Location access denied'));
  });
});

describe('starting', () => {
  test('requests updates that continue at a berth and with the screen off', async () => {
    await adapter.startBackgroundUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: expect.any(String),
        notificationBody: expect.any(String),
      },
    });
  });

  test('restarts a task that is already registered', async () => {
    isTaskRegistered = true;

    await adapter.startBackgroundUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('succeeds after a rejected start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not in the foreground'));
    await expect(adapter.startBackgroundUpdates()).rejects.toThrow('Not in the foreground');

    await adapter.startBackgroundUpdates();

    expect(isTaskRegistered).toBe(true);
  });

  test('is not cancelled by a stop that was called just before', async () => {
    isTaskRegistered = true;

    await Promise.all([adapter.stopBackgroundUpdates(), adapter.startBackgroundUpdates()]);

    expect(isTaskRegistered).toBe(true);
  });
});

describe('stopping', () => {
  test('unregisters the task', async () => {
    isTaskRegistered = true;

    await adapter.stopBackgroundUpdates();

    expect(isTaskRegistered).toBe(false);
  });

  test('resolves when the task is not registered', async () => {
    await expect(adapter.stopBackgroundUpdates()).resolves.toBeUndefined();
  });
});
