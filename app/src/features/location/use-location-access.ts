import { useIsFocused } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import type { LocationAccess } from '../../services/location';
import { getLocationProblem } from './location-problem';

interface LocationAccessState {
  /** Undefined until it has been read. */
  access: LocationAccess | undefined;
  /** Prompts unless location is already permitted. */
  requestForegroundAccess: () => Promise<LocationAccess>;
  requestBackgroundAccess: () => Promise<LocationAccess>;
}

export function useLocationAccess(): LocationAccessState {
  const { services, locationUpdates } = useAccount();
  const { location } = services;

  async function publishAccess(access: LocationAccess) {
    await locationUpdates.refreshAccess();
    return access;
  }

  return {
    access: useObservable(locationUpdates.access$),
    requestForegroundAccess: () => location.requestForegroundAccess().then(publishAccess),
    requestBackgroundAccess: () => location.requestBackgroundAccess().then(publishAccess),
  };
}

/** Whether the screen is focused and foreground fixes can be read. */
export function useCanWatchPosition(): boolean {
  const { access } = useLocationAccess();
  return useIsFocused() && access !== undefined && getLocationProblem(access) === null;
}
