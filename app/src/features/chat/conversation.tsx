import type { Message } from '@boat-logging/core/chat/message';
import type { NewMessage, Thread } from '@boat-logging/core/chat/routes';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useIsDisconnected } from '../community/connection-banner';
import { AssistSheet } from './assist-sheet';
import { Composer } from './composer';
import { deleteUnsentMessage } from './local-messages';
import { MessageFormSheet } from './message-form-sheet';
import { MessageList } from './message-list';
import { OfflineBanner } from './offline-banner';
import { UnsentMessageRow } from './unsent-message-row';
import { useMessages } from './use-messages';
import { useUnsentMessages } from './use-unsent-messages';

const TEMPLATES = {
  assist: 'We need assistance. Can you help?',
  invite: 'You are welcome aboard. Come and join us!',
};

export function Conversation({ thread }: { thread: Thread }) {
  const account = useAccount();
  const isDisconnected = useIsDisconnected();
  const listRef = useRef<FlatList<Message>>(null);
  const query = useMessages(thread.id);
  const { unsentMessages, submitMessage } = useUnsentMessages(thread.id, query.data);
  const [discardMessage] = useAction((id: string) => deleteUnsentMessage(account, thread.id, id));
  const [sheetMessage, setSheetMessage] = useState<NewMessage | null>(null);
  const lastOwnMessage = query.data?.find(({ sender }) => sender.id === account.userId);
  const closeSheet = () => setSheetMessage(null);

  function createMessage(kind: Message['kind'], body: string): NewMessage {
    return { id: account.services.generateUuid(), kind, body, position: null };
  }

  function handleSend(message: NewMessage) {
    submitMessage(message);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** An earlier attempt may be stored with its old position, so each one takes a new id. */
  function handleSendAssist(message: NewMessage) {
    handleSend({ ...message, id: account.services.generateUuid() });
    if (unsentMessages.some((unsent) => unsent.message.id === message.id))
      discardMessage(message.id);
  }

  function handleResend(message: NewMessage) {
    // The boat may have drifted, so a request for assistance takes a new position in its sheet.
    if (message.kind === 'assist') setSheetMessage(message);
    else handleSend(message);
  }

  return (
    <>
      {isDisconnected && <OfflineBanner lastSentAt={lastOwnMessage?.sentAt ?? null} />}
      <MessageList ref={listRef} thread={thread} query={query}>
        {unsentMessages.map((unsent) => (
          <UnsentMessageRow
            key={unsent.message.id}
            {...unsent}
            onResend={() => handleResend(unsent.message)}
            onDiscard={() => discardMessage(unsent.message.id)}
          />
        ))}
      </MessageList>
      <Composer
        threadId={thread.id}
        onSendText={(body) => handleSend(createMessage('text', body))}
        onOpenTemplate={(kind) => setSheetMessage(createMessage(kind, TEMPLATES[kind]))}
      />
      {sheetMessage?.kind === 'assist' && (
        <AssistSheet message={sheetMessage} onSubmit={handleSendAssist} onClose={closeSheet} />
      )}
      {sheetMessage?.kind === 'invite' && (
        <MessageFormSheet
          title="Invite aboard"
          initialBody={sheetMessage.body}
          submitLabel="Send invitation"
          onSubmit={(body) => handleSend({ ...sheetMessage, body })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
