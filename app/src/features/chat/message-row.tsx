import type { Message } from '@boat-logging/core/chat/message';
import { formatMessagePreview, formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import { formatTime } from '@boat-logging/core/format/time';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { OwnMessageActions, ReceivedMessageActions } from './message-actions';
import { MessageBubble, messageLayout } from './message-bubble';
import { PositionSheet } from './position-sheet';

interface MessageRowProps {
  message: Message;
  showsSender: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function MessageRow({ message, showsSender, isExpanded, onPress }: MessageRowProps) {
  const { userId, services } = useAccount();
  const positionSheet = useDisclosure();
  const { sender, kind, position, isDeleted } = message;
  const isOwn = sender.id === userId;
  const preview = formatMessagePreview(message);
  const time = formatTime(message.sentAt, services.clock.getTimeZone());
  const detail = message.editedAt === null ? time : `Edited · ${time}`;
  const Actions = isOwn ? OwnMessageActions : ReceivedMessageActions;

  return (
    <Column gap="xs" style={isOwn ? messageLayout.own : messageLayout.other}>
      {showsSender && !isOwn && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {formatNameAndBoat(sender)}
        </Text>
      )}
      {isDeleted ? (
        <MessageBubble
          message={{ kind: 'text', body: preview, position: null }}
          tone="deleted"
          detail={time}
        />
      ) : (
        <Touchable
          label={`${isOwn ? 'You' : getProfileName(sender)}: ${preview}, ${detail}`}
          aria-expanded={isExpanded}
          onPress={onPress}
          style={{ maxWidth: '100%' }}
        >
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
      {isExpanded && !isDeleted && <Actions message={message} />}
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
