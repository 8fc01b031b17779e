import { loadGazetteer, type Gazetteer } from '@boat-logging/core/places/gazetteer';
import { defer } from 'rxjs';
import { useObservable } from '../../hooks/use-observable';

const gazetteer$ = defer(loadGazetteer);

/** Undefined until the gazetteer has loaded. */
export function useGazetteer(): Gazetteer | undefined {
  return useObservable(gazetteer$);
}
