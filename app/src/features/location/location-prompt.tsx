import { useAction } from '../../hooks/use-action';
import { Banner } from '../../ui/banner';
import { LocationProblemBanner } from './location-banner';
import { getLocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

/** Asks for foreground location, giving `reason`. Renders nothing while location works. */
export function LocationPrompt({ reason }: { reason: string }) {
  const { access, requestForegroundAccess } = useLocationAccess();
  const [requestAccess] = useAction(() => requestForegroundAccess());
  const problem = access && getLocationProblem(access);
  if (!problem) return null;

  const canPrompt = access.isEnabled && access.permission === 'undetermined';
  if (!canPrompt) return <LocationProblemBanner problem={problem} />;
  return (
    <Banner
      icon="crosshairs-gps"
      title="Your location is needed"
      message={reason}
      actions={[{ label: 'Allow location', onPress: requestAccess }]}
    />
  );
}
