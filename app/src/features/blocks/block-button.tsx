import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import { useAccount } from '../../hooks/use-account';
import type { ButtonProps } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { setUserBlocked } from './actions';

interface BlockButtonProps extends Pick<ButtonProps, 'style'> {
  profile: Profile;
  isBlocked: boolean;
}

export function BlockButton({ profile, isBlocked, style }: BlockButtonProps) {
  const account = useAccount();
  const name = getProfileName(profile);
  const verb = isBlocked ? 'Unblock' : 'Block';
  return (
    <ConfirmActionButton
      label={verb}
      icon={isBlocked ? undefined : 'cancel'}
      variant={isBlocked ? 'secondary' : 'destructive'}
      confirmation={{
        title: `${verb} ${name}?`,
        message: isBlocked
          ? 'You will be able to see and message each other again.'
          : "You won't see each other's boats, messages or posts, in groups too. They are not told.",
        confirmLabel: `${verb} them`,
        isDestructive: !isBlocked,
      }}
      runAction={() => setUserBlocked(account, profile.id, !isBlocked)}
      successMessage={isBlocked ? 'Unblocked' : 'Blocked'}
      style={style}
    />
  );
}
