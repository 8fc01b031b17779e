import { MINUTE_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { filter, merge, skip, timer, type Observable } from 'rxjs';
import type { Services } from '../services/services';

const MAX_DELAY_MS = 2 * MINUTE_MS;

/** Exponential, capped and jittered, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}

/** Emits after the retry delay, or sooner on reconnecting or on coming to the foreground. */
export function observeRetryTime(
  { network, isForeground$ }: Services,
  failureCount: number,
): Observable<unknown> {
  return merge(
    timer(getRetryDelayMs(failureCount)),
    network.isOnline$.pipe(skip(1), filter(Boolean)),
    isForeground$.pipe(skip(1), filter(Boolean)),
  );
}
