import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import type { Account } from '../../runtime/account';

/** Runs an edit, then returns to Trip Detail with the trip whose id the edit resolves to. */
export function useTripEdit<Args extends unknown[]>(
  edit: (account: Account, ...args: Args) => Promise<string>,
) {
  const account = useAccount();
  return useAction(async (...args: Args) => {
    const tripId = await edit(account, ...args);
    router.dismissTo(`/trips/${tripId}`);
  });
}
