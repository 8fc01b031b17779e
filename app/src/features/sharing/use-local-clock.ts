import { SECOND_MS } from '@boat-logging/core/time/durations';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-runtime';
import type { LocalClock } from './share-labels';

const REFRESH_INTERVAL_MS = 2 * SECOND_MS;

export function useLocalClock(): LocalClock {
  return { now: useNow(REFRESH_INTERVAL_MS), timeZone: useServices().clock.getTimeZone() };
}
