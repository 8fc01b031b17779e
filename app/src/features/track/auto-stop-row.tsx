import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { NoticeRow } from './notice-row';

const STILLNESS_CONTENT = { icon: 'anchor', title: 'Auto-Stop finished your trip' } as const;
const NO_FIXES_CONTENT = {
  icon: 'crosshairs-off',
  title: 'Trip ended: no GPS for 3 hours',
} as const;

/** Repeats the Auto-Stop notification, which the user may not have permitted. */
export function AutoStopRow() {
  const { recorder } = useAccount();
  const notice = useObservable(recorder.autoStopNotice$);
  const [dismissNotice] = useAction(() => recorder.dismissAutoStop());
  if (!notice) return null;

  const openTrip = () => {
    dismissNotice();
    router.push(`/trips/${notice.tripId}`);
  };

  return (
    <NoticeRow
      {...(notice.cause === 'noFixes' ? NO_FIXES_CONTENT : STILLNESS_CONTENT)}
      onPress={openTrip}
      onDismiss={dismissNotice}
    />
  );
}
