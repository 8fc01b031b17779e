import { useEffect } from 'react';
import { filter } from 'rxjs';
import { useAccount } from '../../hooks/use-account';
import { refreshGroups } from './actions';

/** Refetches the group queries when a group changes, and after a reconnection. */
export function useGroupUpdates(): void {
  const account = useAccount();
  useEffect(() => {
    const subscription = account.realtime
      .observeChannel('user')
      .pipe(filter(({ type }) => type === 'groupsChanged' || type === 'subscribed'))
      .subscribe(() => void refreshGroups(account));
    return () => subscription.unsubscribe();
  }, [account]);
}
