import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { getLocationProblem, type LocationProblem } from './location-problem';
import { useLocationAccess } from './use-location-access';

/**
 * The text and action that lead to foreground location, or null while it works. `introduction` is
 * the text before the system's first prompt. A screen that prompts by itself omits it.
 */
export function useLocationPrompt(introduction?: LocationProblem) {
  const { location } = useServices();
  const { access, requestForegroundAccess } = useLocationAccess();
  const [requestAccess] = useAction(() => requestForegroundAccess());
  const [openSettings] = useAction(() => location.openSettings());
  const problem = access && getLocationProblem(access);
  if (!problem) return null;

  if (access.isEnabled && access.permission === 'undetermined') {
    if (!introduction) return null;
    return { ...introduction, action: { label: 'Allow location', onPress: requestAccess } };
  }
  return { ...problem, action: { label: 'Open settings', onPress: openSettings } };
}

export function LocationPrompt({ reason }: { reason?: string }) {
  const prompt = useLocationPrompt(
    reason === undefined ? undefined : { title: 'Your location is needed', message: reason },
  );
  if (!prompt) return null;
  const { action, ...text } = prompt;
  return <Banner isAlert icon="crosshairs-off" {...text} actions={[action]} />;
}
