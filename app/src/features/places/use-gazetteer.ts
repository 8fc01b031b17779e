import { loadGazetteer, type Gazetteer } from '@boat-logging/core/places/gazetteer';
import { defer, retry } from 'rxjs';
import { useObservable } from '../../hooks/use-observable';

const RETRY_DELAY_MS = 2000;

// A screen works without place names, so a failed load must not reach the error boundary.
const gazetteer$ = defer(loadGazetteer).pipe(retry({ delay: RETRY_DELAY_MS }));

/** Undefined until the gazetteer has loaded. */
export function useGazetteer(): Gazetteer | undefined {
  return useObservable(gazetteer$);
}
