import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { canPromptForAccess, getLocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

/** Explains what blocks location and offers the settings. Renders nothing before the first prompt. */
export function LocationProblemBanner() {
  const { location } = useServices();
  const { access } = useLocationAccess();
  const [openSettings] = useAction(() => location.openSettings());
  const problem = access && getLocationProblem(access);
  if (!problem || canPromptForAccess(access)) return null;
  return (
    <Banner
      isAlert
      icon="crosshairs-off"
      {...problem}
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
