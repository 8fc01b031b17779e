import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logFailure } from '../runtime/log-failure';

let lockCount = 0;

export function acquireWakeLock(): () => void {
  // The screen stays on until every tag is released, so overlapping locks need distinct tags.
  lockCount += 1;
  const tag = `wake-lock-${lockCount}`;

  // Both calls reject on Android while the app has no activity.
  activateKeepAwakeAsync(tag).catch(logFailure('activateKeepAwakeAsync'));
  return () => {
    deactivateKeepAwake(tag).catch(logFailure('deactivateKeepAwake'));
  };
}
