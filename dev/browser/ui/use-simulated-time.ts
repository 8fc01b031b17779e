import { SECOND_MS } from '@boat-logging/core/time/durations';
import { useEffect, useState } from 'react';
import type { Simulator } from '../simulator/simulator';

const REFRESH_INTERVAL_MS = 100;

/** In whole seconds, so that a component renders once a second unless the clock is jumping. */
export function useSimulatedTime({ getNow }: Simulator): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(
      () => setNow(Math.floor(getNow() / SECOND_MS) * SECOND_MS),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getNow]);
  return now;
}
