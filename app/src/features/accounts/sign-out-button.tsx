import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable } from '../../hooks/use-observable';
import { useRuntime } from '../../hooks/use-runtime';
import { ConfirmButton } from '../../ui/confirm-button';

export function SignOutButton() {
  const { auth } = useRuntime();
  const activeTrip = useObservable(useAccount().recorder.activeTrip$);
  const [signOut, isSigningOut] = useAction(() => auth.signOut());
  const tripWarning = activeTrip ? 'Your running trip will be finished and saved. ' : '';
  return (
    <ConfirmButton
      label="Sign out"
      variant="secondary"
      isBusy={isSigningOut}
      confirmation={{
        title: 'Sign out?',
        message: `${tripWarning}Anything not yet synced stays on this phone until you sign in again.`,
        confirmLabel: 'Sign out',
      }}
      onPress={signOut}
    />
  );
}
