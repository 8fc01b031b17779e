import type { Message } from '@boat-logging/core/chat/message';
import { formatMessagePreview, formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import { formatTime } from '@boat-logging/core/format/time';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { SafetyActions } from '../moderation/safety-actions';
import { MessageBubble, messageLayout } from './message-bubble';
import { OwnMessageActions } from './own-message-actions';
import { PositionSheet } from './position-sheet';

interface MessageRowProps {
  message: Message;
  isInGroup: boolean;
  /** Whether the message above has the same sender. */
  isFollowUp: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function MessageRow({
  message,
  isInGroup,
  isFollowUp,
  isExpanded,
  onToggle,
}: MessageRowProps) {
  const { userId, services } = useAccount();
  const positionSheet = useDisclosure();
  const { sender, kind, position, isDeleted } = message;
  const isOwn = sender.id === userId;
  const senderName = isOwn ? 'You' : getProfileName(sender);
  const time = formatTime(message.sentAt, services.clock.getTimeZone());
  const detail = message.editedAt === null ? time : `Edited · ${time}`;
  const actions = isOwn ? (
    <OwnMessageActions message={message} onEdited={onToggle} />
  ) : (
    <SafetyActions profile={sender} reportTarget={{ kind: 'message', id: message.id }} />
  );

  return (
    <Column
      gap="xs"
      style={[
        isOwn ? messageLayout.own : messageLayout.other,
        isFollowUp && messageLayout.followUp,
      ]}
    >
      {isInGroup && !isFollowUp && !isOwn && (
        <Text variant="caption" color="accent" numberOfLines={1}>
          {formatNameAndBoat(sender)}
        </Text>
      )}
      {isDeleted ? (
        <MessageBubble
          message={{ kind: 'text', body: formatMessagePreview(message), position: null }}
          tone="deleted"
          detail={time}
        />
      ) : (
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.bubble}>
          {/* A screen reader cannot tell the sender from the bubble's side. */}
          <View role="img" aria-label={`${senderName}:`} style={styles.senderLabel} />
          <MessageBubble
            message={message}
            tone={isOwn && kind === 'text' ? 'own' : 'plain'}
            detail={detail}
          />
        </Touchable>
      )}
      {position && !isOwn && (
        <Button
          label="Show on chart"
          icon="map-marker-outline"
          variant="secondary"
          onPress={positionSheet.open}
        />
      )}
      {isExpanded && !isDeleted && actions}
      {position && positionSheet.isOpen && (
        <PositionSheet
          title={formatNameAndBoat(sender)}
          position={position}
          onClose={positionSheet.close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%' },
  senderLabel: { position: 'absolute', width: 1, height: 1 },
});
