import { useAccount } from '../../hooks/use-account';
import { useObservable } from '../../hooks/use-observable';
import type { LocationAccess } from '../../services/location';

export interface LocationAccessState {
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
