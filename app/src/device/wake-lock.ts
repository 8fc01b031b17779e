import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export function acquireWakeLock(): () => void {
  // The screen stays on until every tag is released, so overlapping locks need distinct tags.
  lockCount += 1;
  const tag = `wake-lock-${lockCount}`;
  // Both calls reject on Android while the app has no activity.
  const logFailure = (error: unknown) => console.warn(`Keep-awake tag "${tag}" failed`, error);

  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    deactivateKeepAwake(tag).catch(logFailure);
  };
}
