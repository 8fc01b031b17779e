import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { timer } from 'rxjs';
import { observeInForeground } from '../runtime/observe-in-foreground';
import { useServices } from './use-runtime';

/** The current time, updated every `intervalMs` while the screen is visible. */
export function useNow(intervalMs: number): number {
  const services = useServices();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(services.clock.now);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = observeInForeground(services, timer(0, intervalMs)).subscribe(() =>
      setNow(services.clock.now()),
    );
    return () => subscription.unsubscribe();
  }, [services, isFocused, intervalMs]);

  return now;
}
