import type { Message } from '@boat-logging/core/chat/message';
import { EDIT_WINDOW_MINUTES, isEditable } from '@boat-logging/core/chat/message-rules';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useLocalClock } from '../sharing/use-local-clock';
import { deleteMessage, editMessage } from './actions';
import { MessageFormSheet } from './message-form-sheet';

interface OwnMessageActionsProps {
  message: Message;
  onEdited: () => void;
}

export function OwnMessageActions({ message, onEdited }: OwnMessageActionsProps) {
  const account = useAccount();
  const editSheet = useDisclosure();
  const { now } = useLocalClock();
  return (
    <>
      {isEditable(message, now) ? (
        <Row isWrapping gap="sm">
          <Button label="Edit" icon="pencil-outline" variant="secondary" onPress={editSheet.open} />
          <ConfirmActionButton
            label="Delete"
            icon="trash-can-outline"
            variant="destructive"
            confirmation={{
              title: 'Delete this message?',
              message: 'It is removed for everyone in the chat.',
              confirmLabel: 'Delete message',
            }}
            runAction={() => deleteMessage(account, message.id)}
            successMessage="Deleted"
          />
        </Row>
      ) : (
        <Text variant="caption" color="textMuted">
          A message can be changed only for {EDIT_WINDOW_MINUTES} min.
        </Text>
      )}
      {editSheet.isOpen && (
        <MessageFormSheet
          title="Edit message"
          initialBody={message.body}
          submitLabel="Save message"
          onSubmit={(body) => editMessage(account, message.id, body).then(onEdited)}
          onClose={editSheet.close}
        />
      )}
    </>
  );
}
