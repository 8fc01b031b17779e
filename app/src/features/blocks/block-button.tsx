import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { useAccount } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { setUserBlocked } from './actions';

export function BlockButton({ profile, isBlocked }: { profile: Profile; isBlocked: boolean }) {
  const account = useAccount();
  const name = getProfileName(profile);
  const verb = isBlocked ? 'Unblock' : 'Block';
  return (
    <ConfirmActionButton
      label={verb}
      variant={isBlocked ? 'secondary' : 'destructive'}
      confirmation={{
        title: `${verb} ${name}?`,
        message: isBlocked
          ? 'You will be able to see and message each other again.'
          : "You won't see each other's boats, messages or posts, in groups too. They are not told.",
        confirmLabel: `${verb} ${name}`,
        isDestructive: !isBlocked,
      }}
      runAction={() => setUserBlocked(account, profile.id, !isBlocked)}
      successMessage={isBlocked ? 'Unblocked' : 'Blocked'}
    />
  );
}
