import { HOUR_MS } from '@boat-logging/core/time/durations';
import { weatherRoutes } from '@boat-logging/core/weather/routes';
import type { RegisterRoute } from '../../http/register-route';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { countAttempt } from '../rate-limits/rate-limits';

/** A phone under way asks twice an hour, and at each start and stop. */
export const WEATHER_REQUESTS_PER_HOUR = 300;

export function registerWeatherRoutes(
  registerRoute: RegisterRoute,
  services: ServerServices,
): void {
  registerRoute(weatherRoutes.getWeather, async ({ userId, body }) => {
    await countAttempt(services, [
      { key: ['weatherByUser', userId], maxAttempts: WEATHER_REQUESTS_PER_HOUR, windowMs: HOUR_MS },
    ]);
    try {
      return await services.weather.getWeather(body.lat, body.lon, services.clock.now());
    } catch (err) {
      services.logger.warn({ err }, 'Weather request failed');
      const message = "Can't get the weather right now";
      throw new RequestError({ statusCode: 503, code: 'weather_unavailable', message });
    }
  });
}
