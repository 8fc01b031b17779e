import { clamp } from 'es-toolkit/math';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import type { Clock } from '../../services';

interface OpenMeteoClientOptions {
  apiKey?: string;
  timeoutMs: number;
  realClock: Clock;
}

export interface Cell {
  lat: number;
  lon: number;
}

/** The reply's `current` object, by variable name. */
export type CurrentValues = Record<string, unknown>;

const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;

/** A client of one endpoint. Its errors contain no URL, which has the position and `apiKey`. */
export function createOpenMeteoClient(
  endpointUrl: string,
  parameters: Record<string, string>,
  { apiKey, timeoutMs, realClock }: OpenMeteoClientOptions,
) {
  let backoffMs = 0;
  let backoffEndsAt = 0;

  function buildUrl({ lat, lon }: Cell): URL {
    const url = new URL(endpointUrl);
    url.search = new URLSearchParams({
      ...parameters,
      latitude: String(lat),
      longitude: String(lon),
      cell_selection: 'sea',
      ...(apiKey && { apikey: apiKey }),
    }).toString();
    return url;
  }

  function isBackingOff(): boolean {
    return realClock.now() < backoffEndsAt;
  }

  /** The quotas are per minute, hour and day, so the delay doubles until a request succeeds. */
  function startBackoff(response: Response): void {
    const retryAfterMs = (Number(response.headers.get('retry-after')) || 0) * SECOND_MS;
    backoffMs = clamp(Math.max(2 * backoffMs, retryAfterMs), MIN_BACKOFF_MS, MAX_BACKOFF_MS);
    backoffEndsAt = realClock.now() + backoffMs;
  }

  return {
    async fetchCurrent(cell: Cell): Promise<CurrentValues> {
      if (isBackingOff()) throw new Error('Open-Meteo requests are suspended after status 429');
      const response = await fetch(buildUrl(cell), { signal: AbortSignal.timeout(timeoutMs) });
      if (response.status === 429 && !isBackingOff()) startBackoff(response);
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Open-Meteo responded with status ${response.status}`);
      }
      backoffMs = 0;
      const { current } = (await response.json()) as { current?: CurrentValues };
      if (!current) throw new Error('The Open-Meteo response has no "current" object');
      return current;
    },
  };
}
