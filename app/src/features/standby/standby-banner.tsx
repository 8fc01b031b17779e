import { formatTime } from '@boat-logging/core/format/time';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { distinctUntilChanged, map } from 'rxjs';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useNow } from '../../hooks/use-now';
import { useQuery } from '../../hooks/use-observable';
import type { Account } from '../../runtime/account';
import { Banner } from '../../ui/banner';
import { activeStandby } from './active-standby';

function observeExpiryTime({ store }: Account) {
  return activeStandby.observeValue(store).pipe(
    map((standby) => standby?.state.expiresAt),
    distinctUntilChanged(),
  );
}

export function StandbyBanner() {
  const { recorder, services } = useAccount();
  const user = useUser();
  const now = useNow(MINUTE_MS);
  const expiresAt = useQuery(observeExpiryTime);
  const [endStandby] = useAction(() => recorder.stopTrip());
  // The stored standby ends only with a later fix or tick.
  if (expiresAt === undefined || now >= expiresAt || !user.standby) return null;

  return (
    <Banner
      icon="radar"
      title={`On standby until ${formatTime(expiresAt, services.clock.getTimeZone())}`}
      message="If you move on, logging starts by itself."
      actions={[{ label: 'End standby', onPress: endStandby }]}
    />
  );
}
