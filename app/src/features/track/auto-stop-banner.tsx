import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';

const STILLNESS_CONTENT = { icon: 'anchor', title: 'Auto-Stop finished your trip' } as const;
const NO_FIXES_CONTENT = {
  icon: 'crosshairs-off',
  title: 'Your trip ended at its last position',
  message: 'There was no GPS for 3 hours.',
} as const;

/** Repeats the Auto-Stop notification, which the user may not have permitted. */
export function AutoStopBanner() {
  const { recorder } = useAccount();
  const notice = useObservable(recorder.autoStopNotice$);
  const [dismissBanner] = useAction(() => recorder.dismissAutoStop());
  if (!notice) return null;

  const openTrip = () => {
    dismissBanner();
    router.push(`/trips/${notice.tripId}`);
  };

  return (
    <Banner
      {...(notice.cause === 'noFixes' ? NO_FIXES_CONTENT : STILLNESS_CONTENT)}
      actions={[
        { label: 'View trip', onPress: openTrip },
        { label: 'Dismiss', onPress: dismissBanner },
      ]}
    />
  );
}
