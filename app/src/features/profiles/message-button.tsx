import type { Profile } from '@boat-logging/core/profiles/profile';
import { Button, type ButtonProps } from '../../ui/button';
import { openDirectChat } from '../chat/open-chat';

interface MessageButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  peer: Profile;
}

export function MessageButton({ peer, variant = 'secondary', style }: MessageButtonProps) {
  return (
    <Button
      label="Message"
      icon="message-outline"
      variant={variant}
      onPress={() => openDirectChat(peer)}
      style={style}
    />
  );
}
