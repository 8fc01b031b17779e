import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from './use-runtime';

/** The current time, updated every `intervalMs` while the screen is focused. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useFocusEffect(
    useCallback(() => {
      setNow(clock.now());
      const timer = setInterval(() => setNow(clock.now()), intervalMs);
      return () => clearInterval(timer);
    }, [clock, intervalMs]),
  );

  return now;
}
