import { router } from 'expo-router';
import { Button, type ButtonProps } from '../../ui/button';

interface ViewProfileButtonProps extends Pick<ButtonProps, 'style'> {
  userId: string;
}

export function ViewProfileButton({ userId, style }: ViewProfileButtonProps) {
  return (
    <Button
      label="View profile"
      icon="account-outline"
      variant="secondary"
      onPress={() => router.navigate(`/profiles/${userId}`)}
      style={style}
    />
  );
}
