import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { WeatherObservation } from '@boat-logging/core/log-entries/log-entry';
import { READING_TOLERANCE_MS } from '@boat-logging/core/log-entries/weather-schedule';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom, from, timeout } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import type { RecordingListener } from '../track/background-work';
import {
  completeObservation,
  pendingObservations,
  type PendingObservation,
} from './pending-observations';

/** Leaves part of the background task's time for syncing the result. */
const READING_TIMEOUT_MS = 8 * SECOND_MS;

const MISSING: WeatherObservation = { kind: 'weather', weather: null, barometerHpa: null };

/** Stores as missing what the last process left pending, and takes each later observation once. */
export function startWeatherLogger(context: AccountContext): RecordingListener {
  const { services, store, api } = context;
  const source = services.createWeatherSource(api);
  const startedIds = new Set<string>();

  async function takeReadings({ lat, lon }: Coordinates, t: number): Promise<WeatherObservation> {
    const [weather, barometerHpa] = await Promise.all([
      getResultWithinTimeout(source.getWeather(lat, lon, Math.floor(t))),
      getResultWithinTimeout(services.readBarometerHpa()),
    ]);
    return { kind: 'weather', weather, barometerHpa };
  }

  async function logObservation(observation: PendingObservation, position?: Coordinates) {
    const { id, t, isMissed } = observation;
    if (startedIds.has(id)) return;
    startedIds.add(id);
    const content = position && !isMissed ? await takeReadings(position, t) : MISSING;
    await completeObservation(context, observation, content);
  }

  async function logPendingObservations(position?: Coordinates) {
    const observations = await pendingObservations.getValue(store);
    await Promise.all(observations.map((observation) => logObservation(observation, position)));
  }

  const recovery = logPendingObservations().catch(logFailure('logPendingObservations'));

  return async ({ state }) => {
    await recovery;
    await logPendingObservations(state.figures?.lastPoint);
  };
}

/** Null if `reading` fails or is late. */
async function getResultWithinTimeout<Value>(reading: Promise<Value>): Promise<Value | null> {
  const startedAt = Date.now();
  const result$ = from(reading).pipe(timeout(READING_TIMEOUT_MS));
  const value = await firstValueFrom(result$).catch(() => null);
  // Timers stand still while the app is suspended, so the timeout alone does not bound the delay.
  return Date.now() - startedAt <= READING_TOLERANCE_MS ? value : null;
}
