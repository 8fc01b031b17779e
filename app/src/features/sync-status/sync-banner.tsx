import { formatCount } from '@boat-logging/core/format/count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount, useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { Banner } from '../../ui/banner';

/** Shows a sync problem that the user must act on. Without one it renders `fallback`. */
export function SyncProblemBanner({ fallback }: { fallback?: ReactNode }) {
  const { sync, isSessionExpired$ } = useAccount();
  const { email } = useUser();
  const status = useObservable(sync.status$);
  const isSessionExpired = useObservable(isSessionExpired$);
  const [retryFailed] = useAction(sync.retryFailed);

  if (isSessionExpired) {
    return (
      <Banner
        isAlert
        icon="account-alert-outline"
        title="Sign in again to sync"
        message="You can keep logging. Everything stays on this phone until you do."
        actions={[
          {
            label: 'Sign in',
            onPress: () => router.push({ pathname: '/sign-in', params: { email } }),
          },
        ]}
      />
    );
  }
  if (status && status.failedCount > 0) {
    return (
      <Banner
        isAlert
        icon="cloud-alert-outline"
        title={`${formatCount(status.failedCount, 'change')} could not sync`}
        message="Nothing is lost. It is all still on this phone."
        actions={[{ label: 'Try again', onPress: retryFailed }]}
      />
    );
  }
  return fallback;
}

/** Says why the account is not syncing. Renders nothing while it is. */
export function SyncBanner() {
  const status = useObservable(useAccount().sync.status$);
  const offlineBanner = status?.isOnline === false && (
    <Banner
      icon="cloud-off-outline"
      title="Offline"
      message="Your log is kept here and syncs when there's signal."
    />
  );
  return <SyncProblemBanner fallback={offlineBanner} />;
}
