import { UserFacingError } from '../../api/errors';
import { useServices } from '../../hooks/use-runtime';
import { getLocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

/**
 * Returns the function that prompts for what a trip or a live link needs. It rejects without
 * location access, which the screen's `LocationPrompt` explains. Notifications are optional.
 */
export function useTrackingPermissions(): () => Promise<void> {
  const { notifications } = useServices();
  const { requestForegroundAccess } = useLocationAccess();
  return async () => {
    const access = await requestForegroundAccess();
    if (getLocationProblem(access)) throw new UserFacingError('Your location is needed');
    await notifications.requestPermission();
  };
}
