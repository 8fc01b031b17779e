import { weatherRoutes } from '@boat-logging/core/weather/routes';
import type { WeatherSource } from '@boat-logging/core/weather/weather';
import type { ApiClient } from '../../api/api-client';

/** The server has only the current weather, and the app never asks for a past time. */
export function createServerWeatherSource(api: ApiClient): WeatherSource {
  return {
    getWeather: (lat, lon) => api.sendRequest(weatherRoutes.getWeather, { body: { lat, lon } }),
  };
}
