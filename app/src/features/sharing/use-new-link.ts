import { router } from 'expo-router';
import { useState } from 'react';
import { UserFacingError } from '../../api/errors';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useTrackingPermissions } from '../location/use-tracking-permissions';
import { startLiveShare } from './actions';
import { DEFAULT_SHARE_HOURS, type ShareDuration } from './duration-section';
import { sendLink } from './send-link';

interface NewLinkOptions {
  boatId: string;
  /** The running trip. */
  tripId: string | undefined;
  hasFloatPlan: boolean;
}

/** The choices for a new live link, and the action that creates and sends it. */
export function useNewLink({ boatId, tripId, hasFloatPlan }: NewLinkOptions) {
  const account = useAccount();
  const requestPermissions = useTrackingPermissions();
  const [duration, setDuration] = useState<ShareDuration>(DEFAULT_SHARE_HOURS);
  const [contents, setContents] = useState({ showSpeed: true, showWeather: true });

  // The trip can end, and a float plan can start, while the screen is mounted.
  if ((duration === 'untilTripEnd' && !tripId) || (duration === 'floatPlan' && hasFloatPlan)) {
    setDuration(DEFAULT_SHARE_HOURS);
  }

  function getLifetime() {
    if (typeof duration === 'number') return { kind: 'timed', hours: duration } as const;
    if (!tripId) throw new UserFacingError('The trip has ended');
    return { kind: 'untilTripEnd', tripId } as const;
  }

  const [submitLink, isSubmitting] = useAction(async () => {
    await requestPermissions();
    if (duration === 'floatPlan') {
      const params = {
        boatId,
        showSpeed: String(contents.showSpeed),
        showWeather: String(contents.showWeather),
      };
      router.push({ pathname: '/float-plans/new', params });
      return;
    }
    const options = { ...getLifetime(), ...contents };
    await sendLink(account.services, await startLiveShare(account, { boatId, options }));
  });

  return { duration, setDuration, contents, setContents, submitLink, isSubmitting };
}
