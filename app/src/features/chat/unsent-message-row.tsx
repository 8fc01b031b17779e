import { EMERGENCY_ADVICE } from '@boat-logging/core/chat/message-labels';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MessageBubble, messageLayout } from './message-bubble';
import type { UnsentMessage } from './use-unsent-messages';

interface UnsentMessageRowProps extends UnsentMessage {
  onResend: () => void;
  onDiscard: () => void;
}

export function UnsentMessageRow({
  message,
  isSending,
  failureReason,
  onResend,
  onDiscard,
}: UnsentMessageRowProps) {
  if (isSending) {
    return (
      <Column style={messageLayout.own}>
        <MessageBubble message={message} tone="plain" detail="Sending…" />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Column gap="xs" style={messageLayout.own}>
        <MessageBubble message={message} tone="failed" detail="Not sent" />
        {failureReason !== undefined && (
          <Text variant="caption" color="alert">
            {failureReason}
          </Text>
        )}
        <Row gap="sm" style={{ flexWrap: 'wrap', justifyContent: 'flex-end' }}>
          <ConfirmButton
            label="Discard"
            variant="plain"
            confirmation={{
              title: 'Discard this message?',
              message: 'Its text is removed from this phone.',
              confirmLabel: 'Discard message',
            }}
            onPress={onDiscard}
          />
          <Button label="Send again" icon="refresh" variant="secondary" onPress={onResend} />
        </Row>
      </Column>
      {message.kind === 'assist' && (
        <Banner
          isAlert
          icon="radio-handheld"
          title="Not sent, and it won't go out by itself"
          message={EMERGENCY_ADVICE}
        />
      )}
    </Column>
  );
}
