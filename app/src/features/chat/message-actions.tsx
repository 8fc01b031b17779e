import type { Message } from '@boat-logging/core/chat/message';
import { EDIT_WINDOW_MINUTES, isEditable } from '@boat-logging/core/chat/message-rules';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BlockButton } from '../blocks/block-button';
import { ReportButton } from '../moderation/report-button';
import { useLocalClock } from '../sharing/use-local-clock';
import { deleteMessage, editMessage } from './actions';
import { MessageFormSheet } from './message-form-sheet';

export function OwnMessageActions({ message }: { message: Message }) {
  const account = useAccount();
  const editSheet = useDisclosure();
  const { now } = useLocalClock();
  return (
    <>
      {isEditable(message, now) ? (
        <Row gap="sm">
          <Button label="Edit" icon="pencil-outline" variant="secondary" onPress={editSheet.open} />
          <ConfirmActionButton
            label="Delete"
            icon="delete-outline"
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
          onSubmit={(body) => editMessage(account, message.id, body)}
          onClose={editSheet.close}
        />
      )}
    </>
  );
}

export function ReceivedMessageActions({ message: { id, sender } }: { message: Message }) {
  return (
    <Row gap="sm">
      <ReportButton target={{ kind: 'message', id }} />
      <BlockButton profile={sender} isBlocked={false} />
    </Row>
  );
}
