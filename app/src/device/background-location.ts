import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { firstValueFrom, ReplaySubject } from 'rxjs';
import { convertToFix, hasValidPosition } from './location-fix';

type FixHandler = (fixes: Fix[]) => Promise<void>;

// The system persists this name across app updates: renaming it interrupts running trips.
const TASK_NAME = 'trip-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  // Every lower Android preset implies a minimum movement, so a moored boat would report nothing.
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 5 * SECOND_MS,
  // The native default on iOS is true, contrary to the documentation.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  // The indicator and the foreground service keep updates running with "while using" permission.
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Following your boat',
    notificationBody: 'Boat Logging is using your location for your trip, standby or Track Me.',
  },
};

const fixHandler$ = new ReplaySubject<FixHandler>(1);
// Stopping takes two native calls, and would cancel a start that ran between them.
const taskMutex = new Mutex();

// Defined on import: a background launch mounts no view, and an event for an undefined task
// unregisters that task.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (error) {
      console.warn(`Task "${TASK_NAME}" received error ${error.code}: ${error.message}`);
      return;
    }
    // After a background launch, the first event can precede `setFixHandler`.
    const handleFixes = await firstValueFrom(fixHandler$);
    await handleFixes(data.locations.filter(hasValidPosition).map(convertToFix));
  },
);

export function setFixHandler(handleFixes: FixHandler): void {
  fixHandler$.next(handleFixes);
}

export function startBackgroundUpdates(): Promise<void> {
  // Unconditional, because a registered task may have stopped delivering and this restarts it.
  return taskMutex.runExclusive(() => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS));
}

export function stopBackgroundUpdates(): Promise<void> {
  return taskMutex.runExclusive(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}
