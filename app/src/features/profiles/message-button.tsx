import { router } from 'expo-router';
import { Button, type ButtonProps } from '../../ui/button';

export function MessageButton({ userId, style }: Pick<ButtonProps, 'style'> & { userId: string }) {
  return (
    <Button
      label="Message"
      icon="message-outline"
      variant="secondary"
      onPress={() => router.push(`/chat/with/${userId}`)}
      style={style}
    />
  );
}
