import { Button, type ButtonProps } from '../../ui/button';
import { openDirectChat } from '../community/open-direct-chat';

export function MessageButton({ userId, style }: Pick<ButtonProps, 'style'> & { userId: string }) {
  return (
    <Button
      label="Message"
      icon="message-outline"
      variant="secondary"
      onPress={() => openDirectChat(userId)}
      style={style}
    />
  );
}
