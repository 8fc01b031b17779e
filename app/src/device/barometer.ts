import { SECOND_MS } from '@boat-logging/core/time/durations';
import { Barometer } from 'expo-sensors';
import { firstValueFrom, Observable, timeout } from 'rxjs';

/** The sensor is silent on iOS without motion access, and on Android in the background. */
const READING_TIMEOUT_MS = 4 * SECOND_MS;

const pressureHpa$ = new Observable<number>((subscriber) => {
  const subscription = Barometer.addListener(({ pressure }) => subscriber.next(pressure));
  return () => subscription.remove();
});

export async function readBarometerHpa(): Promise<number | null> {
  try {
    if (!(await Barometer.isAvailableAsync())) return null;
    return await firstValueFrom(pressureHpa$.pipe(timeout(READING_TIMEOUT_MS)));
  } catch {
    return null;
  }
}
