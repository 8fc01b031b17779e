import { SECOND_MS } from '@boat-logging/core/time/durations';
import { useNow } from '../../hooks/use-now';

/** The time that vessels' ages are measured at. Every update redraws a map. */
export function useVesselClock(): number {
  return useNow(10 * SECOND_MS);
}
