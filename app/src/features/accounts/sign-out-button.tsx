import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useObservable, useQuery } from '../../hooks/use-observable';
import { useRuntime } from '../../hooks/use-runtime';
import { ConfirmButton } from '../../ui/confirm-button';
import { observeOpenFloatPlans } from '../float-plans/queries';

export function SignOutButton() {
  const { auth } = useRuntime();
  const { recorder, publisher } = useAccount();
  const activeTrip = useObservable(recorder.activeTrip$);
  const isPublishing = useObservable(publisher.status$)?.isPublishing;
  const floatPlans = useQuery(observeOpenFloatPlans) ?? [];
  const [signOut, isSigningOut] = useAction(() => auth.signOut());
  const sentences = [
    floatPlans.length > 0 && 'Your float plan stays open, and you must be signed in to check in.',
    activeTrip && 'Your running trip will be finished and saved.',
    isPublishing && 'Your position will no longer be shared.',
    'Anything not yet synced stays on this phone until you sign in again.',
  ];
  return (
    <ConfirmButton
      label="Sign out"
      variant="secondary"
      isBusy={isSigningOut}
      confirmation={{
        title: 'Sign out?',
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: 'Sign out',
      }}
      onPress={signOut}
    />
  );
}
