import { setImmediate } from 'node:timers/promises';
import { memoize } from 'es-toolkit/function';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Weather } from '@boat-logging/core/weather/weather';
import type { ServerServices } from '../../services';

const CACHE_MAX_LINKS = 10_000;
/** Also applies to a failure, so that watchers cannot multiply requests to a failing provider. */
const REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_WEATHER_AGE_MS = 30 * MINUTE_MS;

const getWeatherCache = memoize(
  ({ weather, clock, logger }: ServerServices) =>
    new LRUCache<string, { weather?: Weather }, Coordinates>({
      max: CACHE_MAX_LINKS,
      ttl: REFRESH_INTERVAL_MS,
      ttlResolution: 0,
      perf: clock,
      ignoreFetchAbort: true,
      async fetchMethod(_token, staleValue, { context: { lat, lon } }) {
        try {
          return { weather: await weather.getWeather(lat, lon, clock.now()) };
        } catch (err) {
          logger.warn({ err }, 'Weather request failed');
          return staleValue ?? {};
        }
      },
    }),
);

/** Never waits for the network. A request that is still running serves the watcher's next poll. */
export async function getLinkWeather(
  services: ServerServices,
  token: string,
  position: Coordinates,
): Promise<Weather | undefined> {
  const cache = getWeatherCache(services);
  if (!cache.has(token)) {
    await Promise.race([cache.fetch(token, { context: position }), setImmediate()]);
  }
  const weather = cache.peek(token, { allowStale: true })?.weather;
  return weather && services.clock.now() - weather.t <= MAX_WEATHER_AGE_MS ? weather : undefined;
}
