import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { Button, type ButtonProps } from '../../ui/button';
import { setUserFollowed } from './actions';

interface FollowButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  userId: string;
  isFollowed: boolean;
}

export function FollowButton({ userId, isFollowed, ...button }: FollowButtonProps) {
  const account = useAccount();
  const [toggleFollow, isBusy] = useAction(() => setUserFollowed(account, userId, !isFollowed));
  const label = isFollowed ? 'Unfollow' : 'Follow';
  return <Button {...button} label={label} isBusy={isBusy} onPress={toggleFollow} />;
}
