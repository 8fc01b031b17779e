import { Latitude, Longitude, StrictObject } from '../api/primitives';
import type { Route } from '../api/route';
import { Weather } from './weather';

export const weatherRoutes = {
  getWeather: {
    // POST keeps the position out of URLs, which proxies log.
    method: 'POST',
    url: '/weather',
    summary: 'Get the current weather at a position, or 503 if the provider is unavailable',
    body: StrictObject({ lat: Latitude, lon: Longitude }),
    response: Weather,
  },
} as const satisfies Record<string, Route>;
