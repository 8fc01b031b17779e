import { useEffect } from 'react';
import { useAccount } from '../../hooks/use-account';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { defineLocalValue } from '../../store/local-value';

/** Android would prompt again after a first refusal. */
const hasRequestedPermission = defineLocalValue('hasRequestedPushPermission', false);

async function requestPermissionOnce({ store, services }: AccountContext): Promise<void> {
  if (await hasRequestedPermission.getValue(store)) return;
  await services.notifications.requestPermission();
  await store.runTransaction((transaction) => hasRequestedPermission.setValue(transaction, true));
}

/** Requests the notification permission the first time that the calling screen is opened. */
export function usePushPermission(): void {
  const account = useAccount();
  useEffect(() => {
    requestPermissionOnce(account).catch(logFailure('requestPermissionOnce'));
  }, [account]);
}
