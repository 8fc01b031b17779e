import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';

/** Repeats the Auto-Stop notification, which the user may not have permitted. */
export function AutoStopBanner() {
  const { recorder } = useAccount();
  const tripId = useObservable(recorder.autoStoppedTripId$);
  const [dismissBanner] = useAction(() => recorder.dismissAutoStop());
  if (!tripId) return null;

  const openTrip = () => {
    dismissBanner();
    router.push(`/trips/${tripId}`);
  };

  return (
    <Banner
      icon="anchor"
      title="Auto-Stop finished your trip"
      actions={[
        { label: 'View trip', onPress: openTrip },
        { label: 'Dismiss', onPress: dismissBanner },
      ]}
    />
  );
}
