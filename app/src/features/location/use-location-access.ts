import { useMemo } from 'react';
import { filter, merge, Subject, switchMap } from 'rxjs';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { LocationAccess } from '../../services/location';

export interface LocationAccessState {
  /** Undefined until it has been read. */
  access: LocationAccess | undefined;
  /** Prompts unless location is already permitted. */
  requestForegroundAccess: () => Promise<LocationAccess>;
  requestBackgroundAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(): LocationAccessState {
  const { location, isForeground$ } = useServices();
  const { promptResult$, access$ } = useMemo(() => {
    const promptResult$ = new Subject<LocationAccess>();
    // The user may have changed the system settings while the app was in the background.
    const resumedAccess$ = isForeground$.pipe(
      filter(Boolean),
      switchMap(() => location.getAccess()),
    );
    return { promptResult$, access$: merge(promptResult$, resumedAccess$) };
  }, [location, isForeground$]);

  function publishAccess(access: LocationAccess) {
    promptResult$.next(access);
    return access;
  }

  return {
    access: useObservable(access$),
    requestForegroundAccess: () => location.requestForegroundAccess().then(publishAccess),
    requestBackgroundAccess: () => location.requestBackgroundAccess().then(publishAccess),
  };
}
